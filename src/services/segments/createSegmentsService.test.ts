import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip, startTrip } from '../../../dev/fakes/recordTrip';
import { chains, gpsTracks, impactEvents, segments, trips } from '../../database/schema';

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';
const PHONE_ONLY = { includesBackup: false };

function markUploaded(app, tripId) {
  const { database } = app.platform;
  database
    .update(segments)
    .set({ uploadState: 'uploaded' })
    .where(eq(segments.tripId, tripId))
    .run();
}

function listTripIds(app, filter, page = { limit: 10 }) {
  return app.segments.listTrips(filter, page).map(({ id }) => id);
}

describe('listing', () => {
  it('pages trips newest first', async () => {
    const app = await launchLocalServices();
    const first = await recordTrip(app, 5000);
    const second = await recordTrip(app, 5000);

    expect(listTripIds(app, 'all', { limit: 1 })).toEqual([second.tripId]);
    expect(listTripIds(app, 'all', { limit: 1, offset: 1 })).toEqual([first.tripId]);
  });

  it('lists only trips with a protected segment under that filter', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 5000, { impactTimesMs: [1000] });
    await recordTrip(app, 5000);

    expect(listTripIds(app, 'protected')).toEqual([tripId]);
  });

  it('lists only trips with a file to upload under that filter', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 5000);
    markUploaded(app, (await recordTrip(app, 5000)).tripId);

    expect(listTripIds(app, 'notUploaded')).toEqual([tripId]);
  });

  it('finds the segments two minutes before and after one', async () => {
    const app = await launchLocalServices();
    const trip = await recordTrip(app, 12 * 30_000);

    const range = app.segments.getSurroundingRange(trip.segments[5].id);

    expect(range).toEqual({ tripId: trip.tripId, firstIndex: 1, lastIndex: 9 });
  });

  it('shows another account nothing', async () => {
    const app = await launchLocalServices();
    const trip = await recordTrip(app, 5000);

    app.userId$.set(OTHER_USER_ID);

    expect(listTripIds(app, 'all')).toEqual([]);
    expect(app.segments.getSegment(trip.segments[0].id)).toBeNull();
    expect(app.segments.getTripDetail(trip.tripId)).toBeNull();
    expect(app.segments.usage$.localBytes.peek()).toBe(0);
  });
});

describe('protection', () => {
  it('counts a change of protection as metadata for the backup', async () => {
    const app = await launchLocalServices();
    const [{ id }] = (await recordTrip(app, 5000)).segments;
    app.platform.database.update(segments).set({ pendingMetadataChanges: 0 }).run();

    app.segments.protectSegments({ segmentId: id });

    expect(app.segments.getSegment(id)).toMatchObject({
      protectReason: 'manual',
      pendingMetadataChanges: 1,
    });
  });

  it('releases a whole trip', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 75_000, { impactTimesMs: [45_000] });

    app.segments.releaseSegments({ tripId });

    expect(app.segments.usage$.protectedBytes.peek()).toBe(0);
  });
});

describe('deletion', () => {
  it('leaves a tombstone that verifies as deleted in an intact chain', async () => {
    const app = await launchLocalServices();
    const trip = await recordTrip(app, 75_000);

    await app.segments.deleteSegments({ segmentId: trip.segments[1].id }, PHONE_ONLY);

    expect(await app.verification.verifyRecordings({ tripId: trip.tripId })).toMatchObject({
      status: 'deleted',
      isChainIntact: true,
      firstBadIndex: null,
    });
  });

  it('removes the files, the samples and the route', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 20_000);

    await app.segments.deleteSegments({ tripId }, PHONE_ONLY);

    expect(app.platform.files.listFiles('recordings')).toEqual([]);
    expect(app.segments.getTripDetail(tripId)).toMatchObject({
      trip: { routeSketch: [], distanceM: 0 },
      segments: [{ gpsSamples: null }],
    });
  });

  it.each([
    { includesBackup: false, uploadState: 'uploaded', protectReason: 'impact' },
    { includesBackup: true, uploadState: 'none', protectReason: null },
  ])('leaves the upload $uploadState when includesBackup is $includesBackup', async (row) => {
    const { includesBackup, ...expected } = row;
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 5000, { impactTimesMs: [1000] });
    markUploaded(app, tripId);

    await app.segments.deleteSegments({ tripId }, { includesBackup });

    expect(app.segments.getSegments({ tripId })).toMatchObject([
      { ...expected, isBackupDeletionPending: includesBackup },
    ]);
  });

  it('reports progress and yields to the screen while it deletes 120 segments', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 120 * 30_000);
    const counts = [];
    let countAtFirstFrame = null;
    app.platform.clock.scheduleTimeout(() => (countAtFirstFrame = counts.at(-1)), 0);

    await app.segments.deleteSegments(
      { tripId },
      { ...PHONE_ONLY, onProgress: ({ completed }) => counts.push(completed) },
    );

    expect(counts).toEqual([10, 20, 30, 40, 50, 60, 70, 80, 90, 100, 110, 120]);
    expect(countAtFirstFrame).toBe(10);
  });

  it('keeps the segments that it has not reached when cancelled', async () => {
    const app = await launchLocalServices();
    const { tripId } = await recordTrip(app, 12 * 30_000);
    const controller = new AbortController();

    await app.segments.deleteSegments(
      { tripId },
      { ...PHONE_ONLY, signal: controller.signal, onProgress: () => controller.abort() },
    );

    expect(app.segments.getTrip(tripId).notUploadedCount).toBe(2);
  });
});

describe('restoring a file', () => {
  it('replaces a modified file and protects the segment', async () => {
    const app = await launchLocalServices();
    const [{ id, filePath }] = (await recordTrip(app, 5000)).segments;
    await app.platform.files.copyFile(filePath, 'tmp/download');
    app.platform.files.corruptFile(filePath);

    await app.segments.attachRestoredFile(id, 'tmp/download');

    expect((await app.verification.verifyRecordings({ segmentId: id })).status).toBe('intact');
    expect(app.segments.getSegment(id).isProtected).toBe(true);
    expect(app.platform.files.listFiles(filePath)).toEqual([]);
  });
});

describe('erasing a user', () => {
  it('removes every row, file and chain head, also during a recording', async () => {
    const app = await launchLocalServices();
    const { database, files, secureStore, recorder, clock } = app.platform;
    await startTrip(app);
    await clock.advanceTime(40_000);
    recorder.simulateAcceleration(3);

    await app.eraseUserData(app.userId$.peek());
    await clock.advanceTime(0);

    const tables = [chains, trips, segments, gpsTracks, impactEvents];
    expect(tables.flatMap((table) => database.select().from(table).all())).toEqual([]);
    expect(files.listFiles('recordings')).toEqual([]);
    expect(await secureStore.getAllKeys()).toEqual([]);
    expect(app.recording.tripSummary$.peek()).toBeNull();
  });

  it('leaves the recordings of another user intact', async () => {
    const app = await launchLocalServices();
    const erasedUserId = app.userId$.peek();
    await recordTrip(app, 5000);
    app.userId$.set(OTHER_USER_ID);
    await recordTrip(app, 5000);

    await app.eraseUserData(erasedUserId);

    const report = await app.verification.verifyRecordings('all');
    expect(report).toMatchObject({ status: 'intact', segmentCount: 1 });
  });
});
