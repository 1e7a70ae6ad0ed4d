import { and, desc, eq, gt, isNull, lt } from 'drizzle-orm';

import { segments } from '../../database/schema';
import type { Database, Platform } from '../platform';
import { LOW_FREE_BYTES, MIN_FREE_BYTES, SPARED_SEGMENT_COUNT } from './loopCapacity';
import { getUserTotals, hasLocalFile } from './queries';
import { deleteScheduledFiles, writeTombstones, type TombstoneTarget } from './tombstones';

const BATCH_SIZE = 20;
/** Even a full device keeps the segment that an impact would protect as the previous one. */
const SPARED_SEGMENT_COUNT_WHEN_LOW = 1;

export interface PruneScope {
  userId: string;
  isRetained(segmentId: string): boolean;
}

/** Segments from this ordinal on are the newest `sparedCount` that have a file. */
function findFirstSparedOrdinal(database: Database, userId: string, sparedCount: number): number {
  const row = database
    .select({ ordinal: segments.ordinal })
    .from(segments)
    .where(and(eq(segments.userId, userId), hasLocalFile))
    .orderBy(desc(segments.ordinal))
    .limit(1)
    .offset(sparedCount - 1)
    .get();
  return row?.ordinal ?? 0;
}

/** Yields unprotected segments with a file, oldest first, reading no more than are consumed. */
function* iterateCandidates(database: Database, scope: PruneScope, sparedCount: number) {
  const { ordinal, id, userId, filePath, sizeBytes } = segments;
  const endOrdinal = findFirstSparedOrdinal(database, scope.userId, sparedCount);
  let cursor: number | undefined = 0;
  while (cursor !== undefined) {
    const batch: (TombstoneTarget & { ordinal: number; sizeBytes: number })[] = database
      .select({ ordinal, id, userId, filePath, sizeBytes })
      .from(segments)
      .where(
        and(
          eq(userId, scope.userId),
          hasLocalFile,
          isNull(segments.protectReason),
          gt(ordinal, cursor),
          lt(ordinal, endOrdinal),
        ),
      )
      .orderBy(ordinal)
      .limit(BATCH_SIZE)
      .all();
    yield* batch.filter((candidate) => !scope.isRetained(candidate.id));
    cursor = batch[BATCH_SIZE - 1]?.ordinal;
  }
}

/** Selects and tombstones in one synchronous step, so no protection can arrive in between. */
async function pruneOldestSegments(
  platform: Platform,
  scope: PruneScope,
  excessBytes: number,
  sparedCount: number,
): Promise<number> {
  if (excessBytes <= 0) return 0;
  const { database } = platform;
  const targets: TombstoneTarget[] = [];
  let remainingBytes = excessBytes;
  for (const candidate of iterateCandidates(database, scope, sparedCount)) {
    targets.push(candidate);
    remainingBytes -= candidate.sizeBytes;
    if (remainingBytes <= 0) break;
  }
  if (targets.length === 0) return 0;
  const paths = database.transaction(() => writeTombstones(database, targets, 'pruned'));
  await deleteScheduledFiles(platform, paths);
  return targets.length;
}

/** Resolves to the number of pruned segments, as `pruneForFreeSpace` does. */
export function pruneToCap(
  platform: Platform,
  scope: PruneScope,
  capBytes: number,
): Promise<number> {
  const { localBytes } = getUserTotals(platform.database, scope.userId);
  return pruneOldestSegments(platform, scope, localBytes - capBytes, SPARED_SEGMENT_COUNT);
}

export async function pruneForFreeSpace(platform: Platform, scope: PruneScope): Promise<number> {
  const freeBytes = await platform.files.getFreeBytes();
  if (freeBytes >= LOW_FREE_BYTES) return 0;
  const { localBytes, protectedBytes } = getUserTotals(platform.database, scope.userId);
  // Footage is not given up when even all of it would leave too little space to record.
  if (freeBytes + localBytes - protectedBytes < MIN_FREE_BYTES) return 0;
  const excessBytes = LOW_FREE_BYTES - freeBytes;
  return pruneOldestSegments(platform, scope, excessBytes, SPARED_SEGMENT_COUNT_WHEN_LOW);
}
