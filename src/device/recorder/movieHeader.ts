import type { FileStore } from '../../services/platform';

type FileReader = Pick<FileStore, 'getSizeBytes' | 'readBytes'>;

interface Box {
  type: number;
  contentOffset: number;
  endOffset: number;
}

const MOOV = 0x6d6f6f76;
const MVHD = 0x6d766864;
const MVEX = 0x6d766578;

async function readView(files: FileReader, path: string, offset: number, length: number) {
  return new DataView((await files.readBytes(path, offset, length)).buffer);
}

/** The complete boxes between two offsets, up to the first that is cut short. */
async function listBoxes(files: FileReader, path: string, startOffset: number, endOffset: number) {
  const boxes: Box[] = [];
  for (let offset = startOffset; offset + 16 <= endOffset;) {
    const header = await readView(files, path, offset, 16);
    const hasLargeSize = header.getUint32(0) === 1;
    const size = hasLargeSize ? Number(header.getBigUint64(8)) : header.getUint32(0);
    if (size < 8 || offset + size > endOffset) break;
    const contentOffset = offset + (hasLargeSize ? 16 : 8);
    offset += size;
    boxes.push({ type: header.getUint32(4), contentOffset, endOffset: offset });
  }
  return boxes;
}

/**
 * Reads the duration from the header of a finished QuickTime or MP4 file. Resolves to null when
 * there is no header, or when the file is fragmented and the header covers only its beginning.
 */
export async function readMovieDurationMs(files: FileReader, path: string): Promise<number | null> {
  const boxes = await listBoxes(files, path, 0, (await files.getSizeBytes(path)) ?? 0);
  const movie = boxes.filter((box) => box.type === MOOV).pop();
  if (!movie) return null;

  const children = await listBoxes(files, path, movie.contentOffset, movie.endOffset);
  const movieHeader = children.find((box) => box.type === MVHD);
  if (!movieHeader || children.some((box) => box.type === MVEX)) return null;

  const fields = await readView(files, path, movieHeader.contentOffset, 32);
  const seconds =
    fields.getUint8(0) === 1
      ? Number(fields.getBigUint64(24)) / fields.getUint32(20)
      : fields.getUint32(16) / fields.getUint32(12);
  return Math.round(seconds * 1000) || null;
}
