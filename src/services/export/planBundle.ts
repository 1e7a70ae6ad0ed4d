import type { Segment } from '../../database/schema';
import {
  formatEvidenceTime,
  getVideoFileName,
  MANIFEST_FORMAT,
  verifyBundle,
  type GpsSample,
  type Manifest,
  type ReceiptKey,
  type VerificationResult,
} from '../../evidence';
import type { OperationOptions } from '../../types/domain';
import { getManifestState } from '../../utils/segmentStatus';
import { reportFailure } from '../api/reportFailure';
import { downloadGpsSamples } from '../backup/download';
import { getLink } from '../receipts/getLink';
import { sendUnsentLinks } from '../receipts/linkSync';
import type { TripDetail } from '../segments/types';
import type { SessionContext } from '../session/dependencies';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { checkRangeLength, findVideoSource, getRangeDetail } from './exportRanges';
import type { ExportRange } from './types';

export interface BundleVideo {
  /** The name in the bundle. */
  path: string;
  sizeBytes: number;
  segment: Segment;
  /** Null for a video that must be downloaded. */
  localPath: string | null;
}

export interface BundlePlan {
  manifest: Manifest;
  videos: BundleVideo[];
  result: VerificationResult;
}

/** A receipt strengthens an export, but without one it is still made, and its verdict says so. */
async function requestMissingReceipts(
  context: SessionContext,
  range: ExportRange,
  signal: AbortSignal,
) {
  if (context.platform.network.getValue() === 'none') return;
  if (context.segments.getSegments(range).every(({ receipt }) => receipt !== null)) return;
  await sendUnsentLinks(context, signal).catch((error: unknown) =>
    reportFailure('sending links before an export', error),
  );
}

async function listVideos({ platform }: SessionContext, segments: Segment[]) {
  const videos: BundleVideo[] = [];
  for (const segment of segments) {
    const { index, fileExtension, filePath, sizeBytes } = segment;
    const source = findVideoSource(segment);
    const localPath = source === 'phone' ? filePath : null;
    // A segment whose link is damaged verifies as modified, whether or not its file exists.
    const isGone = localPath !== null && (await platform.files.getSizeBytes(localPath)) === null;
    if (source === null || isGone) continue;
    videos.push({ path: getVideoFileName(index, fileExtension), sizeBytes, segment, localPath });
  }
  return videos;
}

function buildManifest(
  { trip, segments, impacts }: TripDetail,
  videos: BundleVideo[],
  downloadedSamples: Map<string, GpsSample[]>,
  nowMs: number,
): Manifest {
  const segmentIds = new Set(segments.map(({ id }) => id));
  const videoIds = new Set(videos.map(({ segment }) => segment.id));
  return {
    format: MANIFEST_FORMAT,
    chainId: trip.chainId,
    exportedAt: formatEvidenceTime(nowMs),
    utcOffsetMinutes: trip.utcOffsetMinutes,
    segments: segments.map((segment) => {
      const { id, sizeBytes, camera, hasAudio, protectReason, receipt } = segment;
      const hasVideo = videoIds.has(id);
      return {
        ...getLink(segment),
        // A bundled video that is removed later must read as missing, not as pruned.
        state: hasVideo ? 'sealed' : getManifestState(segment.state),
        sizeBytes,
        camera,
        hasAudio,
        protectReason,
        gpsSamples: hasVideo ? (segment.gpsSamples ?? downloadedSamples.get(id) ?? null) : null,
        receipt,
      };
    }),
    impactEvents: impacts.map((impact) => ({
      t: impact.t,
      peakG: impact.peakG,
      segmentIds: impact.segmentIds.filter((id) => segmentIds.has(id)),
    })),
  };
}

/** Verifies a range, and works out its bundle with the result that a reviewer will get. */
export async function planBundle(
  context: SessionContext,
  range: ExportRange,
  getKeys: () => ReceiptKey[],
  { signal, onProgress }: OperationOptions & { signal: AbortSignal },
): Promise<BundlePlan> {
  const { files, crypto, clock } = context.platform;
  checkRangeLength(context.segments.getSegments(range));
  await requestMissingReceipts(context, range, signal);
  await context.verification.verifyRecordings(range, { signal, onProgress });

  const detail = getRangeDetail(context.segments, range);
  const videos = await listVideos(context, detail.segments);
  const downloadedSamples = videos.some(({ segment }) => segment.state === 'deleted')
    ? await downloadGpsSamples(context, range.tripId, signal)
    : new Map<string, GpsSample[]>();
  const manifest = buildManifest(detail, videos, downloadedSamples, clock.getWallClockMs());

  const { result } = await verifyBundle({
    manifest,
    files: videos,
    keys: getKeys(),
    signal,
    hashText: (text) => crypto.hashText(text),
    // An intact file has just been hashed, and a download is refused unless it matches.
    hashVideo: async ({ segment, localPath }) =>
      localPath === null || segment.verifiedStatus === 'intact'
        ? segment.sha256
        : files.hashFile(localPath),
    yieldControl: () => yieldToEventLoop(clock),
  });
  return { manifest, videos, result };
}
