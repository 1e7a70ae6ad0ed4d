import { ServiceError } from '../api/errors';
import type { FileStore } from '../platform';
import { MIN_FREE_BYTES } from '../segments/loopCapacity';

export const EXPORT_DIRECTORY = 'tmp/export';
export const RESTORE_DIRECTORY = 'tmp/restore';

export async function deleteTemporaryFiles(files: FileStore): Promise<void> {
  await files.deletePath(EXPORT_DIRECTORY);
  await files.deletePath(RESTORE_DIRECTORY);
}

/** Throws `storage_full` unless `requiredBytes` fit beside the space that a recording needs. */
export async function checkFreeSpace(files: FileStore, requiredBytes: number, cause?: unknown) {
  const freeBytes = await files.getFreeBytes();
  if (freeBytes >= requiredBytes + MIN_FREE_BYTES) return;
  const message = `expected ${requiredBytes + MIN_FREE_BYTES} free bytes, found ${freeBytes}`;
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
