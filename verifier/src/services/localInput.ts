import { BUNDLE_FILE_NAMES } from '../../../src/evidence';
import { openBundle, type Bundle } from '../../input/bundle';
import {
  checkFileCount,
  isArchivePath,
  normalizePath,
  type InputFile,
} from '../../input/inputFile';
import { createBlobFile } from './blobFile';

/** The drop zone adds `relativePath`, which includes a dropped directory. */
type DroppedFile = File & { relativePath?: string };

/** Opens what the reviewer dropped: a ZIP, a directory or loose files. */
export async function openLocalBundle(files: readonly DroppedFile[]): Promise<Bundle> {
  checkFileCount(files.length);
  const [archive, secondArchive] = files.filter((file) => isArchivePath(file.name));
  const hasManifest = files.some((file) => file.name === BUNDLE_FILE_NAMES.manifest);
  if (archive && !secondArchive && !hasManifest) {
    const { listBlobArchiveFiles } = await import('./blobArchive');
    const otherFiles = files.filter((file) => file !== archive).map(convertDroppedFile);
    const bundle = await openBundle(await listBlobArchiveFiles(archive));
    return { ...bundle, files: [...bundle.files, ...otherFiles] };
  }
  return openBundle(files.map(convertDroppedFile));
}

function convertDroppedFile(file: DroppedFile): InputFile {
  return createBlobFile(normalizePath(file.relativePath ?? file.name), file);
}
