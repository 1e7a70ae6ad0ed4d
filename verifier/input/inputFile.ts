import { EvidenceError, type SuppliedFile } from '../../src/evidence';

/** Room for a video and a macOS resource fork for every segment of the longest manifest. */
const MAX_FILE_COUNT = 20_000;

export type ByteSink = WritableStream<Uint8Array<ArrayBuffer>>;

/** A file on disk, in a ZIP or behind a share link. */
export interface InputFile extends SuppliedFile {
  /** Writes the file's bytes to `sink` and closes it. Can be called again. */
  pipeTo(sink: ByteSink, signal?: AbortSignal): Promise<void>;
}

/** Passes each chunk of `file` to `onChunk`. Throws `EvidenceError` when the file cannot be read. */
export async function readChunks(
  file: InputFile,
  onChunk: (chunk: Uint8Array<ArrayBuffer>) => void,
  signal?: AbortSignal,
): Promise<void> {
  let receivedBytes = 0;
  const sink: ByteSink = new WritableStream({
    write(chunk) {
      receivedBytes += chunk.length;
      // Limits are checked against `sizeBytes`, which an archive can understate.
      if (receivedBytes > file.sizeBytes) {
        throw createReadError(file.path, `expected ${file.sizeBytes} bytes, received more`);
      }
      onChunk(chunk);
    },
  });
  await file.pipeTo(sink, signal);
  if (receivedBytes < file.sizeBytes) {
    throw createReadError(file.path, `expected ${file.sizeBytes} bytes, received ${receivedBytes}`);
  }
}

export async function readBytes(
  file: InputFile,
  signal?: AbortSignal,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(file.sizeBytes);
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
