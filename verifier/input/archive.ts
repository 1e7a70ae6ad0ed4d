import { configure, ZipReader, type FileEntry, type Reader } from '@zip.js/zip.js/index-native.js';

import { EvidenceError } from '../../src/evidence';
import {
  checkFileCount,
  createReadError,
  getErrorMessage,
  normalizePath,
  type ChunkHandler,
  type InputFile,
} from './inputFile';

/** Video barely compresses, so a large archive that expands this much is a decompression bomb. */
const MAX_EXPANSION_RATIO = 100;
const ALWAYS_ALLOWED_BYTES = 1024 ** 3;

const STORED_METHOD = 0;

export interface ArchiveSource {
  reader: Reader<unknown>;
  /** Streams a range of the archive's own bytes. */
  streamRange(
    start: number,
    end: number,
    onChunk: ChunkHandler,
    signal?: AbortSignal,
  ): Promise<void>;
}

configure({ useWebWorkers: false });

async function readFileEntries(reader: Reader<unknown>): Promise<FileEntry[]> {
  const zipReader = new ZipReader(reader, { normalizeFilename: normalizePath });
  const entries: FileEntry[] = [];
  // The count arrives with the first entry, so that a huge directory is refused before it is parsed.
  let entryCount = 0;
  const onprogress = (_index: number, total: number) => void (entryCount = total);
  try {
    for await (const entry of zipReader.getEntriesGenerator({ onprogress })) {
      checkFileCount(entryCount);
      if (!entry.directory) entries.push(entry);
    }
  } catch (cause) {
    if (cause instanceof EvidenceError) throw cause;
    const message = `not a complete ZIP archive: ${getErrorMessage(cause)}`;
    throw new EvidenceError('invalid_archive', message, { cause });
  }
  return entries;
}

function checkExpandedSize(entries: readonly FileEntry[], archiveBytes: number): void {
  const expandedBytes = entries.reduce((total, entry) => total + entry.uncompressedSize, 0);
  const maxBytes = Math.max(ALWAYS_ALLOWED_BYTES, archiveBytes * MAX_EXPANSION_RATIO);
  if (expandedBytes <= maxBytes) return;
  throw new EvidenceError(
    'archive_too_large',
    `expected the archive to expand to at most ${maxBytes} bytes, received ${expandedBytes}`,
  );
}

async function streamEntry(
  source: ArchiveSource,
  entry: FileEntry,
  onChunk: ChunkHandler,
  signal?: AbortSignal,
): Promise<void> {
  if (entry.compressionMethod === STORED_METHOD && !entry.encrypted) {
    // An export's videos are stored. Reading them in place spares the copies of a stream pipeline;
    // this call only validates the entry's header, which gives the offset.
    await entry.getData(new WritableStream(), { checkOverlappingEntryOnly: true });
    const start = entry.localDirectory?.dataOffset;
    if (start === undefined) throw new Error('the entry has no local header');
    return source.streamRange(start, start + entry.compressedSize, onChunk, signal);
  }
  await entry.getData(new WritableStream({ write: onChunk }), { signal });
}

/** Lists a ZIP's files without extracting them. CRCs are not checked: SHA-256 decides. */
export async function listArchiveFiles(source: ArchiveSource): Promise<InputFile[]> {
  const entries = await readFileEntries(source.reader);
  checkExpandedSize(entries, source.reader.size);
  return entries.map((entry) => ({
    path: entry.filename,
    sizeBytes: entry.uncompressedSize,
    streamChunks: (onChunk, signal) =>
      streamEntry(source, entry, onChunk, signal).catch((cause: unknown) => {
        throw createReadError(entry.filename, cause);
      }),
  }));
}
