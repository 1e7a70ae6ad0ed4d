import { buildChecksums, buildRouteGpx, BUNDLE_FILE_NAMES } from '../../../src/evidence';
import { createReadError, readBytes, type InputFile } from '../../input/inputFile';
import { hashBytes } from './browserHasher';
import type { Report } from './report';

/** Long enough for a browser to start the download. */
const DOWNLOAD_URL_LIFETIME_MS = 60_000;

/** Reads a video again and hashes it again, so that only the checked bytes are played or saved. */
export async function loadOriginal(
  video: InputFile,
  sha256: string,
  signal?: AbortSignal,
): Promise<Blob> {
  const bytes = await readBytes(video, signal);
  if ((await hashBytes(bytes)) !== sha256) {
    throw createReadError(video.path, 'the file changed after it was checked');
  }
  return new Blob([bytes], { type: /\.mov$/i.test(video.path) ? 'video/quicktime' : 'video/mp4' });
}

async function* listOriginals({ manifest, segments }: Report): AsyncGenerator<[string, Blob]> {
  const checksums = [];
  for (const { video, sha256 } of segments) {
    if (!video) continue;
    yield [video.path, await loadOriginal(video, sha256)];
    checksums.push({ fileName: video.path, sha256 });
  }
  yield [BUNDLE_FILE_NAMES.manifest, new Blob([JSON.stringify(manifest, null, 2)])];
  yield [BUNDLE_FILE_NAMES.checksums, new Blob([buildChecksums(checksums)])];
  yield [BUNDLE_FILE_NAMES.route, new Blob([buildRouteGpx(manifest.segments)])];
}

/** A ZIP that can still be checked after its share link has ended. */
export async function createOriginalsArchive(report: Report): Promise<Blob> {
  const { createArchive } = await import('./blobArchive');
  return createArchive(listOriginals(report));
}

export function saveBlob(blob: Blob, fileName: string): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(blob);
  anchor.download = fileName;
  anchor.click();
  setTimeout(() => URL.revokeObjectURL(anchor.href), DOWNLOAD_URL_LIFETIME_MS);
}
