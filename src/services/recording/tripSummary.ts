import { and, desc, eq, inArray, isNotNull } from 'drizzle-orm';

import { impactEvents, trips, type ImpactDecision, type ImpactEvent } from '../../database/schema';
import type { Database } from '../platform';
import { protectSealedSegments, releaseImpactProtection } from '../segments/protection';
import { findSegmentAt, findSurroundingRange, selectTripImpacts } from '../segments/queries';
import type { SegmentRange } from '../segments/types';
import type { TripSummary } from './types';

function getProtectedRange(database: Database, impact: ImpactEvent): SegmentRange | null {
  if (impact.decision === 'release') return null;
  if (impact.decision === 'keep') return impact;
  const timeMs = Date.parse(impact.t);
  const range = findSurroundingRange(database, impact.tripId, { startMs: timeMs, endMs: timeMs });
  return {
    tripId: impact.tripId,
    firstIndex: Math.min(range.firstIndex, impact.firstIndex),
    lastIndex: Math.max(range.lastIndex, impact.lastIndex),
  };
}

export function findTripSummary(database: Database, userId: string): TripSummary | null {
  const row = database
    .select({ trip: trips })
    .from(impactEvents)
    .innerJoin(trips, and(eq(trips.id, impactEvents.tripId), isNotNull(trips.endedAt)))
    .where(and(eq(impactEvents.userId, userId), eq(impactEvents.isAwaitingReview, true)))
    .orderBy(desc(impactEvents.t))
    .limit(1)
    .get();
  if (!row) return null;
  const impacts = selectTripImpacts(database, row.trip.id).map((impact) => ({
    ...impact,
    segmentId: findSegmentAt(database, impact.tripId, Date.parse(impact.t))?.id ?? null,
  }));
  return { trip: row.trip, impacts };
}

/** A segment stays protected while any impact that is not released covers it. */
export function applyImpactDecision(
  database: Database,
  tripId: string,
  impactIds: readonly string[],
  decision: ImpactDecision,
): void {
  database.transaction(() => {
    for (const impact of selectTripImpacts(database, tripId)) {
      const range = impactIds.includes(impact.id) ? getProtectedRange(database, impact) : null;
      if (range) releaseImpactProtection(database, range);
    }
    database
      .update(impactEvents)
      .set({ decision })
      .where(and(eq(impactEvents.tripId, tripId), inArray(impactEvents.id, [...impactIds])))
      .run();
    for (const impact of selectTripImpacts(database, tripId)) {
      const range = getProtectedRange(database, impact);
      if (range) protectSealedSegments(database, range, 'impact');
    }
  });
}

export function markTripReviewed(database: Database, tripId: string): void {
  database
    .update(impactEvents)
    .set({ isAwaitingReview: false })
    .where(eq(impactEvents.tripId, tripId))
    .run();
}
