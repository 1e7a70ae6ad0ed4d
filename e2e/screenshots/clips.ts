import { pressButton, waitForText } from '../support/pageActions';
import { expect, scene } from '../support/scene';
import { waitUntilPlaying } from '../support/screens';

const MB = 2 ** 20;

scene('clips: empty', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.openTab('Clips');
  await waitForText(page, /No recordings yet/);
  await capture('clips-empty');

  await page.evaluate(() => window.simulator.services.recording.startRecording());
  await waitForText(page, 'Recording your first clip');
  await capture('clips-empty-recording');

  await phone.advanceTime(10);
  await page.evaluate(() => window.simulator.services.recording.stopRecording());
  await phone.waitUntilBackedUp();
  await page.getByRole('radio', { name: 'Protected' }).click();
  await capture('clips-empty-protected');
  await page.getByRole('radio', { name: 'Not uploaded' }).click();
  await capture('clips-empty-not-uploaded');
});

scene('clips: loading the backup', async ({ phone, page, backend, capture }) => {
  await page.route(`${backend.url}/segments*`, () => {});
  await phone.signUp();
  await phone.openTab('Clips');
  await waitForText(page, /Looking for your backed-up trips/);
  await capture('clips-loading');
});

scene('clips: trips and menus', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.setControls({ network: 'cellular' });
  await phone.recordSampleTrips();
  await phone.openTab('Clips');
  await waitForText(page, /protected clips are not backed up/);
  await capture('clips-not-backed-up');

  await pressButton(page, 'Upload now');
  await capture('clips-upload-now');
  await pressButton(page, 'Cancel');

  await page
    .getByRole('button', { name: /^Actions for the clip/ })
    .nth(1)
    .click();
  await capture('clips-clip-menu');
  await pressButton(page, 'Cancel');

  await phone.setControls({ network: 'wifi' });
  await phone.waitUntilBackedUp();
  await capture('clips-list', { hasLandscape: true });

  await page.getByRole('button', { expanded: true }).click();
  await capture('clips-collapsed');

  await page
    .getByRole('button', { name: /^Actions for the trip/ })
    .first()
    .click();
  await capture('clips-trip-menu');
  await pressButton(page, 'Delete trip');
  await capture('clips-delete-trip');

  await page.evaluate(() => {
    // The deletion stays in progress while no file is removed.
    window.simulator.platform.files.deletePath = () => new Promise(() => {});
  });
  await pressButton(page, 'Delete from this phone');
  await waitForText(page, 'Deleting…');
  await capture('clips-deleting');
});

scene('clips: deleting a shared clip', async ({ phone, page, capture }) => {
  await phone.signUp();
  const [first] = await phone.recordDrive({
    seconds: 20,
    impacts: [{ atSeconds: 10, peakG: 3.4 }],
  });
  await phone.waitUntilBackedUp();
  await page.evaluate(
    (tripId) =>
      window.simulator.services.shares.createShare({ tripId, firstIndex: 0, lastIndex: 0 }, 7),
    first?.tripId ?? '',
  );
  await phone.navigate(`/playback/${first?.id}`);
  await waitUntilPlaying(page);
  await pressButton(page, 'Delete');
  await waitForText(page, /^A link that you shared/);
  await capture('clips-delete-shared');
});

scene('clips: row states', async ({ phone, page, capture }) => {
  await phone.signUp();
  await phone.setControls({ clockSpeed: 0 });
  await page.evaluate(() => window.simulator.services.recording.startRecording());
  await phone.advanceTime(31);
  await phone.waitUntilBackedUp();
  await phone.setControls({ network: 'none' });
  // The next seal finds the device low on space and prunes.
  await phone.setFreeBytes(400 * MB);
  await phone.advanceTime(30);
  await expect.poll(async () => (await phone.listLatestSegments())[0]?.state).toBe('pruned');
  await phone.setFreeBytes(30_000 * MB);
  await phone.advanceTime(110);
  await page.evaluate(() => window.simulator.services.recording.stopRecording());

  await phone.corruptSegment(4);
  await page.evaluate(async () => {
    const { services, platform } = window.simulator;
    const [, , deleted, missing] = window.simulator.listLatestSegments();
    if (!deleted || !missing?.filePath) throw new Error('expected videos at indexes 2 and 3');
    await services.segments.deleteSegments({ segmentId: deleted.id }, { includesBackup: false });
    await platform.files.deletePath(missing.filePath);
    await services.verification.verifyRecordings({ tripId: deleted.tripId });
  });
  await phone.openTab('Clips');
  await waitForText(page, 'Modified');
  await capture('clips-row-states');

  await pressButton(page, /^Actions for the clip/);
  await pressButton(page, 'Restore from backup');
  await pressButton(page, /^Download/);
  await waitForText(page, /Network unavailable/);
  await capture('clips-restore-failed');
});
