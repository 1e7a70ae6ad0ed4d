import type { VideoExtension } from '../types/domain';

/** The files of an export, apart from its videos. */
export const BUNDLE_FILE_NAMES = {
  manifest: 'manifest.json',
  checksums: 'SHA256SUMS',
  route: 'route.gpx',
  readme: 'README.txt',
} as const;

const SYSTEM_FILE_PATTERN = /(^|\/)(\.[^/]*|__MACOSX|Thumbs\.db|desktop\.ini)(\/|$)/i;

/** `clip-0001.mp4` for index 0. */
export function getVideoFileName(index: number, extension: VideoExtension): string {
  return `clip-${String(index + 1).padStart(4, '0')}.${extension}`;
}

/** True for what an operating system leaves in a directory. `path` uses forward slashes. */
export function isSystemFile(path: string): boolean {
  return SYSTEM_FILE_PATTERN.test(path);
}
