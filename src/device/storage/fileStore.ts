import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { requireSegmentRecorder } from '../../../modules/segment-recorder';
import type { FileStore } from '../../services/platform';
import { reportError } from '../../services/reportError';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

/** Creates the missing parent directories, but not the file. */
export function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/** For the libraries that take an absolute path instead of a URI. */
export function getAbsolutePath(path: string): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/${path}`;
}

/** iOS only. A database restored from iCloud to another phone would fork the chain. */
export function excludeDocumentsFromBackup(): void {
  BlobUtil.ios
    .excludeFromBackupKey(BlobUtil.fs.dirs.DocumentDir)
    .catch((error: unknown) => reportError('excluding the documents from iCloud', error));
}

export const fileStore: FileStore = {
  getUri: async (path) => getFile(path).uri,

  async getSizeBytes(path) {
    const file = getFile(path);
    return file.exists ? file.size : null;
  },

  // expo-crypto has no streaming digest, and would block the JavaScript thread.
  hashFile: (path) => BlobUtil.fs.hash(getAbsolutePath(path), 'sha256'),

  async readBytes(path, offset, length) {
    // `File.slice` would read the whole file.
    const handle = getFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },

  async appendBytes(path, bytes) {
    const file = prepareFile(path);
    if (!file.exists) file.create();
    file.write(bytes, { append: true });
  },

  async writeText(path, text) {
    const file = prepareFile(path);
    file.create({ overwrite: true });
    file.write(text);
  },

  copyFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).copy(prepareFile(destinationPath), { overwrite: true }),

  moveFile: async (sourcePath, destinationPath) =>
    getFile(sourcePath).move(prepareFile(destinationPath), { overwrite: true }),

  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async deletePath(path) {
    const directory = new Directory(Paths.document, path);
    const entry = directory.exists ? directory : getFile(path);
    if (entry.exists) entry.delete();
  },

  // On Android `availableDiskSpace` includes the blocks that only the system may write.
  getFreeBytes: async () =>
    Platform.OS === 'android'
      ? requireSegmentRecorder().getUsableBytes(Paths.document.uri)
      : Paths.availableDiskSpace,
};
