import type { Segment } from '../../database/schema';
import type { GpsSample } from '../../evidence';
import type { OperationOptions } from '../../types/domain';
import { ServiceError, throwIfCancelled } from '../api/errors';
import type { SessionContext } from '../session/dependencies';
import { downloadGpsSamples, downloadSegment } from './download';
import { checkFreeSpace, RESTORE_DIRECTORY } from './temporaryFiles';

function requireBackedUpSegment(context: SessionContext, segmentId: string): Segment {
  const segment = context.segments.getSegment(segmentId);
  if (segment?.uploadState === 'uploaded') return segment;
  throw new ServiceError('not_in_backup', `segment ${segmentId} has no completed upload`);
}

/** A deleted segment has no samples, and those of a modified one may be what was changed. */
async function downloadLostSamples(
  context: SessionContext,
  segments: Segment[],
  signal: AbortSignal,
): Promise<Map<string, GpsSample[]>> {
  const affected = segments.filter(
    ({ state, verifiedStatus }) => state === 'deleted' || verifiedStatus === 'modified',
  );
  const entries: [string, GpsSample[]][] = [];
  for (const tripId of new Set(affected.map((segment) => segment.tripId))) {
    entries.push(...(await downloadGpsSamples(context, tripId, signal)));
  }
  return new Map(entries);
}

/** A segment's local file is replaced only by a complete download that matches its hash. */
export async function restoreSegments(
  context: SessionContext,
  segmentIds: readonly string[],
  signal: AbortSignal,
  onProgress: OperationOptions['onProgress'],
): Promise<void> {
  const { files, crypto } = context.platform;
  const segments = segmentIds.map((segmentId) => requireBackedUpSegment(context, segmentId));
  const total = segments.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  await checkFreeSpace(files, total);
  const samplesById = await downloadLostSamples(context, segments, signal);

  let restoredBytes = 0;
  for (const segment of segments) {
    const path = `${RESTORE_DIRECTORY}/${crypto.createId()}.${segment.fileExtension}`;
    try {
      await downloadSegment(context, segment, path, {
        signal,
        onProgress: (downloadedBytes) =>
          onProgress?.({ completed: Math.min(restoredBytes + downloadedBytes, total), total }),
      });
      throwIfCancelled(signal);
      // The driver may have deleted the segment and its backup during the download.
      requireBackedUpSegment(context, segment.id);
      await context.segments.attachRestoredFile(segment.id, path, samplesById.get(segment.id));
    } finally {
      await files.deletePath(path);
    }
    restoredBytes += segment.sizeBytes;
  }
}
