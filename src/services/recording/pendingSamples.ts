import { and, eq, gte, lt, sql } from 'drizzle-orm';

import { pendingGpsSamples, type OpenSegment } from '../../database/schema';
import { formatEvidenceTime, type GpsSample } from '../../evidence';
import { defineStatement } from '../defineStatement';
import type { Database } from '../platform';

const { t, lat, lon, speedMps, accuracyM } = pendingGpsSamples;

const isBeforeEnd = and(
  eq(pendingGpsSamples.tripId, sql.placeholder('tripId')),
  lt(t, sql.placeholder('endTime')),
);

const getInsertStatement = defineStatement((database) =>
  database
    .insert(pendingGpsSamples)
    .values({
      tripId: sql.placeholder('tripId'),
      t: sql.placeholder('t'),
      lat: sql.placeholder('lat'),
      lon: sql.placeholder('lon'),
      speedMps: sql.placeholder('speedMps'),
      accuracyM: sql.placeholder('accuracyM'),
    })
    .prepare(),
);

const getSelectStatement = defineStatement((database) =>
  database
    .select({ t, lat, lon, speedMps, accuracyM })
    .from(pendingGpsSamples)
    .where(and(isBeforeEnd, gte(t, sql.placeholder('startedAt'))))
    .orderBy(t)
    .prepare(),
);

const getDeleteStatement = defineStatement((database) =>
  database.delete(pendingGpsSamples).where(isBeforeEnd).prepare(),
);

export function addPendingSample(database: Database, tripId: string, sample: GpsSample): void {
  getInsertStatement(database).run({ ...sample, tripId });
}

/** The samples from the segment's start until `endMs`, in ascending time. */
export function selectPendingSamples(
  database: Database,
  { tripId, startedAt }: Pick<OpenSegment, 'tripId' | 'startedAt'>,
  endMs: number,
): GpsSample[] {
  return getSelectStatement(database).all({
    tripId,
    startedAt,
    endTime: formatEvidenceTime(endMs),
  });
}

export function deletePendingSamples(database: Database, tripId: string, endMs: number): void {
  getDeleteStatement(database).run({ tripId, endTime: formatEvidenceTime(endMs) });
}
