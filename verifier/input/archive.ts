import { configure, ZipReader, type FileEntry, type Reader } from '@zip.js/zip.js/index-native.js';

import { EvidenceError } from '../../src/evidence';
import {
  checkFileCount,
  createReadError,
  getErrorMessage,
  normalizePath,
  type InputFile,
} from './inputFile';

/** Video barely compresses, so a large archive that expands this much is a decompression bomb. */
const MAX_EXPANSION_RATIO = 100;
const ALWAYS_ALLOWED_BYTES = 1024 ** 3;

configure({ useWebWorkers: false, chunkSize: 1024 ** 2 });

async function readFileEntries(reader: Reader<unknown>): Promise<FileEntry[]> {
  const zipReader = new ZipReader(reader, { normalizeFilename: normalizePath });
  const entries: FileEntry[] = [];
  try {
    for await (const entry of zipReader.getEntriesGenerator({
      onprogress: (_, entryCount) => checkFileCount(entryCount),
    })) {
      if (!entry.directory) entries.push(entry);
      checkFileCount(entries.length);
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

/** Lists a ZIP's files without extracting them. CRCs are not checked: SHA-256 decides. */
export async function listArchiveFiles(reader: Reader<unknown>): Promise<InputFile[]> {
  const entries = await readFileEntries(reader);
  checkExpandedSize(entries, reader.size);
  return entries.map((entry) => ({
    path: entry.filename,
    sizeBytes: entry.uncompressedSize,
    async pipeTo(sink, signal) {
      try {
        await entry.getData(sink, { signal });
      } catch (cause) {
        throw createReadError(entry.filename, cause);
      }
    },
  }));
}
