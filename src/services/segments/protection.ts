import { and, eq, lte, or, sql } from 'drizzle-orm';

import { pendingProtections, segments, type Segment } from '../../database/schema';
import type { ProtectReason } from '../../types/domain';
import type { Database } from '../platform';
import { hasLocalFile, isInRange, oneMoreMetadataChange } from './queries';
import type { SegmentRange } from './types';

const hasVideo = or(hasLocalFile, eq(segments.uploadState, 'uploaded'));

export function protectSealedSegments(
  database: Database,
  range: SegmentRange,
  reason: ProtectReason,
): void {
  const values =
    reason === 'impact'
      ? { protectReason: reason }
      : {
          protectReason: sql`coalesce(${segments.protectReason}, ${reason})`,
          isManuallyProtected: true,
        };
  database
    .update(segments)
    .set({ ...values, pendingMetadataChanges: oneMoreMetadataChange })
    .where(and(isInRange(range), hasVideo))
    .run();
}

/** Protects a range of the trip in progress, including segments that are not sealed yet. */
export function protectLiveSegments(
  database: Database,
  range: SegmentRange,
  reason: ProtectReason,
): void {
  const { tripId, firstIndex, lastIndex } = range;
  const rows = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => ({
    tripId,
    index: firstIndex + offset,
    reason,
  }));
  protectSealedSegments(database, range, reason);
  database.insert(pendingProtections).values(rows).onConflictDoNothing().run();
}

/** Removes and returns the protection that has been waiting for a segment to be sealed. */
export function takePendingProtection(
  database: Database,
  tripId: string,
  index: number,
): Pick<Segment, 'protectReason' | 'isManuallyProtected'> {
  const reasons = database
    .delete(pendingProtections)
    .where(and(eq(pendingProtections.tripId, tripId), lte(pendingProtections.index, index)))
    .returning()
    .all()
    .filter((row) => row.index === index)
    .map((row) => row.reason);
  return {
    protectReason: reasons.includes('impact') ? 'impact' : (reasons[0] ?? null),
    isManuallyProtected: reasons.includes('manual'),
  };
}

export function releaseSegments(database: Database, range: SegmentRange): void {
  database
    .update(segments)
    .set({
      protectReason: null,
      isManuallyProtected: false,
      pendingMetadataChanges: oneMoreMetadataChange,
    })
    .where(and(isInRange(range), eq(segments.isProtected, true)))
    .run();
}

/** Removes the reason `impact` and keeps the driver's own protection. */
export function releaseImpactProtection(database: Database, range: SegmentRange): void {
  database
    .update(segments)
    .set({
      protectReason: sql`CASE WHEN ${segments.isManuallyProtected} THEN 'manual' END`,
      pendingMetadataChanges: oneMoreMetadataChange,
    })
    .where(and(isInRange(range), eq(segments.protectReason, 'impact')))
    .run();
}
