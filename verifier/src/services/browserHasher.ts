import { bytesToHex } from '@noble/curves/utils.js';

import type { Hasher } from '../../input/checkBundle';
import { readBytes } from '../../input/inputFile';

export async function hashBytes(bytes: BufferSource): Promise<string> {
  return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}

/** Web Crypto cannot stream, so each video is read whole, into a buffer that the next one reuses. */
export function createBrowserHasher(): Hasher {
  const freeBuffers: ArrayBuffer[] = [];
  return {
    hashText: (text) => hashBytes(new TextEncoder().encode(text)),
    async hashFile(file, signal) {
      const freeBuffer = freeBuffers.pop();
      const buffer =
        freeBuffer && freeBuffer.byteLength >= file.sizeBytes
          ? freeBuffer
          : new ArrayBuffer(file.sizeBytes);
      const sha256 = await hashBytes(await readBytes(file, signal, buffer));
      freeBuffers.push(buffer);
      return sha256;
    },
  };
}
