import { createReadStream, statSync } from 'node:fs';
import { open, opendir, stat, type FileHandle } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';

import { Reader } from '@zip.js/zip.js/index-native.js';

import { isSystemFile } from '../../src/evidence';
import { listArchiveFiles } from '../input/archive';
import { openBundle, type Bundle } from '../input/bundle';
import { checkFileCount, createReadError, isArchivePath, type InputFile } from '../input/inputFile';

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
    const bytes = new Uint8Array(Buffer.allocUnsafeSlow(byteCount).buffer);
    const { bytesRead } = await this.handle.read(bytes, 0, byteCount, position);
    return bytes.subarray(0, bytesRead);
  }
}

function createDiskFile(directory: string, path: string): InputFile {
  const absolutePath = join(directory, path);
  // Undefined for a broken symbolic link, which is an error only if it has to be read.
  const stats = statSync(absolutePath, { throwIfNoEntry: false });
  return {
    path,
    sizeBytes: stats?.size ?? 0,
    async pipeTo(sink) {
      if (!stats?.isFile()) throw createReadError(path, 'expected a regular file');
      const writer = sink.getWriter();
      for await (const chunk of createReadStream(absolutePath, { highWaterMark: CHUNK_BYTES })) {
        await writer.write(chunk);
      }
      await writer.close();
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
  const handle = await open(path);
  try {
    const files = await listArchiveFiles(new FileHandleReader(handle, stats.size));
    return await processBundle(await openBundle(files));
  } finally {
    await handle.close();
  }
}
