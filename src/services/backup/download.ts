import type { Segment } from '../../database/schema';
import type { GpsSample } from '../../evidence';
import { isProblem, ServiceError } from '../api/errors';
import type { SessionContext } from '../session/dependencies';
import { markRemovedFromBackup } from './backupRecords';
import { runWrite } from './temporaryFiles';

/** The most that a download holds in memory. */
const RANGE_BYTES = 4 * 2 ** 20;

interface DownloadOptions {
  signal: AbortSignal;
  onProgress(downloadedBytes: number): void;
}

/** Writes a segment's backup to the new file `path`, and checks it against the sealed hash. */
export async function downloadSegment(
  context: SessionContext,
  segment: Segment,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<void> {
  const { files } = context.platform;
  let offset = 0;
  let totalBytes: number;
  do {
    const range = await context.session
      .sendRequest((api) => api.readSegmentContent(segment.id, offset, RANGE_BYTES), signal)
      .catch((error: unknown) => {
        if (!isProblem(error, 'not_found', 'segment_deleted')) throw error;
        markRemovedFromBackup(context, [segment.id]);
        const message = `segment ${segment.id}: the backup has no video`;
        throw new ServiceError('not_in_backup', message, { cause: error });
      });
    await runWrite(files, range.bytes.length, () => files.appendBytes(path, range.bytes));
    offset += range.bytes.length;
    totalBytes = range.totalBytes;
    onProgress(offset);
  } while (offset < totalBytes);

  const sha256 = await files.hashFile(path);
  if (sha256 !== segment.sha256) {
    const message = `segment ${segment.id}: expected SHA-256 ${segment.sha256}, received ${sha256}`;
    throw new ServiceError('backup_damaged', message);
  }
}

/** The GPS samples that the backup holds for a trip, by segment id. */
export async function downloadGpsSamples(
  { session }: SessionContext,
  tripId: string,
  signal: AbortSignal,
): Promise<Map<string, GpsSample[]>> {
  const samplesById = new Map<string, GpsSample[]>();
  let cursor: string | undefined;
  do {
    const page = await session.sendRequest((api) => api.listSegments({ tripId, cursor }), signal);
    for (const { link, metadata } of page.segments) {
      if (metadata?.gpsSamples) samplesById.set(link.id, metadata.gpsSamples);
    }
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
  return samplesById;
}
