import { desc, eq, sql } from 'drizzle-orm';

import {
  gpsTracks,
  segments,
  type OpenRecording,
  type OpenSegment,
  type Trip,
} from '../../database/schema';
import {
  computeGpsDigest,
  computeLinkHash,
  EMPTY_FILE_HASH,
  formatEvidenceTime,
  ZERO_HASH,
} from '../../evidence';
import { defineStatement } from '../defineStatement';
import type { Database, FileStore, Platform } from '../platform';
import { getRecordedFilePath } from '../segments/paths';
import { takePendingProtection } from '../segments/protection';
import { findTrip } from '../segments/queries';
import { deleteScheduledFiles, scheduleFileDeletions } from '../segments/tombstones';
import { extendTripRoute } from '../segments/tripRoute';
import { removeOpenSegment } from './journal';
import { deletePendingSamples, selectPendingSamples } from './pendingSamples';

export type SealedSegment = typeof segments.$inferInsert;

export interface SealRequest {
  recording: OpenRecording;
  segment: OpenSegment;
  /** Null or 0 when the file is unreadable, which links it as an interrupted segment. */
  durationMs: number | null;
  /** Samples from the segment's start until this time belong to it. */
  samplesEndMs: number;
  isRecovery: boolean;
}

const INTERRUPTED_CONTENT = {
  state: 'missing',
  uploadState: 'none',
  sha256: EMPTY_FILE_HASH,
  durationMs: 0,
  sizeBytes: 0,
  filePath: null,
  hasAudio: false,
} as const;

async function describeContent(files: FileStore, filePath: string, request: SealRequest) {
  const { durationMs, segment } = request;
  const sizeBytes = await files.getSizeBytes(filePath);
  if (!durationMs || !sizeBytes) return INTERRUPTED_CONTENT;
  return {
    state: 'sealed',
    uploadState: 'queued',
    sha256: await files.hashFile(filePath),
    durationMs: Math.round(durationMs),
    sizeBytes,
    filePath,
    hasAudio: segment.hasAudio,
  } as const;
}

function requireTrip(database: Database, tripId: string): Trip {
  const trip = findTrip(database, tripId);
  if (!trip) throw new Error(`sealSegment: trip ${tripId} does not exist`);
  return trip;
}

const getChainEndStatement = defineStatement((database) => {
  const { sequence, linkHash, tripId } = segments;
  return database
    .select({ sequence, linkHash, tripId, samples: gpsTracks.samples })
    .from(segments)
    .leftJoin(gpsTracks, eq(gpsTracks.segmentId, segments.id))
    .where(eq(segments.chainId, sql.placeholder('chainId')))
    .orderBy(desc(sequence))
    .limit(1)
    .prepare();
});

/**
 * Hashes an open segment and appends it to its chain. Every write is in one transaction, so a
 * crash leaves the segment either open or sealed. Calls must not overlap, and come in file order.
 */
export async function sealSegment(
  platform: Platform,
  request: SealRequest,
): Promise<SealedSegment> {
  const { database, files, crypto, clock } = platform;
  const { recording, segment } = request;
  const { tripId, index, startedAt } = segment;
  const hashText = (text: string) => crypto.hashText(text);

  const path = getRecordedFilePath(recording, segment.fileIndex);
  const content = await describeContent(files, path, request);
  const samples = selectPendingSamples(database, segment, request.samplesEndMs);
  const gpsDigest = await computeGpsDigest(samples, hashText);

  const { chainId } = requireTrip(database, tripId);
  const chainEnd = getChainEndStatement(database).get({ chainId });
  const prevLinkHash = chainEnd?.linkHash ?? ZERO_HASH;
  const link = { id: crypto.createId(), tripId, index, startedAt, gpsDigest, prevLinkHash };
  const sealed: SealedSegment = {
    ...link,
    ...content,
    linkHash: await computeLinkHash({ ...link, ...content }, hashText),
    chainId,
    sequence: chainEnd ? chainEnd.sequence + 1 : 0,
    userId: recording.userId,
    camera: recording.camera,
    fileExtension: recording.fileExtension,
    recoveredAt: request.isRecovery ? formatEvidenceTime(clock.getWallClockMs()) : null,
    pendingMetadataChanges: 1,
  };

  const unreadablePaths = content.filePath ? [] : [path];
  database.transaction(() => {
    // Protection and the route are read here, because both can change during the awaits above.
    const protection = takePendingProtection(database, tripId, index);
    const trip = requireTrip(database, tripId);
    const row = content.filePath ? { ...sealed, ...protection } : sealed;
    database.insert(segments).values(row).run();
    database.insert(gpsTracks).values({ segmentId: sealed.id, samples }).run();
    deletePendingSamples(database, tripId, request.samplesEndMs);
    const previousSamples = chainEnd?.tripId === tripId ? chainEnd.samples : null;
    extendTripRoute(database, trip, previousSamples ?? [], samples);
    removeOpenSegment(database, segment);
    scheduleFileDeletions(database, unreadablePaths);
  });
  await deleteScheduledFiles(platform, unreadablePaths);
  return sealed;
}
