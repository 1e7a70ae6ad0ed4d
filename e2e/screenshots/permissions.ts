import { pressButton, waitForText } from '../support/pageActions';
import { createCredentials } from '../support/Phone';
import { scene } from '../support/scene';
import { signIn } from '../support/screens';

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
  await pressButton(page, 'Don’t allow');
  await captureStep('location-denied', /To allow it later/);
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

scene('permissions: a new phone', async ({ phone, page, capture }) => {
  const credentials = await phone.signUp();
  await phone.recordDrive({ seconds: 10 });
  await phone.waitUntilBackedUp();
  await phone.erasePhone();
  await signIn(page, credentials);
  await waitForText(page, 'We found your backup');
  await capture('permissions-backup-found');

  await pressButton(page, 'Go to my clips');
  await waitForText(page, /1 clip/);
  await phone.openTab('Record');
  await waitForText(page, 'Set up this phone to record');
  await capture('record-setup-needed', { hasLandscape: true });

  await pressButton(page, 'Set up recording');
  await waitForText(page, 'Let Roadseal see the road');
});
