import { statSync } from 'node:fs';
import { open, opendir, stat, type FileHandle } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { Reader } from '@zip.js/zip.js/index-native.js';

import { isSystemFile } from '../../src/evidence';
import { listArchiveFiles } from '../input/archive';
import { openBundle, type Bundle } from '../input/bundle';
import {
  checkFileCount,
  createReadError,
  isArchivePath,
  type ChunkHandler,
  type InputFile,
} from '../input/inputFile';

const CHUNK_BYTES = 1024 ** 2;

class FileHandleReader extends Reader<FileHandle> {
  constructor(
    private readonly handle: FileHandle,
    sizeBytes: number,
  ) {
    super(handle);
    this.size = sizeBytes;
  }

  override async readUint8Array(position: number, length: number): Promise<Uint8Array> {
    const byteCount = Math.max(0, Math.min(length, this.size - position));
    const bytes = new Uint8Array(byteCount);
    const { bytesRead } = await this.handle.read(bytes, 0, byteCount, position);
    return bytes.subarray(0, bytesRead);
  }
}

/** Reuses one buffer: a new one for each chunk costs as much as hashing it. */
async function streamRange(
  handle: FileHandle,
  start: number,
  end: number,
  onChunk: ChunkHandler,
): Promise<void> {
  const buffer = new Uint8Array(Math.min(CHUNK_BYTES, end - start));
  for (let position = start; position < end;) {
    const byteCount = Math.min(buffer.length, end - position);
    const { bytesRead } = await handle.read(buffer, 0, byteCount, position);
    if (bytesRead === 0) return;
    onChunk(buffer.subarray(0, bytesRead));
    position += bytesRead;
  }
}

async function withFileHandle<Result>(
  path: string,
  processFile: (handle: FileHandle) => Promise<Result>,
): Promise<Result> {
  const handle = await open(path);
  try {
    return await processFile(handle);
  } finally {
    await handle.close();
  }
}

function createDiskFile(directory: string, path: string): InputFile {
  const absolutePath = join(directory, path);
  // Undefined for a broken symbolic link, which is an error only if it has to be read.
  const stats = statSync(absolutePath, { throwIfNoEntry: false });
  return {
    path,
    sizeBytes: stats?.size ?? 0,
    async streamChunks(onChunk) {
      if (!stats?.isFile()) throw createReadError(path, 'expected a regular file');
      await withFileHandle(absolutePath, (handle) => streamRange(handle, 0, stats.size, onChunk));
    },
  };
}

async function listDirectoryFiles(rootDirectory: string): Promise<InputFile[]> {
  const paths: string[] = [];
  const prefixes = [''];
  for (const prefix of prefixes) {
    for await (const entry of await opendir(join(rootDirectory, prefix), { bufferSize: 1024 })) {
      if (isSystemFile(entry.name)) continue;
      if (entry.isDirectory()) prefixes.push(`${prefix}${entry.name}/`);
      else paths.push(prefix + entry.name);
      checkFileCount(paths.length);
    }
  }
  return paths.map((path) => createDiskFile(rootDirectory, path));
}

/** Opens the ZIP, directory or manifest at `path` for the duration of `processBundle`. */
export async function withBundle<Result>(
  path: string,
  processBundle: (bundle: Bundle) => Promise<Result>,
): Promise<Result> {
  const stats = await stat(path);
  if (stats.isDirectory()) return processBundle(await openBundle(await listDirectoryFiles(path)));
  if (!isArchivePath(path)) {
    const manifestFile = createDiskFile(dirname(path), basename(path));
    return processBundle(await openBundle(await listDirectoryFiles(dirname(path)), manifestFile));
  }
  return withFileHandle(path, async (handle) => {
    const files = await listArchiveFiles({
      reader: new FileHandleReader(handle, stats.size),
      streamRange: (start, end, onChunk) => streamRange(handle, start, end, onChunk),
    });
    return processBundle(await openBundle(files));
  });
}
