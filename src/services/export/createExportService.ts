import PQueue from 'p-queue';

import {
  formatEvidenceTime,
  getCoveredRange,
  type Manifest,
  type ReceiptKey,
} from '../../evidence';
import type { Unsubscribe } from '../../types/domain';
import { ServiceError, throwIfCancelled } from '../api/errors';
import { checkFreeSpace, EXPORT_DIRECTORY, runWrite } from '../backup/temporaryFiles';
import { reportError } from '../reportError';
import type { BackupDependencies, SessionContext } from '../session/dependencies';
import { getExportChoices, getRangeDetail, summarizeRange, sumSizeBytes } from './exportRanges';
import { planBundle, type BundlePlan } from './planBundle';
import type { ExportOptions, ExportRange, ExportService } from './types';
import { writeCompanionFiles, writeVideos, type WriteOptions } from './writeBundle';

const STAGING_DIRECTORY = `${EXPORT_DIRECTORY}/bundle`;
const VIDEO_MIME_TYPES = { mp4: 'video/mp4', mov: 'video/quicktime' };

/** On Android the receiving app may open the file only after the share sheet has closed. */
const SHARED_FILE_LIFETIME_MS = 600_000;

/** The progress at which verifying ends, and at which the videos are written. */
const VERIFIED_FRACTION = 0.4;
const WRITTEN_FRACTION = 0.8;

type FileWriter = (
  context: SessionContext,
  plan: BundlePlan,
  options: WriteOptions,
) => Promise<{ path: string; mimeType: string }>;

/** `roadseal-2027-01-09-1741`, in the local time of the trip. */
function getBaseName({ segments, utcOffsetMinutes }: Manifest): string {
  const time = formatEvidenceTime(getCoveredRange(segments).startMs + utcOffsetMinutes * 60_000);
  return `roadseal-${time.slice(0, 16).replace('T', '-').replace(':', '')}`;
}

const writeVideoFile: FileWriter = async (context, { manifest, videos }, options) => {
  const [video] = videos;
  if (!video) throw new ServiceError('no_video', 'the segment has no video');
  const path = `${EXPORT_DIRECTORY}/${getBaseName(manifest)}-${video.path}`;
  await checkFreeSpace(context.platform.files, video.sizeBytes);
  await writeVideos(context, videos, () => path, options);
  return { path, mimeType: VIDEO_MIME_TYPES[video.segment.fileExtension] };
};

function createZipWriter(verifierUrl: string): FileWriter {
  return async (context, plan, options) => {
    const { files, archiver } = context.platform;
    if (plan.videos.length === 0) throw new ServiceError('no_video', 'the range has no video');
    const sizeBytes = sumSizeBytes(plan.videos.map(({ segment }) => segment));
    // The staged videos and the ZIP exist side by side.
    await checkFreeSpace(files, 2 * sizeBytes);
    await writeVideos(context, plan.videos, ({ path }) => `${STAGING_DIRECTORY}/${path}`, options);
    await writeCompanionFiles(context, plan, STAGING_DIRECTORY, verifierUrl);

    throwIfCancelled(options.signal);
    options.onProgress('packing', 1);
    const path = `${EXPORT_DIRECTORY}/${getBaseName(plan.manifest)}.zip`;
    await runWrite(files, sizeBytes, () => archiver.createZip(STAGING_DIRECTORY, path));
    await files.deletePath(STAGING_DIRECTORY);
    return { path, mimeType: 'application/zip' };
  };
}

export function createExportService(
  dependencies: BackupDependencies,
  getKeys: () => ReceiptKey[],
  verifierUrl: string,
): ExportService {
  const { platform, segments, sessions } = dependencies;
  // Exports and their cleanup share one directory, so they run one at a time.
  const queue = new PQueue({ concurrency: 1 });
  let cancelCleanup: Unsubscribe | undefined;

  function deleteExportFiles(): Promise<void> {
    cancelCleanup?.();
    return platform.files.deletePath(EXPORT_DIRECTORY);
  }

  function scheduleCleanup({ session }: SessionContext): void {
    cancelCleanup = platform.clock.scheduleTimeout(() => {
      queue.add(deleteExportFiles).catch((error) => reportError('deleting an export', error));
    }, SHARED_FILE_LIFETIME_MS);
    session.addCleanup(cancelCleanup);
  }

  async function writeAndShare(
    context: SessionContext,
    range: ExportRange,
    writeFile: FileWriter,
    { signal, onProgress }: ExportOptions & { signal: AbortSignal },
  ): Promise<BundlePlan> {
    await deleteExportFiles();
    try {
      onProgress?.({ phase: 'verifying', fraction: 0 });
      const plan = await planBundle(context, range, getKeys, {
        signal,
        onProgress: ({ completed, total }) =>
          onProgress?.({ phase: 'verifying', fraction: (VERIFIED_FRACTION * completed) / total }),
      });
      const { path, mimeType } = await writeFile(context, plan, {
        signal,
        onProgress: (phase, writtenShare) => {
          const fraction =
            VERIFIED_FRACTION + (WRITTEN_FRACTION - VERIFIED_FRACTION) * writtenShare;
          onProgress?.({ phase, fraction });
        },
      });
      throwIfCancelled(signal);
      onProgress?.({ phase: 'packing', fraction: 1 });
      await platform.shareSheet.shareFile(path, mimeType);
      scheduleCleanup(context);
      return plan;
    } catch (error) {
      await deleteExportFiles();
      throw error;
    }
  }

  /** Keeps the loop from pruning the range while `operation` runs. */
  async function runOnRange(
    range: ExportRange,
    callerSignal: AbortSignal | undefined,
    operation: (context: SessionContext, signal: AbortSignal) => Promise<BundlePlan>,
  ): Promise<BundlePlan> {
    const session = sessions.requireSession();
    const context = { ...dependencies, session };
    const releaseSegments = segments.retainSegments(
      segments.getSegments(range).map(({ id }) => id),
    );
    try {
      return await session.runOperation((signal) => operation(context, signal), callerSignal);
    } finally {
      releaseSegments();
    }
  }

  const exportRange = (range: ExportRange, writeFile: FileWriter, options?: ExportOptions) =>
    runOnRange(range, options?.signal, (context, signal) =>
      queue.add(() => writeAndShare(context, range, writeFile, { ...options, signal })),
    );

  return {
    getChoices: (target) => getExportChoices(segments, target),
    getSummary: (range) => summarizeRange(getRangeDetail(segments, range)),

    async verifyRange(range, options) {
      const plan = await runOnRange(range, options?.signal, (context, signal) =>
        planBundle(context, range, getKeys, { ...options, signal }),
      );
      return plan.result;
    },

    async exportBundle(range, options) {
      return (await exportRange(range, createZipWriter(verifierUrl), options)).result;
    },

    async exportVideo(segmentId, options) {
      const segment = segments.getSegment(segmentId);
      if (!segment) throw new ServiceError('no_video', `segment ${segmentId} does not exist`);
      const range = { tripId: segment.tripId, firstIndex: segment.index, lastIndex: segment.index };
      await exportRange(range, writeVideoFile, options);
    },
  };
}
