import {
  and,
  eq,
  gt,
  inArray,
  isNotNull,
  isNull,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';

import { gpsTracks, segments, type Segment, type UploadState } from '../../database/schema';
import { containsIndex } from '../../utils/indexRange';
import { getManifestState } from '../../utils/segmentStatus';
import { isProblem } from '../api/errors';
import type { Schemas } from '../api/types';
import { sendChainLinks } from '../receipts/linkSync';
import { reportError } from '../reportError';
import { findTrip, selectTripImpacts } from '../segments/queries';
import type { SessionContext } from '../session/dependencies';
import { markRemovedFromBackup } from './backupRecords';

const WAITING_STATES: UploadState[] = ['queued', 'failed'];

/** Segments with unsent changes, oldest first. Metadata waits for its segment's link. */
function selectChangedSegments({ platform, session }: SessionContext, condition: SQL | undefined) {
  return platform.database
    .select()
    .from(segments)
    .where(
      and(
        eq(segments.userId, session.userId),
        // SQLite picks the partial index only for this literal condition and this order.
        sql`pendingMetadataChanges > 0`,
        isNotNull(segments.receipt),
        condition,
      ),
    )
    .orderBy(segments.ordinal);
}

/** A segment's full metadata waits for the start of its video's upload. */
function findUnsentSegment(context: SessionContext): Segment | undefined {
  const isNotWaiting = notInArray(segments.uploadState, WAITING_STATES);
  return selectChangedSegments(context, isNotWaiting).limit(1).get();
}

function buildMetadata(context: SessionContext, segment: Segment): Schemas['SegmentMetadata'] {
  const { database } = context.platform;
  const { id, tripId, index, state, sizeBytes, camera, hasAudio } = segment;
  const trip = findTrip(database, tripId);
  const track = database.select().from(gpsTracks).where(eq(gpsTracks.segmentId, id)).get();
  const impacts = selectTripImpacts(database, tripId).filter((impact) =>
    containsIndex(impact, index),
  );
  const isVideoSent = segment.uploadState === 'uploading' || segment.uploadState === 'uploaded';
  return {
    // The server must go on expecting the video from the phone that recorded it.
    state: state === 'remote_unsent' ? 'sealed' : getManifestState(state),
    sizeBytes,
    camera,
    hasAudio,
    protectReason: segment.protectReason,
    fileExtension: segment.fileExtension,
    utcOffsetMinutes: trip?.utcOffsetMinutes ?? 0,
    impactEvents: impacts.map(({ id: impactId, t, peakG, firstIndex, lastIndex }) => ({
      id: impactId,
      t,
      peakG,
      segmentIds: context.segments
        .getSegments({ tripId, firstIndex, lastIndex })
        .map((member) => member.id),
    })),
    // A route goes no further than its footage.
    gpsSamples: isVideoSent ? (track?.samples ?? null) : null,
  };
}

/** Every refusal that a retry cannot change is settled here, so one segment never blocks the rest. */
async function sendMetadata(context: SessionContext, segment: Segment): Promise<void> {
  const metadata = buildMetadata(context, segment);
  const putMetadata = (body: Schemas['SegmentMetadata']) =>
    context.session.sendRequest((api) => api.putSegmentMetadata(segment.id, body));
  try {
    await putMetadata(metadata);
  } catch (error) {
    if (isProblem(error, 'segment_deleted')) {
      markRemovedFromBackup(context, [segment.id]);
    } else if (isProblem(error, 'not_found')) {
      // The server has lost a link that it once confirmed.
      const isLinked = await sendChainLinks(context, segment.chainId, segment.sequence);
      if (isLinked) await putMetadata(metadata);
    } else if (isProblem(error, 'gps_digest_mismatch')) {
      reportError(`backing up the GPS samples of segment ${segment.id}`, error);
      await putMetadata({ ...metadata, gpsSamples: null });
    } else if (isProblem(error, 'invalid_request')) {
      reportError(`backing up the metadata of segment ${segment.id}`, error);
    } else {
      throw error;
    }
  }
}

/** Sends every changed report: state, protection, impacts and GPS samples. */
export async function sendPendingMetadata(context: SessionContext): Promise<void> {
  for (let segment = findUnsentSegment(context); segment; segment = findUnsentSegment(context)) {
    await sendMetadata(context, segment);
    // A change made during the request leaves the count above zero.
    context.platform.database
      .update(segments)
      .set({ pendingMetadataChanges: 0 })
      .where(
        and(
          eq(segments.id, segment.id),
          eq(segments.pendingMetadataChanges, segment.pendingMetadataChanges),
        ),
      )
      .run();
  }
}

/**
 * Sends the protection and impacts of segments whose video still waits, so that they outlive the
 * phone. Such a segment stays pending, for its GPS samples; `sentCounts` remembers, by id, the
 * `pendingMetadataChanges` that this session has already reported.
 */
export async function sendWaitingProtections(
  context: SessionContext,
  sentCounts: Map<string, number>,
): Promise<void> {
  // Sealing counts as the first change, so a released segment has more than one.
  const hasProtectionChange = or(
    eq(segments.isProtected, true),
    gt(segments.pendingMetadataChanges, 1),
  );
  const condition = and(inArray(segments.uploadState, WAITING_STATES), hasProtectionChange);
  for (const segment of selectChangedSegments(context, condition).all()) {
    if (sentCounts.get(segment.id) === segment.pendingMetadataChanges) continue;
    await sendMetadata(context, segment);
    sentCounts.set(segment.id, segment.pendingMetadataChanges);
  }
}

/** A segment past a fork has no link and so no metadata; its upload alone can carry protection. */
export async function sendUnlinkedProtections({ platform, session }: SessionContext) {
  const unlinked = platform.database
    .select()
    .from(segments)
    .where(
      and(
        eq(segments.userId, session.userId),
        eq(segments.uploadState, 'uploaded'),
        isNull(segments.receipt),
      ),
    )
    .all();
  for (const { id: segmentId, sizeBytes, sha256, isProtected } of unlinked) {
    try {
      await session.sendRequest((api) =>
        api.createUpload({ segmentId, sizeBytes, sha256, isProtected }),
      );
    } catch (error) {
      if (!isProblem(error, 'segment_deleted')) throw error;
    }
  }
}
