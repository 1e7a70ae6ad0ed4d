import { createHash, hash } from 'node:crypto';

import type { Hasher } from '../input/checkBundle';
import { readChunks } from '../input/inputFile';

export const nodeHasher: Hasher = {
  hashText: async (text) => hash('sha256', text),
  async hashFile(file, signal) {
    const sha256 = createHash('sha256');
    await readChunks(file, (chunk) => sha256.update(chunk), signal);
    return sha256.digest('hex');
  },
};
