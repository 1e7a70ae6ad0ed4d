import { and, desc, eq, isNull, ne, notExists, sql } from 'drizzle-orm';

import {
  chains,
  impactEvents,
  openRecordings,
  openSegments,
  pendingGpsSamples,
  pendingProtections,
  trips,
  type OpenRecording,
  type OpenSegment,
} from '../../database/schema';
import { formatEvidenceTime, getSegmentRange } from '../../evidence';
import { defineStatement } from '../defineStatement';
import type { Database, Platform } from '../platform';
import { findLastSegment } from '../segments/queries';

// The journal holds enough about a recording in progress to finish it after a crash at any point.

/**
 * The user's newest chain that can take a new trip, or a new one. Trips are contiguous in a chain,
 * so one that still has an open trip, whose sealing has failed so far, is left to that trip.
 * `precedingTripId` is exempt: it belongs to the same recording, whose files are sealed in order.
 */
function findOrCreateChainId(
  { database, crypto }: Platform,
  userId: string,
  precedingTripId: string,
): string {
  const openTrips = database
    .select({ id: trips.id })
    .from(trips)
    .where(and(eq(trips.chainId, chains.id), isNull(trips.endedAt), ne(trips.id, precedingTripId)));
  const chain = database
    .select({ id: chains.id })
    .from(chains)
    .where(
      and(
        eq(chains.userId, userId),
        eq(chains.origin, 'local'),
        eq(chains.isForked, false),
        notExists(openTrips),
      ),
    )
    .orderBy(desc(sql`rowid`))
    .get();
  if (chain) return chain.id;
  const id = crypto.createId();
  database.insert(chains).values({ id, userId, origin: 'local' }).run();
  return id;
}

function insertTrip(platform: Platform, userId: string, precedingTripId = ''): string {
  const { database, clock, crypto } = platform;
  const id = crypto.createId();
  database
    .insert(trips)
    .values({
      id,
      userId,
      chainId: findOrCreateChainId(platform, userId, precedingTripId),
      startedAt: formatEvidenceTime(clock.getWallClockMs()),
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
    })
    .run();
  return id;
}

/** Call it before the recorder starts, so that no file exists without a row that leads to it. */
export function openRecording(
  platform: Platform,
  options: Pick<OpenRecording, 'userId' | 'camera' | 'isAudioEnabled'>,
): OpenRecording {
  const { database, crypto, recorder } = platform;
  return database.transaction(() => {
    const recording = {
      ...options,
      id: crypto.createId(),
      tripId: insertTrip(platform, options.userId),
      fileExtension: recorder.fileExtension,
      nextFileIndex: 0,
    };
    database.insert(openRecordings).values(recording).run();
    return recording;
  });
}

/** Ends a trip whose segments are all sealed. A trip without a segment is removed. */
function closeTrip(database: Database, tripId: string): void {
  database.delete(pendingGpsSamples).where(eq(pendingGpsSamples.tripId, tripId)).run();
  database.delete(pendingProtections).where(eq(pendingProtections.tripId, tripId)).run();
  const lastSegment = findLastSegment(database, tripId);
  if (lastSegment) {
    const endedAt = formatEvidenceTime(getSegmentRange(lastSegment).endMs);
    database.update(trips).set({ endedAt }).where(eq(trips.id, tripId)).run();
  } else {
    database.delete(impactEvents).where(eq(impactEvents.tripId, tripId)).run();
    database.delete(trips).where(eq(trips.id, tripId)).run();
  }
}

/** Ends a trip that its recording has left, once its last segment is sealed. */
function closeTripIfComplete(database: Database, tripId: string): void {
  const isInUse = [openRecordings, openSegments].some((table) =>
    database.select({ tripId: table.tripId }).from(table).where(eq(table.tripId, tripId)).get(),
  );
  if (!isInUse) closeTrip(database, tripId);
}

/** Moves the recording to a new trip. The previous trip may still have unsealed segments. */
export function startNextTrip(platform: Platform, recording: OpenRecording): OpenRecording {
  const { database } = platform;
  return database.transaction(() => {
    const tripId = insertTrip(platform, recording.userId, recording.tripId);
    database
      .update(openRecordings)
      .set({ tripId })
      .where(eq(openRecordings.id, recording.id))
      .run();
    closeTripIfComplete(database, recording.tripId);
    return { ...recording, tripId };
  });
}

export function closeRecording(database: Database, recording: OpenRecording): void {
  database.transaction(() => {
    closeTrip(database, recording.tripId);
    database.delete(openRecordings).where(eq(openRecordings.id, recording.id)).run();
  });
}

const getRecordingStatement = defineStatement((database) =>
  database
    .select()
    .from(openRecordings)
    .where(eq(openRecordings.id, sql.placeholder('id')))
    .prepare(),
);

export function findOpenRecording(database: Database, id: string): OpenRecording | undefined {
  return getRecordingStatement(database).get({ id });
}

const getOpenSegmentsStatement = defineStatement((database) =>
  database
    .select()
    .from(openSegments)
    .where(eq(openSegments.recordingId, sql.placeholder('recordingId')))
    .orderBy(openSegments.fileIndex)
    .prepare(),
);

export function selectOpenSegments(database: Database, recordingId: string): OpenSegment[] {
  return getOpenSegmentsStatement(database).all({ recordingId });
}

export function addOpenSegment(database: Database, segment: OpenSegment): void {
  const { recordingId, fileIndex, tripId, index, startedAt } = segment;
  database.transaction(() => {
    database.insert(openSegments).values(segment).run();
    database
      .update(openRecordings)
      .set({ nextFileIndex: fileIndex + 1 })
      .where(eq(openRecordings.id, recordingId))
      .run();
    if (index === 0) database.update(trips).set({ startedAt }).where(eq(trips.id, tripId)).run();
  });
}

type OpenSegmentKey = Pick<OpenSegment, 'recordingId' | 'fileIndex'>;

function hasKey({ recordingId, fileIndex }: OpenSegmentKey) {
  return and(eq(openSegments.recordingId, recordingId), eq(openSegments.fileIndex, fileIndex));
}

export function updateOpenSegment(
  database: Database,
  key: OpenSegmentKey,
  values: Partial<Pick<OpenSegment, 'durationMs' | 'hasAudio'>>,
): void {
  database.update(openSegments).set(values).where(hasKey(key)).run();
}

export function removeOpenSegment(database: Database, segment: OpenSegment): void {
  database.delete(openSegments).where(hasKey(segment)).run();
  closeTripIfComplete(database, segment.tripId);
}
