import { pressButton, waitForText } from '../support/pageActions';
import { createCredentials } from '../support/Phone';
import { scene } from '../support/scene';

scene('permissions', async ({ phone, page, capture }) => {
  async function captureStep(name: string, text: string | RegExp) {
    await waitForText(page, text);
    await capture(`permissions-${name}`, { hasLandscape: name === 'location' });
  }

  await phone.updateSettings({ isAudioEnabled: true });
  await page.evaluate((input) => window.simulator.services.auth.signUp(input), createCredentials());

  await captureStep('camera', 'Let Roadseal see the road');
  await pressButton(page, 'Allow camera');
  await pressButton(page, 'Don’t allow');
  await captureStep('camera-denied', /can’t record without the camera/);
  await pressButton(page, 'Not now');

  await captureStep('microphone', 'Record sound too');
  await pressButton(page, 'Not now');

  await captureStep('location', 'Show where, and how fast');
  await pressButton(page, 'Allow location');
  await pressButton(page, 'Allow');

  await captureStep('background-location', 'Location in the background');
  await pressButton(page, 'Not now');

  await captureStep('notifications', 'Know if recording stops');
  await pressButton(page, 'Allow notifications');
  await pressButton(page, 'Don’t allow');
  await captureStep('notifications-denied', /You won’t hear it/);
  await pressButton(page, 'Continue');

  await captureStep('battery', 'Keep recording behind other apps');
  await pressButton(page, 'Not now');

  await captureStep('daily-driving', 'How long do you drive a day?');
  await pressButton(page, 'Continue');

  await captureStep('mobile-data', 'Back up protected clips on mobile data?');
});
