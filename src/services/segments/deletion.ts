import { eq, inArray } from 'drizzle-orm';

import {
  chains,
  gpsTracks,
  impactEvents,
  openRecordings,
  openSegments,
  pendingGpsSamples,
  pendingProtections,
  segments,
  trips,
  userTotals,
} from '../../database/schema';
import type { Database, Platform } from '../platform';
import { removeChainHead } from '../verification/chainHead';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { getUserDirectory } from './paths';
import { isInRange, selectRange } from './queries';
import { deleteScheduledFiles, scheduleFileDeletions, writeTombstones } from './tombstones';
import { rebuildTripRoute } from './tripRoute';
import type { DeleteOptions, SegmentRange } from './types';

const BATCH_SIZE = 10;

function tombstoneBatch(database: Database, batch: SegmentRange, includesBackup: boolean) {
  if (includesBackup) {
    database
      .update(segments)
      .set({ uploadState: 'none', isBackupDeletionPending: true })
      .where(isInRange(batch))
      .run();
  }
  // The sketch shows positions that are being deleted, so a crash must not leave it behind.
  database.update(trips).set({ routeSketch: [] }).where(eq(trips.id, batch.tripId)).run();
  return writeTombstones(database, selectRange(database, batch), 'deleted');
}

export async function deleteRange(
  platform: Platform,
  range: SegmentRange,
  { includesBackup, signal, onProgress }: DeleteOptions,
): Promise<void> {
  const { database, clock } = platform;
  const indexes = selectRange(database, range).map(({ index }) => index);
  const total = indexes.length;
  for (let offset = 0; offset < total && !signal?.aborted; offset += BATCH_SIZE) {
    const batchIndexes = indexes.slice(offset, offset + BATCH_SIZE);
    const batch = {
      tripId: range.tripId,
      firstIndex: Math.min(...batchIndexes),
      lastIndex: Math.max(...batchIndexes),
    };
    const paths = database.transaction(() => tombstoneBatch(database, batch, includesBackup));
    await deleteScheduledFiles(platform, paths);
    const completed = offset + batchIndexes.length;
    onProgress?.({ completed, total });
    if (completed < total) await yieldToEventLoop(clock);
  }
  rebuildTripRoute(database, range.tripId);
}

function deleteUserRows(database: Database, userId: string): void {
  const tripIds = database.select({ id: trips.id }).from(trips).where(eq(trips.userId, userId));
  const segmentIds = database
    .select({ id: segments.id })
    .from(segments)
    .where(eq(segments.userId, userId));
  database.delete(gpsTracks).where(inArray(gpsTracks.segmentId, segmentIds)).run();
  for (const table of [openSegments, pendingGpsSamples, pendingProtections]) {
    database.delete(table).where(inArray(table.tripId, tripIds)).run();
  }
  for (const table of [userTotals, trips, segments, impactEvents, openRecordings, chains]) {
    database.delete(table).where(eq(table.userId, userId)).run();
  }
}

/** Removes everything of one user. No recording of that user may be running. */
export async function eraseUserRecordings(platform: Platform, userId: string): Promise<void> {
  const { database, secureStore } = platform;
  for (const chain of database.select().from(chains).where(eq(chains.userId, userId)).all()) {
    await removeChainHead(secureStore, chain.id);
  }
  const paths = [getUserDirectory(userId)];
  database.transaction(() => {
    deleteUserRows(database, userId);
    scheduleFileDeletions(database, paths);
  });
  await deleteScheduledFiles(platform, paths);
}
