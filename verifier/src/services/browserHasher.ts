import { bytesToHex } from '@noble/curves/utils.js';

import type { Hasher } from '../../input/checkBundle';
import { readBytes } from '../../input/inputFile';

export async function hashBytes(bytes: BufferSource): Promise<string> {
  return bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}

export const browserHasher: Hasher = {
  hashText: (text) => hashBytes(new TextEncoder().encode(text)),
  hashFile: async (file, signal) => hashBytes(await readBytes(file, signal)),
};
