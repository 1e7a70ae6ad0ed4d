import { EvidenceError } from './errors';
import { BUNDLE_FILE_NAMES, getVideoFileName, isSystemFile } from './fileNames';
import { MAX_VIDEO_BYTES } from './limits';
import { summarizeSegments, type VerificationResult, type Warning } from './result';
import type { Manifest, ManifestSegment } from './schema';
import { getCoveredRange } from './time';
import { isOutsideRange } from './timing';
import { verifySegments, type VerifySegmentsOptions } from './verifySegments';

export interface SuppliedFile {
  /** Relative to the manifest's directory, with forward slashes. */
  path: string;
  sizeBytes: number;
}

export interface VerifyBundleOptions<File extends SuppliedFile> extends Pick<
  VerifySegmentsOptions<ManifestSegment>,
  'keys' | 'hashText' | 'signal' | 'onProgress' | 'yieldControl'
> {
  manifest: Manifest;
  /** Every file beside and below the manifest, without the manifest. */
  files: readonly File[];
  /** Called for all videos at once, so it must bound its own concurrency. */
  hashVideo(file: File): Promise<string>;
}

export interface BundleVerification<File extends SuppliedFile> {
  result: VerificationResult;
  /** The file of each of `manifest.segments`, also when it does not match. */
  segmentFiles: (File | null)[];
  uncoveredFiles: File[];
}

const VIDEO_PATH_PATTERN = /^[^/]+\.(mp4|mov)$/i;
const { checksums, route, readme } = BUNDLE_FILE_NAMES;
const COMPANION_PATHS: readonly string[] = [checksums, route, readme];

function checkVideoSize({ path, sizeBytes }: SuppliedFile): void {
  if (sizeBytes <= MAX_VIDEO_BYTES) return;
  throw new EvidenceError(
    'video_too_large',
    `${path}: expected at most ${MAX_VIDEO_BYTES} bytes, received ${sizeBytes}`,
  );
}

/** Returns the function that finds a segment's video: by name, else by hash. */
function createVideoFinder<File extends SuppliedFile>(hashes: Map<File, Promise<string>>) {
  const videos = [...hashes.keys()];
  // Of two names that differ only in letter case, the exact one is entered last and wins.
  const videosByName = new Map([
    ...videos.map((video) => [video.path.toLowerCase(), video] as const),
    ...videos.map((video) => [video.path, video] as const),
  ]);
  const resolvedHashes = Promise.all(hashes.values());
  const assignedVideos = new Set<File | undefined>();

  async function findByHash(sha256: string): Promise<File | undefined> {
    const videoHashes = await resolvedHashes;
    const matches = videos.filter((_, index) => videoHashes[index] === sha256);
    return matches.find((video) => !assignedVideos.has(video)) ?? matches[0];
  }

  async function findVideo({ index, sha256 }: ManifestSegment): Promise<File | undefined> {
    const video =
      videosByName.get(getVideoFileName(index, 'mp4')) ??
      videosByName.get(getVideoFileName(index, 'mov')) ??
      (await findByHash(sha256));
    assignedVideos.add(video);
    return video;
  }

  return { findVideo, resolvedHashes };
}

/** Checks a manifest against the files that came with it. Throws `EvidenceError` past a limit. */
export async function verifyBundle<File extends SuppliedFile>({
  manifest,
  files,
  hashVideo,
  ...options
}: VerifyBundleOptions<File>): Promise<BundleVerification<File>> {
  const suppliedFiles = files.filter(({ path }) => !isSystemFile(path));
  const videos = suppliedFiles.filter(({ path }) => VIDEO_PATH_PATTERN.test(path));
  videos.forEach(checkVideoSize);

  const hashes = new Map(videos.map((video) => [video, hashVideo(video)]));
  const { findVideo, resolvedHashes } = createVideoFinder(hashes);
  const videosBySegment = new Map<ManifestSegment, File>();
  const hashFile = async (segment: ManifestSegment) => {
    const video = await findVideo(segment);
    if (!video) return null;
    videosBySegment.set(segment, video);
    return hashes.get(video) ?? null;
  };
  const { chainId, segments, impactEvents } = manifest;
  // Signatures are checked while the videos are hashed.
  const [chainResult] = await Promise.all([
    verifySegments({ ...options, chainId, segments, hashFile }),
    resolvedHashes,
  ]);

  const coveredFiles = new Set(videosBySegment.values());
  const uncoveredFiles = suppliedFiles.filter(
    (file) => !coveredFiles.has(file) && !COMPANION_PATHS.includes(file.path),
  );
  const range = getCoveredRange(segments);
  const warnings: Warning[] = [...chainResult.warnings];
  if (uncoveredFiles.length > 0) warnings.push('uncovered_file');
  if (impactEvents.some(({ t }) => isOutsideRange(t, range))) warnings.push('time_inconsistent');

  return {
    result: summarizeSegments(chainResult.segments, chainResult.gaps, warnings),
    segmentFiles: segments.map((segment) => videosBySegment.get(segment) ?? null),
    uncoveredFiles,
  };
}
