import { BUNDLE_FILE_NAMES, buildChecksums, buildRouteGpx } from '../../evidence';
import { throwIfCancelled } from '../api/errors';
import { downloadSegment } from '../backup/download';
import { runWrite } from '../backup/temporaryFiles';
import type { SessionContext } from '../session/dependencies';
import { buildReadme } from './buildReadme';
import type { BundlePlan, BundleVideo } from './planBundle';
import type { ExportPhase } from './types';

export interface WriteOptions {
  signal: AbortSignal;
  /** `fraction` is the share of the videos that is written. */
  onProgress(phase: ExportPhase, fraction: number): void;
}

/** Copies or downloads each video to the path that `getPath` gives it, one at a time. */
export async function writeVideos(
  context: SessionContext,
  videos: BundleVideo[],
  getPath: (video: BundleVideo) => string,
  { signal, onProgress }: WriteOptions,
): Promise<void> {
  const { files } = context.platform;
  for (const [position, video] of videos.entries()) {
    const { segment, localPath, sizeBytes } = video;
    throwIfCancelled(signal);
    if (localPath === null) {
      onProgress('downloading', position / videos.length);
      await downloadSegment(context, segment, getPath(video), {
        signal,
        onProgress: (downloadedBytes) => {
          const videoFraction = Math.min(downloadedBytes / sizeBytes, 1);
          onProgress('downloading', (position + videoFraction) / videos.length);
        },
      });
    } else {
      await runWrite(files, sizeBytes, () => files.copyFile(localPath, getPath(video)));
      onProgress('packing', (position + 1) / videos.length);
    }
  }
}

export async function writeCompanionFiles(
  { platform: { files }, i18n }: SessionContext,
  { manifest, videos }: BundlePlan,
  directory: string,
  verifierUrl: string,
): Promise<void> {
  const checksums = videos.map(({ path, segment }) => ({ fileName: path, sha256: segment.sha256 }));
  const textsByName = {
    [BUNDLE_FILE_NAMES.manifest]: `${JSON.stringify(manifest, null, 2)}\n`,
    [BUNDLE_FILE_NAMES.checksums]: buildChecksums(checksums),
    [BUNDLE_FILE_NAMES.route]: buildRouteGpx(manifest.segments),
    [BUNDLE_FILE_NAMES.readme]: buildReadme(i18n, manifest, verifierUrl),
  };
  for (const [name, text] of Object.entries(textsByName)) {
    await runWrite(files, text.length, () => files.writeText(`${directory}/${name}`, text));
  }
}
