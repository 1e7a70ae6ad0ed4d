import { fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices } from '../../dev/fakes/createTestServices';
import { recordTrip, startTrip } from '../../dev/fakes/recordTrip';
import { pressControl } from '../../dev/testing/interactions';
import { advanceTime, renderScreen } from '../../dev/testing/renderScreen';

async function releaseSlider(services, label, value) {
  fireEvent(screen.getByLabelText(label), 'slidingComplete', value);
  await advanceTime(services);
}

it.each([
  ['Front', 'radio', { camera: 'front' }],
  ['mph', 'radio', { units: 'imperial' }],
  ['Record audio', 'switch', { isAudioEnabled: true }],
  ['Record on opening', 'switch', { isAutoStartEnabled: true }],
  ['Upload on Wi-Fi only', 'switch', { isWifiOnly: false }],
  ['Protected clips on mobile data', 'switch', { isCellularAllowedForProtected: true }],
])('applies %s at once', async (name, role, expected) => {
  const { settings } = await renderScreen('/settings');

  await pressControl(name, role);

  expect(settings.settings$.peek()).toMatchObject(expected);
  expect(screen.getByRole(role, { name })).toHaveProp(
    'accessibilityState',
    expect.objectContaining({ checked: name !== 'Upload on Wi-Fi only' }),
  );
});

it('sets the impact threshold in tenths of g', async () => {
  const services = await renderScreen('/settings');

  await releaseSlider(services, 'Impact sensitivity', 23);

  expect(services.settings.settings$.impactThresholdG.peek()).toBe(2.3);
});

it('raises the loop cap to 64 GB at the end of the slider', async () => {
  const services = await renderScreen('/settings');

  await releaseSlider(services, 'Loop storage', 11);

  expect(services.settings.settings$.loopCapMB.peek()).toBe(65_536);
});

it('asks before a lower loop cap removes clips', async () => {
  const services = await createTestServices();
  services.platform.network.setValue('none');
  services.platform.recorder.bytesPerSecond = 20 * 1024 ** 2;
  await recordTrip(services, 60_000);
  await renderScreen('/settings', { services });

  await releaseSlider(services, 'Loop storage', 0);
  expect(services.settings.settings$.loopCapMB.peek()).toBe(4096);

  await pressControl('Lower and remove clips');
  expect(services.settings.settings$.loopCapMB.peek()).toBe(1024);
});

it('leaves audio off when the microphone is blocked', async () => {
  const { platform, settings } = await renderScreen('/settings');
  platform.permissions.statuses.microphone = 'blocked';

  await pressControl('Record audio', 'switch');

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  expect(settings.settings$.isAudioEnabled.peek()).toBe(false);
});

it('locks the camera and audio while recording', async () => {
  const services = await createTestServices();
  await startTrip(services);

  await renderScreen('/settings', { services });

  expect(screen.getByRole('radio', { name: 'Front' })).toBeDisabled();
  expect(screen.getByRole('switch', { name: 'Record audio' })).toBeDisabled();
});

it('switches to Japanese without a restart', async () => {
  await renderScreen('/settings');

  await pressControl(/Language/);
  await pressControl('日本語', 'radio');

  expect(screen.getByRole('tab', { name: '設定' })).toBeSelected();
});

it('changes the theme', async () => {
  await renderScreen('/settings');

  await pressControl(/Theme/);
  await pressControl('Dark', 'radio');

  expect(screen.getByText('Camera')).toHaveStyle({ color: '#e2e8f0' });
});

it('names the clips that are not backed up before signing out', async () => {
  const services = await createTestServices();
  services.platform.network.setValue('none');
  await recordTrip(services, 45_000);
  await renderScreen('/settings', { services });

  await pressControl('Sign out');

  expect(screen.getByText(/^2 clips aren’t backed up/)).toBeOnTheScreen();
});

it('opens Sign-in after a confirmed sign-out', async () => {
  await renderScreen('/settings');

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(screen).toHavePathname('/sign-in');
});
