import { ServiceError } from '../api/errors';
import type { FileStore } from '../platform';

export const EXPORT_DIRECTORY = 'tmp/export';
export const RESTORE_DIRECTORY = 'tmp/restore';

/** Stays free beside an export or a download, so that a running recording can seal its file. */
const RESERVED_BYTES = 100 * 2 ** 20;

export async function deleteTemporaryFiles(files: FileStore): Promise<void> {
  await files.deletePath(EXPORT_DIRECTORY);
  await files.deletePath(RESTORE_DIRECTORY);
}

/** Throws `storage_full` unless `requiredBytes` fit on the device. */
export async function checkFreeSpace(files: FileStore, requiredBytes: number, cause?: unknown) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes >= requiredBytes + RESERVED_BYTES) return;
  const message = `expected ${requiredBytes + RESERVED_BYTES} free bytes, found ${freeBytes}`;
  throw new ServiceError('storage_full', message, { cause });
}

/** Each platform words a full disk differently, so a failed write is judged by the free space. */
export async function runWrite(files: FileStore, sizeBytes: number, write: () => Promise<void>) {
  try {
    await write();
  } catch (error) {
    await checkFreeSpace(files, sizeBytes, error);
    throw error;
  }
}
