import type { ChunkHandler, InputFile } from '../../input/inputFile';

export function streamBlob(blob: Blob, onChunk: ChunkHandler, signal?: AbortSignal): Promise<void> {
  return blob.stream().pipeTo(new WritableStream({ write: onChunk }), { signal });
}

export function createBlobFile(path: string, blob: Blob): InputFile {
  return {
    path,
    sizeBytes: blob.size,
    streamChunks: (onChunk, signal) => streamBlob(blob, onChunk, signal),
  };
}
