import type { Segment } from '../../database/schema';
import { isProblem } from '../api/errors';
import type { Schemas, SessionApi } from '../api/types';
import type { FileStore } from '../platform';
import type { SessionContext } from '../session/dependencies';

/** The local file cannot yield the sealed bytes, so no retry can succeed. */
export class LocalFileError extends Error {
  constructor(
    readonly code: 'file_missing' | 'file_modified',
    message: string,
  ) {
    super(message);
    this.name = 'LocalFileError';
  }
}

interface TransferOptions {
  /** The upload to resume. */
  uploadId: string | null;
  signal: AbortSignal;
  /** Throws to stop the transfer. */
  checkBeforeBlock(): void;
  onProgress(upload: Schemas['Upload']): Promise<void>;
}

async function checkFileSize(files: FileStore, segment: Segment): Promise<string> {
  const { id, filePath } = segment;
  const sizeBytes = filePath === null ? null : await files.getSizeBytes(filePath);
  if (filePath === null || sizeBytes === null) {
    throw new LocalFileError('file_missing', `segment ${id}: the file does not exist`);
  }
  if (sizeBytes !== segment.sizeBytes) {
    const message = `segment ${id}: expected ${segment.sizeBytes} bytes, found ${sizeBytes}`;
    throw new LocalFileError('file_modified', message);
  }
  return filePath;
}

async function checkFileHash(files: FileStore, filePath: string, segment: Segment): Promise<void> {
  const sha256 = await files.hashFile(filePath);
  if (sha256 === segment.sha256) return;
  const message = `segment ${segment.id}: expected SHA-256 ${segment.sha256}, found ${sha256}`;
  throw new LocalFileError('file_modified', message);
}

/** Sends the blocks that the server lacks. Resolves once the server has confirmed the hash. */
export async function transferSegment(
  { session, platform: { files } }: SessionContext,
  segment: Segment,
  { uploadId, signal, checkBeforeBlock, onProgress }: TransferOptions,
): Promise<void> {
  const { id: segmentId, sizeBytes, sha256, isProtected } = segment;
  const filePath = await checkFileSize(files, segment);

  async function requestProgress(send: (api: SessionApi) => Promise<Schemas['Upload']>) {
    const upload = await session.sendRequest(send, signal);
    await onProgress(upload);
    return upload;
  }

  async function openUpload(): Promise<Schemas['Upload']> {
    try {
      if (uploadId !== null) return await requestProgress((api) => api.getUpload(uploadId));
    } catch (error) {
      // The server drops an upload that has made no progress for 30 days.
      if (!isProblem(error, 'not_found')) throw error;
    }
    await checkFileHash(files, filePath, segment);
    return requestProgress((api) =>
      api.createUpload({ segmentId, sizeBytes, sha256, isProtected }),
    );
  }

  let upload = await openUpload();
  const { id, blockSize, totalBlocks } = upload;
  while (upload.blocksDone < totalBlocks) {
    const blockIndex = upload.blocksDone;
    const offset = blockIndex * blockSize;
    const bytes = await files.readBytes(filePath, offset, Math.min(blockSize, sizeBytes - offset));
    checkBeforeBlock();
    upload = await requestProgress((api) => api.writeBlock(id, blockIndex, bytes));
    if (upload.blocksDone <= blockIndex) {
      throw new Error(`upload ${id}: blocksDone is ${upload.blocksDone} after block ${blockIndex}`);
    }
  }

  try {
    await requestProgress((api) => api.completeUpload(id));
  } catch (error) {
    if (isProblem(error, 'hash_mismatch')) {
      await onProgress({ ...upload, blocksDone: 0 });
      await checkFileHash(files, filePath, segment);
    }
    throw error;
  }
}
