import { and, between, desc, eq, getTableColumns, lte, ne, sql, type SQL } from 'drizzle-orm';

import {
  gpsTracks,
  impactEvents,
  segments,
  trips,
  userTotals,
  type ImpactEvent,
  type Segment,
  type Trip,
  type UserTotals,
} from '../../database/schema';
import { formatEvidenceTime, type TimeRange } from '../../evidence';
import { containsIndex } from '../../utils/indexRange';
import { defineStatement } from '../defineStatement';
import type { Database } from '../platform';
import type { Page, SegmentFilter, SegmentRange, StripCell, TripDetail } from './types';

export const SURROUNDING_MS = 2 * 60_000;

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

export function getWholeTripRange(tripId: string): SegmentRange {
  return { tripId, firstIndex: 0, lastIndex: Number.MAX_SAFE_INTEGER };
}

export function isInRange({ tripId, firstIndex, lastIndex }: SegmentRange): SQL | undefined {
  return and(eq(segments.tripId, tripId), between(segments.index, firstIndex, lastIndex));
}

const getTripStatement = defineStatement((database) =>
  database
    .select()
    .from(trips)
    .where(eq(trips.id, sql.placeholder('tripId')))
    .prepare(),
);

export function findTrip(database: Database, tripId: string): Trip | undefined {
  return getTripStatement(database).get({ tripId });
}

const getSegmentStatement = defineStatement((database) =>
  database
    .select()
    .from(segments)
    .where(eq(segments.id, sql.placeholder('segmentId')))
    .prepare(),
);

export function findSegment(database: Database, segmentId: string): Segment | undefined {
  return getSegmentStatement(database).get({ segmentId });
}

export function findLastSegment(database: Database, tripId: string): Segment | undefined {
  return selectSegmentPage(database, tripId, 'all', { limit: 1 })[0];
}

const getTotalsStatement = defineStatement((database) => {
  const { userId, ...columns } = getTableColumns(userTotals);
  return database
    .select(columns)
    .from(userTotals)
    .where(eq(userId, sql.placeholder('userId')))
    .prepare();
});

export function getUserTotals(database: Database, userId: string): UserTotals {
  return getTotalsStatement(database).get({ userId }) ?? EMPTY_TOTALS;
}

function defineTripPage(condition: SQL) {
  return defineStatement((database) =>
    database
      .select()
      .from(trips)
      .where(and(eq(trips.userId, sql.placeholder('userId')), condition))
      .orderBy(desc(trips.startedAt))
      .limit(sql.placeholder('limit'))
      .offset(sql.placeholder('offset'))
      .prepare(),
  );
}

// SQLite uses a partial index only when the query repeats its condition, with no bound parameter.
const TRIP_PAGE_STATEMENTS = {
  all: defineTripPage(sql`${trips.segmentCount} > 0`),
  protected: defineTripPage(sql`${trips.protectedCount} > 0`),
  notUploaded: defineTripPage(sql`${trips.notUploadedCount} > 0`),
};

export function selectTripPage(
  database: Database,
  userId: string,
  filter: SegmentFilter,
  { limit, offset = 0 }: Page,
): Trip[] {
  return TRIP_PAGE_STATEMENTS[filter](database).all({ userId, limit, offset });
}

function defineSegmentPage(condition?: SQL) {
  return defineStatement((database) =>
    database
      .select()
      .from(segments)
      .where(and(eq(segments.tripId, sql.placeholder('tripId')), condition))
      .orderBy(desc(segments.index))
      .limit(sql.placeholder('limit'))
      .offset(sql.placeholder('offset'))
      .prepare(),
  );
}

const SEGMENT_PAGE_STATEMENTS = {
  all: defineSegmentPage(),
  protected: defineSegmentPage(eq(segments.isProtected, true)),
  notUploaded: defineSegmentPage(and(hasLocalFile, ne(segments.uploadState, 'uploaded'))),
};

export function selectSegmentPage(
  database: Database,
  tripId: string,
  filter: SegmentFilter,
  { limit, offset = 0 }: Page = { limit: Number.MAX_SAFE_INTEGER },
): Segment[] {
  return SEGMENT_PAGE_STATEMENTS[filter](database).all({ tripId, limit, offset });
}

export function selectRange(database: Database, range: SegmentRange): Segment[] {
  return database.select().from(segments).where(isInRange(range)).orderBy(segments.index).all();
}

const getStripStatement = defineStatement((database) => {
  const { state, isProtected, verifiedStatus, uploadState } = segments;
  return database
    .select({ state, isProtected, verifiedStatus, uploadState })
    .from(segments)
    .where(eq(segments.tripId, sql.placeholder('tripId')))
    .orderBy(segments.index)
    .prepare();
});

export function selectTripStrip(database: Database, tripId: string): StripCell[] {
  return getStripStatement(database).all({ tripId });
}

const getImpactsStatement = defineStatement((database) =>
  database
    .select()
    .from(impactEvents)
    .where(eq(impactEvents.tripId, sql.placeholder('tripId')))
    .orderBy(impactEvents.t)
    .prepare(),
);

export function selectTripImpacts(database: Database, tripId: string): ImpactEvent[] {
  return getImpactsStatement(database).all({ tripId });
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
  const impacts = selectTripImpacts(database, trip.id).map((impact) => ({
    ...impact,
    segmentIds: tripSegments
      .filter(({ index }) => containsIndex(impact, index))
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
