import {
  BUNDLE_FILE_NAMES,
  EvidenceError,
  isSystemFile,
  MAX_MANIFEST_BYTES,
  parseManifest,
  type Manifest,
} from '../../src/evidence';
import { readBytes, type InputFile } from './inputFile';

export interface Bundle {
  manifest: Manifest;
  /** The other files beside and below the manifest, with paths relative to it. */
  files: InputFile[];
}

function getDirectory({ path }: InputFile): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function getDepth({ path }: InputFile): number {
  return path.split('/').length;
}

/** The shallowest `manifest.json`; without one, a lone JSON file such as `manifest (1).json`. */
function findManifestFile(files: readonly InputFile[]): InputFile {
  const jsonFiles = files.filter(({ path }) => /\.json$/i.test(path) && !isSystemFile(path));
  const namedFiles = jsonFiles.filter(
    (file) =>
      file.path.slice(getDirectory(file).length).toLowerCase() === BUNDLE_FILE_NAMES.manifest,
  );
  const candidates = namedFiles.length === 0 && jsonFiles.length === 1 ? jsonFiles : namedFiles;
  const [first, second] = candidates.sort((left, right) => getDepth(left) - getDepth(right));
  if (!first) {
    throw new EvidenceError('manifest_not_found', `${BUNDLE_FILE_NAMES.manifest} was not found`);
  }
  if (second && getDepth(second) === getDepth(first)) {
    throw new EvidenceError(
      'multiple_manifests',
      `expected 1 manifest, received ${first.path} and ${second.path}`,
    );
  }
  return first;
}

async function readManifest(file: InputFile): Promise<Manifest> {
  if (file.sizeBytes > MAX_MANIFEST_BYTES) {
    throw new EvidenceError(
      'manifest_too_large',
      `${file.path}: expected at most ${MAX_MANIFEST_BYTES} bytes, received ${file.sizeBytes}`,
    );
  }
  return parseManifest(new TextDecoder().decode(await readBytes(file)));
}

/** Reads the manifest among `files`. Throws `EvidenceError`. */
export async function openBundle(
  files: readonly InputFile[],
  manifestFile = findManifestFile(files),
): Promise<Bundle> {
  const directory = getDirectory(manifestFile);
  return {
    manifest: await readManifest(manifestFile),
    files: files
      .filter((file) => file.path !== manifestFile.path && file.path.startsWith(directory))
      .map((file) => ({ ...file, path: file.path.slice(directory.length) })),
  };
}
