import { EvidenceError, type SuppliedFile } from '../../src/evidence';

/** Room for a video and a macOS resource fork for every segment of the longest manifest. */
const MAX_FILE_COUNT = 20_000;

/** `chunk` is valid only during the call, because a reader may reuse its buffer. */
export type ChunkHandler = (chunk: Uint8Array) => void;

/** A file on disk, in a ZIP or behind a share link. */
export interface InputFile extends SuppliedFile {
  /** Passes the file's bytes to `onChunk` in order. Can be called again. */
  streamChunks(onChunk: ChunkHandler, signal?: AbortSignal): Promise<void>;
}

/** Streams `file`, and throws `EvidenceError` as soon as it proves not to have its stated size. */
export async function readChunks(
  file: InputFile,
  onChunk: ChunkHandler,
  signal?: AbortSignal,
): Promise<void> {
  let receivedBytes = 0;
  const createSizeError = () =>
    createReadError(file.path, `expected ${file.sizeBytes} bytes, received ${receivedBytes}`);
  await file.streamChunks((chunk) => {
    receivedBytes += chunk.length;
    if (receivedBytes > file.sizeBytes) throw createSizeError();
    onChunk(chunk);
  }, signal);
  if (receivedBytes < file.sizeBytes) throw createSizeError();
}

/** Reads the whole file into the start of `buffer`. */
export async function readBytes(
  file: InputFile,
  signal?: AbortSignal,
  buffer = new ArrayBuffer(file.sizeBytes),
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(buffer, 0, file.sizeBytes);
  let offset = 0;
  const appendChunk = (chunk: Uint8Array) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  };
  await readChunks(file, appendChunk, signal);
  return bytes;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function createReadError(path: string, cause: unknown): EvidenceError {
  if (cause instanceof EvidenceError) return cause;
  return new EvidenceError('unreadable_file', `${path}: ${getErrorMessage(cause)}`, { cause });
}

export function checkFileCount(fileCount: number): void {
  if (fileCount <= MAX_FILE_COUNT) return;
  throw new EvidenceError('too_many_files', `expected at most ${MAX_FILE_COUNT} files`);
}

export function isArchivePath(path: string): boolean {
  return /\.zip$/i.test(path);
}

/** Uses forward slashes, which some Windows tools do not, and drops a leading `./` or `/`. */
export function normalizePath(path: string): string {
  return path.replaceAll('\\', '/').replace(/^(\.?\/)+/, '');
}
