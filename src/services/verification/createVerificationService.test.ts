import { eq, gte } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { launchLocalServices } from '../../../dev/fakes/launchLocalServices';
import { recordTrip } from '../../../dev/fakes/recordTrip';
import { gpsTracks, segments } from '../../database/schema';

async function launchWithTrip(durationMs = 75_000) {
  const app = await launchLocalServices();
  const trip = await recordTrip(app, durationMs);
  const { verifyRecordings } = app.verification;
  return { app, trip, verifyRecordings, tripId: trip.tripId, ...app.platform };
}

describe('verifyRecordings', () => {
  it('reports one changed byte as modified at that index', async () => {
    const { trip, tripId, files, verifyRecordings } = await launchWithTrip();

    files.corruptFile(trip.segments[1].filePath);

    expect(await verifyRecordings({ tripId })).toMatchObject({
      status: 'modified',
      firstBadIndex: 1,
      firstBadSegment: { reason: 'file_mismatch' },
      isChainIntact: true,
    });
  });

  it('reports a file without a tombstone as missing', async () => {
    const { trip, tripId, files, verifyRecordings } = await launchWithTrip();

    await files.deletePath(trip.segments[2].filePath);

    expect(await verifyRecordings({ tripId })).toMatchObject({
      status: 'missing',
      firstBadIndex: 2,
      fileCount: 2,
    });
  });

  it('reports edited GPS samples as modified', async () => {
    const { tripId, database, verifyRecordings } = await launchWithTrip();

    database.update(gpsTracks).set({ samples: [] }).run();

    expect((await verifyRecordings({ tripId })).firstBadSegment.reason).toBe('gps_mismatch');
  });

  it('stores the result of each verified segment and of no other', async () => {
    const { app, trip, tripId, verifyRecordings } = await launchWithTrip();

    await verifyRecordings({ segmentId: trip.segments[1].id });

    const strip = app.segments.getTripStrip(tripId);
    expect(strip.map(({ verifiedStatus }) => verifiedStatus)).toEqual([null, 'intact', null]);
  });

  it.each([0, 1])('detects that link %i was removed before the verified one', async (sequence) => {
    const { trip, database, verifyRecordings } = await launchWithTrip();

    database.delete(segments).where(eq(segments.sequence, sequence)).run();

    const report = await verifyRecordings({ segmentId: trip.segments[sequence + 1].id });
    expect(report).toMatchObject({ status: 'modified', isChainIntact: false });
  });

  it('detects that the last link of an earlier trip was removed', async () => {
    const { app, tripId, database, verifyRecordings } = await launchWithTrip();
    await recordTrip(app, 5000);

    database.delete(segments).where(eq(segments.sequence, 2)).run();

    expect((await verifyRecordings({ tripId })).isChainIntact).toBe(false);
  });

  it('detects a removed tail by the stored chain head', async () => {
    const { tripId, database, verifyRecordings } = await launchWithTrip();

    database.delete(segments).where(gte(segments.sequence, 2)).run();

    expect(await verifyRecordings({ tripId })).toMatchObject({
      status: 'modified',
      verdict: 'fail',
      isChainHeadMissing: true,
    });
  });

  it('still detects a removed tail after another recording', async () => {
    const { app, database, verifyRecordings } = await launchWithTrip();
    database.delete(segments).where(gte(segments.sequence, 2)).run();

    await recordTrip(app, 75_000);

    expect((await verifyRecordings('all')).isChainHeadMissing).toBe(true);
  });

  it('accepts a stored head that lags the database', async () => {
    const { app, secureStore, verifyRecordings } = await launchWithTrip();
    const [key] = await secureStore.getAllKeys();
    const earlierHead = await secureStore.getItem(key);
    await recordTrip(app, 5000);

    await secureStore.setItem(key, earlierHead);

    expect((await verifyRecordings('all')).status).toBe('intact');
  });

  it('counts every segment but lists only the bad ones for all recordings', async () => {
    const { trip, files, verifyRecordings } = await launchWithTrip(60 * 30_000);
    files.corruptFile(trip.segments[55].filePath);
    const completedCounts = [];

    const report = await verifyRecordings('all', {
      onProgress: ({ completed, total }) => completedCounts.push([completed, total]),
    });

    expect(report).toMatchObject({
      statusCounts: { intact: 59, modified: 1 },
      segments: [{ index: 55 }],
      firstBadIndex: 55,
    });
    expect(completedCounts.at(-1)).toEqual([60, 60]);
  });

  it('rejects with an AbortError when cancelled', async () => {
    const { tripId, verifyRecordings } = await launchWithTrip();
    const controller = new AbortController();

    const verifying = verifyRecordings(
      { tripId },
      { signal: controller.signal, onProgress: () => controller.abort() },
    );

    await expect(verifying).rejects.toMatchObject({ name: 'AbortError' });
  });

  it('resolves to null without recordings', async () => {
    const app = await launchLocalServices();

    expect(await app.verification.verifyRecordings('all')).toBeNull();
  });
});
