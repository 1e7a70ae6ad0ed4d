import { describe, expect, it } from 'vitest';

import {
  launchWithTrip,
  settleWork,
  signInOnNewPhone,
  switchNetwork,
} from '../../../dev/fakes/backupFixtures';
import { createTestPlatform } from '../../../dev/fakes/createTestPlatform';
import { createTestServices } from '../../../dev/fakes/createTestServices';
import { recordTrip } from '../../../dev/fakes/recordTrip';
import { gpsTracks } from '../../database/schema';

const verifyAll = (app) => app.verification.verifyRecordings('all');

async function launchWithDeletedSegment() {
  const fixture = await launchWithTrip(1);
  await fixture.app.segments.deleteSegments({ tripId: fixture.tripId }, { includesBackup: false });
  return fixture;
}

describe('a new phone', () => {
  it('lists the backed-up trip with its route and impact', async () => {
    const { app, tripId } = await launchWithTrip(4, { impactTimesMs: [70_000] });

    const { trip, impacts } = (await signInOnNewPhone(app)).segments.getTripDetail(tripId);

    expect(trip).toEqual({ ...app.segments.getTrip(tripId), notUploadedCount: 0 });
    expect(impacts).toMatchObject([{ peakG: 3, firstIndex: 1, lastIndex: 3 }]);
  });

  it('verifies the trip after downloading it', async () => {
    const { app, segmentIds } = await launchWithTrip(3);
    const newApp = await signInOnNewPhone(app);

    await newApp.backup.restoreSegments(segmentIds);

    expect(await verifyAll(newApp)).toMatchObject({ verdict: 'pass', fileCount: 3 });
  });

  it('tells a segment that was never uploaded from a missing one', async () => {
    const { app, tripId } = await launchWithTrip(1, { networkType: 'cellular' });

    const newApp = await signInOnNewPhone(app);

    expect(newApp.segments.getSegments({ tripId })).toMatchObject([
      { state: 'remote_unsent', uploadState: 'none' },
    ]);
  });

  it('lists the impact and protection of a trip that was never uploaded', async () => {
    const { app, tripId } = await launchWithTrip(3, {
      networkType: 'cellular',
      impactTimesMs: [10_000],
    });

    const { segments, impacts } = (await signInOnNewPhone(app)).segments.getTripDetail(tripId);

    expect(segments.map(({ protectReason }) => protectReason)).toEqual(['impact', 'impact', null]);
    expect(impacts).toMatchObject([{ t: '2027-01-09T08:00:10.000Z', peakG: 3 }]);
  });

  it('exports a segment that was never uploaded as missing', async () => {
    const { app, range } = await launchWithTrip(1, { networkType: 'cellular' });

    const result = await (await signInOnNewPhone(app)).exports.verifyRange(range);

    expect(result).toMatchObject({ verdict: 'fail', status: 'missing' });
  });

  it('finds a video that the old phone has uploaded since', async () => {
    const { app, tripId } = await launchWithTrip(1, { networkType: 'cellular' });
    const newApp = await signInOnNewPhone(app);
    await switchNetwork(app, 'wifi');

    await newApp.backup.importTrips();

    expect(newApp.segments.getSegments({ tripId })).toMatchObject([
      { state: 'remote', uploadState: 'uploaded', sizeBytes: 3000 },
    ]);
  });

  it('ignores the chain head that an earlier installation left in secure storage', async () => {
    const { app, tripId } = await launchWithTrip(1);
    await switchNetwork(app, 'none');
    await recordTrip(app, 10_000);
    app.dispose();
    const platform = { ...(await createTestPlatform()), secureStore: app.platform.secureStore };

    const reinstalled = await createTestServices({ platform, api: app.api });

    expect((await reinstalled.verification.verifyRecordings({ tripId })).status).toBe('pruned');
  });

  it('records on a chain of its own', async () => {
    const { app, segments } = await launchWithTrip(1);

    const [segment] = (await recordTrip(await signInOnNewPhone(app), 10_000)).segments;

    expect(segment.sequence).toBe(0);
    expect(segment.chainId).not.toBe(segments[0].chainId);
  });

  it('continues an interrupted import from its last page', async () => {
    const { app, tripId } = await launchWithTrip(101);
    app.api.failOnCall('listSegments', 2);
    const newApp = await signInOnNewPhone(app);
    expect(newApp.backup.importState$.peek()).toEqual({
      status: 'failed',
      errorCode: 'network_unavailable',
    });

    await newApp.platform.clock.advanceTime(5000);

    expect(app.api.listCalls('listSegments').at(-1).args).toEqual([{ cursor: '100' }]);
    expect(newApp.segments.getTrip(tripId).segmentCount).toBe(101);
  });

  it("leaves the phone's own segments as they are", async () => {
    const { app, tripId, segments } = await launchWithTrip(2, { networkType: 'cellular' });

    await app.backup.importTrips();

    expect(app.segments.getSegments({ tripId })).toEqual(segments);
  });
});

