import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { Writable } from 'node:stream';

import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';

import type { Evidence, FileContents } from './vectors';

export function getBundleContents({ manifest, files }: Evidence): FileContents {
  return { 'manifest.json': JSON.stringify(manifest, null, 2), ...files };
}

/** Returns `directory`. */
export async function writeDirectory(directory: string, contents: FileContents): Promise<string> {
  for (const [path, content] of Object.entries(contents)) {
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(join(directory, path), content);
  }
  return directory;
}

/** Returns `path`. The default `level` stores files uncompressed, as the app does. */
export async function writeArchive(path: string, contents: FileContents, level = 0): Promise<string> {
  await mkdir(dirname(path), { recursive: true });
  const output = Writable.toWeb(createWriteStream(path)) as WritableStream;
  const writer = new ZipWriter(output, { level, useWebWorkers: false });
  for (const [name, content] of Object.entries(contents)) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    await writer.add(name, new Uint8ArrayReader(bytes));
  }
  await writer.close();
  return path;
}
