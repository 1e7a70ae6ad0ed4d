import { describe, expect, it, vi } from 'vitest';

import { launchLocalServices, TEST_USER_ID } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip, stopTrip } from '../../../dev/fakes/recordTrip';

/** The file store in memory has no empty directories, so the tests watch what is deleted. */
async function launchAndWatchDeletions() {
  const app = await launchLocalServices();
  const deletePath = vi.spyOn(app.platform.files, 'deletePath');
  const directoryPattern = new RegExp(`^recordings/${TEST_USER_ID}/[^/]+$`);
  const countDeletedDirectories = () =>
    deletePath.mock.calls.filter(([path]) => directoryPattern.test(path)).length;
  return { app, countDeletedDirectories };
}

describe('the directory of a recording', () => {
  it('is deleted with its last video', async () => {
    const { app, countDeletedDirectories } = await launchAndWatchDeletions();
    const { tripId } = await recordTrip(app, 40_000);

    await app.segments.deleteSegments({ tripId }, { includesBackup: false });

    expect(countDeletedDirectories()).toBe(1);
  });

  it('stays while it holds a video', async () => {
    const { app, countDeletedDirectories } = await launchAndWatchDeletions();
    const { segments } = await recordTrip(app, 40_000);

    await app.segments.deleteSegments({ segmentId: segments[0].id }, { includesBackup: false });

    expect(countDeletedDirectories()).toBe(0);
  });

  it('stays until its recording ends, even when empty', async () => {
    const { app, countDeletedDirectories } = await launchAndWatchDeletions();
    const tripId = await startTrip(app);
    await app.platform.clock.advanceTime(10_000);
    app.platform.recorder.simulateStatus({ interruption: 'camera_unavailable' });
    await app.platform.clock.advanceTime(0);
    await app.segments.deleteSegments({ tripId }, { includesBackup: false });
    expect(countDeletedDirectories()).toBe(0);

    await stopTrip(app);

    expect(countDeletedDirectories()).toBe(1);
  });
});
