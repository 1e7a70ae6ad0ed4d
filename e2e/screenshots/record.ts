import { createPermissions } from '../../dev/phone/controls';
import { publishSampleAnnouncements } from '../../dev/runner/seedServer';
import { pressButton, waitForText } from '../support/pageActions';
import { scene } from '../support/scene';

const LANDSCAPE = { hasLandscape: true };
const MB = 2 ** 20;
const GRANTED = createPermissions('granted');

scene('record: a drive', async ({ phone, page, backend, capture }) => {
  await publishSampleAnnouncements(backend);
  await phone.signUp();
  await phone.setControls({ network: 'cellular', orientation: 'portrait' });
  await waitForText(page, /GPS ±/);
  await capture('record-idle', LANDSCAPE);

  await phone.startRecording();
  await phone.advanceTime(108);
  await waitForText(page, '3 clips sealed');
  await capture('record-recording', LANDSCAPE);

  await phone.simulateImpact(3.1);
  await waitForText(page, /Impact detected/);
  await capture('record-impact', LANDSCAPE);

  await phone.advanceTime(20);
  await waitForText(page, '1 impact · 3 clips protected');
  await capture('record-trip-protection', LANDSCAPE);

  await pressButton(page, 'Dim the screen');
  await capture('record-dimmed', LANDSCAPE);
  await pressButton(page, 'Tap to brighten');

  await pressButton(page, 'Protect');
  await waitForText(page, /^The loop won’t replace/);
  await capture('record-protected');

  await phone.simulateImpact(2.7);
  await phone.advanceTime(10);
  await pressButton(page, 'Stop recording');
  await waitForText(page, '2 impacts on this trip');
  await capture('record-summary', LANDSCAPE);
});

scene('record: conditions', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.updateSettings({ isAudioEnabled: true });
  await phone.startRecording();

  await phone.setControls({ isInCall: true, gpsQuality: 'weak' });
  await phone.advanceTime(5);
  await waitForText(page, 'Microphone paused');
  await capture('record-microphone-paused-gps-weak');

  await phone.setControls({ heat: 'severe', gpsQuality: 'none' });
  await phone.advanceTime(10);
  await waitForText(page, 'Phone is too hot');
  await capture('record-hot-gps-searching', LANDSCAPE);

  await phone.setControls({ heat: 'normal', isInCall: false, isCameraTaken: true });
  await phone.advanceTime(2);
  await waitForText(page, 'Camera interrupted');
  await capture('record-camera-interrupted');

  await phone.setControls({ gpsQuality: 'track', isCameraTaken: false });
  await phone.advanceTime(3);
  await phone.setControls({ isStalled: true });
  await phone.advanceTime(10);
  await waitForText(page, 'No video is being saved');
  await capture('record-stalled');

  await phone.setControls({ isStalled: false, heat: 'critical' });
  await phone.advanceTime(2);
  await waitForText(page, /^Stopped/);
  await capture('record-overheated');
});

scene('record: storage', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.updateSettings({ loopCapMB: 1024 });
  await phone.setControls({ network: 'none', paddingBytes: 180 * MB });
  await phone.recordDrive({ seconds: 90, impacts: [{ atSeconds: 45, peakG: 3 }] });
  await pressButton(page, 'Done');
  await waitForText(page, 'Protected clips are filling the loop');
  await capture('record-loop-crowded', LANDSCAPE);
  await pressButton(page, /^Raise to/);

  await phone.setFreeBytes(700 * MB);
  await waitForText(page, 'Storage is low');
  await capture('record-storage-low');

  await phone.setFreeBytes(100 * MB);
  await pressButton(page, 'Start recording');
  await waitForText(page, /^Storage full/);
  await capture('record-storage-full');
});

scene('record: recovery', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.startRecording();
  await phone.advanceTime(47);
  await phone.killAndRelaunchApp();
  await waitForText(page, 'Your last drive was cut short');
  await capture('record-recovered');

  await pressButton(page, 'Dismiss');
  await phone.startRecording();
  await phone.advanceTime(40);
  await pressButton(page, 'Stop recording');
  await waitForText(page, 'Trip saved');
  await capture('record-saved', LANDSCAPE);

  await phone.setControls({ network: 'cellular' });
  await phone.startRecording();
  await phone.advanceTime(40);
  await phone.simulateImpact(7);
  await phone.advanceTime(2);
  await phone.killAndRelaunchApp();
  await waitForText(page, '1 impact on this trip');
  // After a page load, Chromium draws a focus ring on Close until the first pointer event.
  await page.getByRole('heading', { name: '1 impact on this trip' }).click();
  await capture('record-summary-recovered');
});

scene('record: clock ahead', async ({ phone, page, capture }) => {
  await phone.signUp();
  await page.evaluate(() => window.simulator.hardware.clock.setWallClockMs(Date.now() + 3_600_000));
  await phone.recordDrive({ seconds: 5 });
  await waitForText(page, /clock is ahead/);
  await capture('record-clock-ahead');
});

scene('record: transitions', async ({ phone, page, capture }) => {
  await phone.signUp();
  // Both phases end within milliseconds on the simulated phone, so the scene holds them.
  for (const phase of ['starting', 'stopping'] as const) {
    await page.evaluate(
      (value) => window.simulator.services.recording.state$.phase.set(value),
      phase,
    );
    await capture(`record-${phase}`);
  }
});

scene('record: permissions', async ({ phone, page, capture }) => {
  await phone.signUp();

  await phone.setControls({
    recorder: 'ios',
    permissions: { ...GRANTED, location: 'blocked', microphone: 'blocked' },
  });
  await waitForText(page, 'No GPS · Allow');
  await capture('record-gps-none');

  await pressButton(page, /^Audio off/);
  await waitForText(page, 'Microphone access is off');
  await capture('record-microphone-denied');
  await pressButton(page, 'Not now');

  await pressButton(page, 'Start recording');
  await waitForText(page, 'Keep Roadseal on screen');
  await capture('record-stay-on-screen');
  await pressButton(page, 'Cancel');

  await phone.setControls({ permissions: { ...GRANTED, camera: 'denied' } });
  await waitForText(page, 'Camera access is off');
  await capture('record-camera-denied', LANDSCAPE);
});
