import { and, asc, between, desc, eq, getTableColumns, lte, ne, sql, type SQL } from 'drizzle-orm';

import {
  gpsTracks,
  impactEvents,
  segments,
  trips,
  userTotals,
  type Segment,
  type Trip,
  type UserTotals,
} from '../../database/schema';
import { formatEvidenceTime, type TimeRange } from '../../evidence';
import type { Database } from '../platform';
import type { Page, SegmentFilter, SegmentRange, StripCell, TripDetail } from './types';

const SURROUNDING_MS = 2 * 60_000;

export const EMPTY_TOTALS: UserTotals = {
  localBytes: 0,
  protectedBytes: 0,
  notUploadedCount: 0,
  notUploadedBytes: 0,
  protectedNotUploadedCount: 0,
  uploadedCount: 0,
  prunedBeforeBackupCount: 0,
};

export const hasLocalFile = sql`${segments.filePath} IS NOT NULL`;

/** The value for `pendingMetadataChanges` in an update that the backup must learn of. */
export const oneMoreMetadataChange = sql`${segments.pendingMetadataChanges} + 1`;

// SQLite uses a partial index only when the query repeats its condition, with no bound parameter.
const TRIP_CONDITIONS: Record<SegmentFilter, SQL | undefined> = {
  all: sql`${trips.segmentCount} > 0`,
  protected: sql`${trips.protectedCount} > 0`,
  notUploaded: sql`${trips.notUploadedCount} > 0`,
};

const SEGMENT_CONDITIONS: Record<SegmentFilter, SQL | undefined> = {
  all: undefined,
  protected: eq(segments.isProtected, true),
  notUploaded: and(hasLocalFile, ne(segments.uploadState, 'uploaded')),
};

export function getWholeTripRange(tripId: string): SegmentRange {
  return { tripId, firstIndex: 0, lastIndex: Number.MAX_SAFE_INTEGER };
}

export function isInRange({ tripId, firstIndex, lastIndex }: SegmentRange): SQL | undefined {
  return and(eq(segments.tripId, tripId), between(segments.index, firstIndex, lastIndex));
}

export function findTrip(database: Database, tripId: string): Trip | undefined {
  return database.select().from(trips).where(eq(trips.id, tripId)).get();
}

export function findSegment(database: Database, segmentId: string): Segment | undefined {
  return database.select().from(segments).where(eq(segments.id, segmentId)).get();
}

export function findLastSegment(database: Database, tripId: string): Segment | undefined {
  return selectSegmentPage(database, tripId, 'all', { limit: 1 })[0];
}

export function getUserTotals(database: Database, userId: string): UserTotals {
  const { userId: userIdColumn, ...columns } = getTableColumns(userTotals);
  const totals = database.select(columns).from(userTotals).where(eq(userIdColumn, userId)).get();
  return totals ?? EMPTY_TOTALS;
}

export function selectTripPage(
  database: Database,
  userId: string,
  filter: SegmentFilter,
  { limit, offset = 0 }: Page,
): Trip[] {
  return database
    .select()
    .from(trips)
    .where(and(eq(trips.userId, userId), TRIP_CONDITIONS[filter]))
    .orderBy(desc(trips.startedAt))
    .limit(limit)
    .offset(offset)
    .all();
}

export function selectSegmentPage(
  database: Database,
  tripId: string,
  filter: SegmentFilter,
  { limit, offset = 0 }: Page = { limit: Number.MAX_SAFE_INTEGER },
): Segment[] {
  return database
    .select()
    .from(segments)
    .where(and(eq(segments.tripId, tripId), SEGMENT_CONDITIONS[filter]))
    .orderBy(desc(segments.index))
    .limit(limit)
    .offset(offset)
    .all();
}

export function selectRange(database: Database, range: SegmentRange): Segment[] {
  return database.select().from(segments).where(isInRange(range)).orderBy(segments.index).all();
}

export function selectTripStrip(database: Database, tripId: string): StripCell[] {
  const { state, isProtected, verifiedStatus } = segments;
  return database
    .select({ state, isProtected, verifiedStatus })
    .from(segments)
    .where(eq(segments.tripId, tripId))
    .orderBy(segments.index)
    .all();
}

/** Starts a query for segments together with their GPS samples. */
export function selectSegmentsWithSamples(database: Database) {
  return database
    .select({ ...getTableColumns(segments), gpsSamples: gpsTracks.samples })
    .from(segments)
    .leftJoin(gpsTracks, eq(gpsTracks.segmentId, segments.id));
}

export function selectTripDetail(database: Database, trip: Trip): TripDetail {
  const tripSegments = selectSegmentsWithSamples(database)
    .where(eq(segments.tripId, trip.id))
    .orderBy(segments.index)
    .all();
  const impacts = database
    .select()
    .from(impactEvents)
    .where(eq(impactEvents.tripId, trip.id))
    .orderBy(asc(impactEvents.t))
    .all()
    .map((impact) => ({
      ...impact,
      segmentIds: tripSegments
        .filter(({ index }) => index >= impact.firstIndex && index <= impact.lastIndex)
        .map(({ id }) => id),
    }));
  return { trip, segments: tripSegments, impacts };
}

/** The trip's last segment that starts at or before `timeMs`. */
export function findSegmentAt(
  database: Database,
  tripId: string,
  timeMs: number,
): Segment | undefined {
  return database
    .select()
    .from(segments)
    .where(and(eq(segments.tripId, tripId), lte(segments.startedAt, formatEvidenceTime(timeMs))))
    .orderBy(desc(segments.index))
    .limit(1)
    .get();
}

/** The segments of a trip that cover `timeRange` and two minutes before and after it. */
export function findSurroundingRange(
  database: Database,
  tripId: string,
  { startMs, endMs }: TimeRange,
): SegmentRange {
  const first = findSegmentAt(database, tripId, startMs - SURROUNDING_MS);
  const last = findSegmentAt(database, tripId, endMs + SURROUNDING_MS - 1);
  return { tripId, firstIndex: first?.index ?? 0, lastIndex: last?.index ?? 0 };
}