describe('restoring a segment', () => {
  it('replaces a modified file', async () => {
    const { app, segments, segmentIds } = await launchWithTrip(1);
    app.platform.files.corruptFile(segments[0].filePath);

    await app.backup.restoreSegments(segmentIds);

    expect((await verifyAll(app)).status).toBe('intact');
  });

  it('replaces a missing file', async () => {
    const { app, segments, segmentIds } = await launchWithTrip(1);
    await app.platform.files.deletePath(segments[0].filePath);

    await app.backup.restoreSegments(segmentIds);

    expect((await verifyAll(app)).status).toBe('intact');
  });

  it('brings back the GPS samples of a deleted segment', async () => {
    const { app, tripId, segmentIds } = await launchWithDeletedSegment();

    await app.backup.restoreSegments(segmentIds);

    expect(app.segments.getTripDetail(tripId).segments[0].gpsSamples).toHaveLength(30);
  });

  it('replaces modified GPS samples', async () => {
    const { app, segmentIds } = await launchWithTrip(1);
    app.platform.database.update(gpsTracks).set({ samples: [] }).run();
    await verifyAll(app);

    await app.backup.restoreSegments(segmentIds);

    expect((await verifyAll(app)).status).toBe('intact');
  });

  it('protects it', async () => {
    const { app, segmentIds } = await launchWithDeletedSegment();

    await app.backup.restoreSegments(segmentIds);

    expect(app.segments.getSegment(segmentIds[0])).toMatchObject({
      state: 'sealed',
      isProtected: true,
    });
  });

  it('downloads in ranges of 4 MiB and reports the bytes', async () => {
    const app = await createTestServices();
    app.platform.recorder.bytesPerSecond = 500_000;
    const { segments } = await recordTrip(app, 10_000);
    const progress = [];

    await app.backup.restoreSegments([segments[0].id], {
      onProgress: (step) => progress.push(step),
    });

    expect(progress).toEqual([
      { completed: 4_194_304, total: 5_000_000 },
      { completed: 5_000_000, total: 5_000_000 },
    ]);
  });

  it('refuses a backup that does not match the sealed hash, and keeps the local file', async () => {
    const { app, userId, segmentIds } = await launchWithTrip(1);
    app.api.backup.getSegment(userId, segmentIds[0]).upload.blocks[1][0] ^= 1;

    await expect(app.backup.restoreSegments(segmentIds)).rejects.toMatchObject({
      code: 'backup_damaged',
    });
    expect((await verifyAll(app)).status).toBe('intact');
    expect(app.platform.files.listFiles('tmp')).toEqual([]);
  });

  it('stops calling a segment backed up when the server has lost it', async () => {
    const { app, userId, segmentIds, getUploadStates } = await launchWithDeletedSegment();
    await settleWork(app);
    app.api.backup.deleteContent(userId, segmentIds[0]);

    await expect(app.backup.restoreSegments(segmentIds)).rejects.toMatchObject({
      code: 'not_in_backup',
    });
    expect(getUploadStates()).toEqual(['none']);
  });

  it('refuses to start without free space', async () => {
    const { app, segmentIds } = await launchWithDeletedSegment();
    app.platform.files.setFreeBytes(1000);

    await expect(app.backup.restoreSegments(segmentIds)).rejects.toMatchObject({
      code: 'storage_full',
    });
  });

  it('can be cancelled during a download', async () => {
    const { app, segmentIds } = await launchWithDeletedSegment();
    const controller = new AbortController();
    app.api.holdCall('readSegmentContent', 1);
    const restore = app.backup.restoreSegments(segmentIds, { signal: controller.signal });
    await settleWork(app);

    controller.abort();

    await expect(restore).rejects.toMatchObject({ code: 'cancelled' });
    expect(app.segments.getSegment(segmentIds[0]).state).toBe('deleted');
  });
});
