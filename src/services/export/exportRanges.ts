import type { Segment } from '../../database/schema';
import { getCoveredRange, isOutsideRange, MAX_MANIFEST_SEGMENTS } from '../../evidence';
import { findStrongestImpact } from '../../telemetry';
import { containsIndex } from '../../utils/indexRange';
import { isAwaitingUpload } from '../../utils/segmentStatus';
import { ServiceError } from '../api/errors';
import type { SegmentsService, TripDetail } from '../segments/types';
import type { ExportChoices, ExportRange, ExportSummary } from './types';

/** Where an export takes a segment's video from. A damaged local file yields to its backup. */
export function findVideoSource(segment: Segment): 'phone' | 'backup' | null {
  const { filePath, verifiedStatus, uploadState } = segment;
  const hasFile = filePath !== null && verifiedStatus !== 'missing';
  if (hasFile && verifiedStatus !== 'modified') return 'phone';
  if (uploadState === 'uploaded') return 'backup';
  return hasFile ? 'phone' : null;
}

export function sumSizeBytes(segments: readonly Segment[]): number {
  return segments.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function checkRangeLength(segments: readonly Segment[]): void {
  if (segments.length <= MAX_MANIFEST_SEGMENTS) return;
  const message = `expected at most ${MAX_MANIFEST_SEGMENTS} segments, found ${segments.length}`;
  throw new ServiceError('range_too_long', message);
}

/** The trip's segments within `range`, and the impacts that happened during them. */
export function getRangeDetail(segmentsService: SegmentsService, range: ExportRange): TripDetail {
  const { tripId, firstIndex, lastIndex } = range;
  const detail = segmentsService.getTripDetail(tripId);
  const segments = detail?.segments.filter(({ index }) => containsIndex(range, index));
  if (!detail || !segments?.length) {
    throw new ServiceError('no_video', `trip ${tripId}: no segment in ${firstIndex}..${lastIndex}`);
  }
  // The tolerance matters: an impact that kills the phone follows the last frame that was saved.
  const coveredRange = getCoveredRange(segments);
  const impacts = detail.impacts.filter(({ t }) => !isOutsideRange(t, coveredRange));
  return { trip: detail.trip, segments, impacts };
}

function findIncidentSegment({ segments, impacts }: TripDetail): Segment | undefined {
  const strongest = findStrongestImpact(impacts);
  const impactSegment = strongest && segments.findLast(({ startedAt }) => startedAt <= strongest.t);
  return impactSegment ?? segments.find(({ isProtected }) => isProtected);
}

export function getExportChoices(
  segmentsService: SegmentsService,
  target: { segmentId: string } | { tripId: string },
): ExportChoices | null {
  const chosen = 'segmentId' in target ? segmentsService.getSegment(target.segmentId) : null;
  const tripId = 'tripId' in target ? target.tripId : chosen?.tripId;
  const detail = tripId === undefined ? null : segmentsService.getTripDetail(tripId);
  const first = detail?.segments[0];
  const last = detail?.segments.at(-1);
  if (!detail || !first || !last) return null;

  const incident = chosen ?? findIncidentSegment(detail);
  const anchor = incident ?? first;
  const segment = { tripId: anchor.tripId, firstIndex: anchor.index, lastIndex: anchor.index };
  const surrounding = segmentsService.getSurroundingRange(anchor.id) ?? segment;
  return {
    ranges: {
      segment,
      incident: { ...surrounding, lastIndex: Math.min(surrounding.lastIndex, last.index) },
      trip: { ...segment, firstIndex: first.index, lastIndex: last.index },
    },
    anchorSegmentId: anchor.id,
    defaultScope: incident ? 'incident' : 'trip',
  };
}

export function summarizeRange({ trip, segments, impacts }: TripDetail): ExportSummary {
  const { startMs, endMs } = getCoveredRange(segments);
  const videos = segments.filter((segment) => findVideoSource(segment) !== null);
  const backupOnly = videos.filter((segment) => findVideoSource(segment) === 'backup');
  return {
    startedAtMs: startMs,
    endedAtMs: endMs,
    utcOffsetMinutes: trip.utcOffsetMinutes,
    segmentCount: segments.length,
    videoCount: videos.length,
    sizeBytes: sumSizeBytes(videos),
    backupOnlyCount: backupOnly.length,
    backupOnlyBytes: sumSizeBytes(backupOnly),
    notBackedUpSegmentIds: segments.filter(isAwaitingUpload).map(({ id }) => id),
    removedFromBackupCount: videos.filter(({ uploadState }) => uploadState === 'none').length,
    gpsSamples: videos.flatMap(({ gpsSamples }) => gpsSamples ?? []),
    impacts: impacts.map(({ t, peakG }) => ({ timeMs: Date.parse(t), peakG })),
  };
}
