import { BlobReader, BlobWriter, ZipWriter } from '@zip.js/zip.js/index-native.js';

import { listArchiveFiles } from '../../input/archive';
import type { InputFile } from '../../input/inputFile';
import { streamBlob } from './blobFile';

export function listBlobArchiveFiles(archive: Blob): Promise<InputFile[]> {
  return listArchiveFiles({
    reader: new BlobReader(archive),
    streamRange: (start, end, onChunk, signal) =>
      streamBlob(archive.slice(start, end), onChunk, signal),
  });
}

/** An uncompressed ZIP of `entries`, which are read one at a time. */
export async function createArchive(entries: AsyncIterable<[string, Blob]>): Promise<Blob> {
  const writer = new ZipWriter(new BlobWriter('application/zip'), { level: 0 });
  for await (const [name, content] of entries) await writer.add(name, new BlobReader(content));
  return writer.close();
}
