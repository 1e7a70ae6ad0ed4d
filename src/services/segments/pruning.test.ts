import { describe, expect, it } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip, stopTrip } from '../../../dev/fakes/recordTrip';

const MB = 2 ** 20;

/** Each full segment takes 60 MiB, so a cap of 1024 MiB holds 17. */
async function launchWithCap(loopCapMB) {
  const app = await launchLocalServices();
  app.platform.recorder.bytesPerSecond = 2 * MB;
  await app.settings.updateSettings({ loopCapMB });
  return app;
}

function getPrunedIndexes(app, tripId) {
  const segments = app.segments.getSegments({ tripId });
  return segments.filter(({ state }) => state === 'pruned').map(({ index }) => index);
}

describe('the loop cap', () => {
  it('prunes the oldest unprotected segments and keeps protected ones', async () => {
    const app = await launchWithCap(1024);

    const { tripId } = await recordTrip(app, 20 * 30_000, { impactTimesMs: [75_000] });

    expect(getPrunedIndexes(app, tripId)).toEqual([0, 4, 5]);
    expect(app.segments.usage$.localBytes.peek()).toBe(1020 * MB);
  });

  it('leaves tombstones that verify as pruned in an intact chain', async () => {
    const app = await launchWithCap(1024);

    const { tripId } = await recordTrip(app, 20 * 30_000);

    expect(await app.verification.verifyRecordings({ tripId })).toMatchObject({
      status: 'pruned',
      isChainIntact: true,
      statusCounts: { pruned: 3, intact: 17 },
    });
  });

  it('applies to the last segment of a trip', async () => {
    const app = await launchWithCap(1024);

    const { tripId } = await recordTrip(app, 17 * 30_000 + 20_000);

    expect(getPrunedIndexes(app, tripId)).toEqual([0]);
  });

  it('removes the video, thumbnail and upload of a pruned segment but not its samples', async () => {
    const app = await launchWithCap(1024);

    const { tripId } = await recordTrip(app, 18 * 30_000);

    const [pruned] = app.segments.getTripDetail(tripId).segments;
    expect(pruned).toMatchObject({ filePath: null, thumbnailPath: null, uploadState: 'none' });
    expect(pruned.gpsSamples).toHaveLength(30);
    expect(app.platform.files.listFiles('recordings')).toHaveLength(2 * 17);
    expect(app.segments.usage$.prunedBeforeBackupCount.peek()).toBe(1);
  });

  it('keeps recording and the newest 10 segments when protected ones exceed the cap', async () => {
    const app = await launchWithCap(4096);
    app.segments.protectSegments({ tripId: (await recordTrip(app, 18 * 30_000)).tripId });
    await app.settings.updateSettings({ loopCapMB: 1024 });
    const tripId = await startTrip(app);

    await app.platform.clock.advanceTime(12 * 30_000);

    expect(getPrunedIndexes(app, tripId)).toEqual([0, 1]);
    expect(app.recording.state$.phase.peek()).toBe('recording');
    expect(app.segments.usage$.peek()).toMatchObject({
      isProtectedOverHalfCap: true,
      loopMinutes: 5,
      suggestedCapMB: 4096,
    });
  });

  it('prunes at once when the cap is lowered', async () => {
    const app = await launchWithCap(4096);
    const { tripId } = await recordTrip(app, 19 * 30_000);

    await app.settings.updateSettings({ loopCapMB: 1024 });
    await app.platform.clock.advanceTime(0);

    expect(getPrunedIndexes(app, tripId)).toEqual([0, 1]);
  });

  it('prunes none of 120 retained segments until they are released', async () => {
    const app = await launchWithCap(8192);
    const { tripId, segments } = await recordTrip(app, 120 * 30_000);
    const releaseSegments = app.segments.retainSegments(segments.map(({ id }) => id));
    await app.settings.updateSettings({ loopCapMB: 1024 });
    await recordTrip(app, 30_000);
    expect(getPrunedIndexes(app, tripId)).toEqual([]);

    releaseSegments();
    await recordTrip(app, 30_000);

    expect(getPrunedIndexes(app, tripId)).toHaveLength(105);
  });

  it('removes at the next launch a file that a crash left behind its tombstone', async () => {
    const app = await launchWithCap(4096);
    const { segments } = await recordTrip(app, 18 * 30_000);
    app.platform.files.deletePath = async () => app.process.kill();
    void app.settings.updateSettings({ loopCapMB: 1024 });
    await app.platform.clock.advanceTime(0);
    delete app.platform.files.deletePath;
    expect(app.platform.files.listFiles(segments[0].filePath)).toHaveLength(1);

    await launchLocalServices(app.platform);

    expect(app.platform.files.listFiles(segments[0].filePath)).toEqual([]);
  });

  it('reports 95 minutes for the default cap', async () => {
    const app = await launchLocalServices();

    expect(app.segments.usage$.loopMinutes.peek()).toBe(95);
  });
});

describe('free space', () => {
  it('prunes below the cap to keep 500 MB free', async () => {
    const app = await launchWithCap(4096);
    app.platform.files.setFreeBytes(810 * MB);

    const { tripId } = await recordTrip(app, 7 * 30_000);

    expect(getPrunedIndexes(app, tripId)).toEqual([0, 1]);
  });

  it('stops with a reason when protected segments fill the device', async () => {
    const app = await launchWithCap(4096);
    const { clock, files, notifier } = app.platform;
    files.setFreeBytes(400 * MB);
    const tripId = await startTrip(app);

    for (let index = 0; index < 4; index += 1) {
      app.recording.protectCurrentSegments();
      await clock.advanceTime(30_000);
    }

    expect(app.recording.stopReason$.peek()).toBe('storage_full');
    expect(app.segments.getTrip(tripId)).toMatchObject({ segmentCount: 4, protectedCount: 4 });
    expect(notifier.getShownAlerts()).toMatchObject([
      { body: 'Storage full – free space or unprotect clips' },
    ]);
  });

  it('prunes nothing when that could not make room to record', async () => {
    const app = await launchWithCap(4096);
    const { tripId } = await recordTrip(app, 2 * 30_000);
    app.platform.files.setFreeBytes(10 * MB);

    await app.recording.startRecording();

    expect(app.recording.stopReason$.peek()).toBe('storage_full');
    expect(getPrunedIndexes(app, tripId)).toEqual([]);
  });

  it('makes room before it starts', async () => {
    const app = await launchWithCap(4096);
    const { tripId } = await recordTrip(app, 10 * 30_000);
    app.platform.files.setFreeBytes(100 * MB);

    await startTrip(app);
    await stopTrip(app);

    expect(getPrunedIndexes(app, tripId)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  });
});
