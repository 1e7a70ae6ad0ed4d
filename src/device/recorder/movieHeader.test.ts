import { describe, expect, it } from 'vitest';

import { MemoryFileStore } from '../../../dev/fakes/MemoryFileStore';
import { readMovieDurationMs } from './movieHeader';

function encodeIntegers(...values) {
  const bytes = Buffer.alloc(values.length * 4);
  values.forEach((value, index) => bytes.writeUInt32BE(value, index * 4));
  return bytes;
}

function encodeBox(type, ...parts) {
  const content = Buffer.concat(parts);
  return Buffer.concat([encodeIntegers(content.length + 8), Buffer.from(type), content]);
}

const MEDIA_DATA = encodeBox('mdat', Buffer.alloc(100));
const HEADER = encodeBox('mvhd', encodeIntegers(0, 0, 0, 600, 18_020), Buffer.alloc(80));

async function readDuration(...boxes) {
  const files = new MemoryFileStore();
  await files.appendBytes('a.mov', new Uint8Array(Buffer.concat(boxes)));
  return readMovieDurationMs(files, 'a.mov');
}

describe('readMovieDurationMs', () => {
  it('reads a header that follows the media data', async () => {
    expect(await readDuration(encodeBox('wide'), MEDIA_DATA, encodeBox('moov', HEADER))).toBe(
      30_033,
    );
  });

  it('reads 64-bit sizes and durations', async () => {
    const mediaData = Buffer.concat([
      encodeIntegers(1),
      Buffer.from('mdat'),
      encodeIntegers(0, 16),
    ]);
    const header = encodeBox('mvhd', encodeIntegers(0x01000000, 0, 0, 0, 0, 1000, 0, 15_000));

    expect(await readDuration(mediaData, encodeBox('moov', header))).toBe(15_000);
  });

  it('gives null for a fragmented file', async () => {
    const movie = encodeBox('moov', HEADER, encodeBox('mvex', Buffer.alloc(32)));

    expect(await readDuration(MEDIA_DATA, movie)).toBeNull();
  });

  it('gives null when the header is cut short', async () => {
    expect(await readDuration(MEDIA_DATA, encodeBox('moov', HEADER).subarray(0, 60))).toBeNull();
  });

  it('gives null for an absent file', async () => {
    expect(await readMovieDurationMs(new MemoryFileStore(), 'a.mov')).toBeNull();
  });
});
