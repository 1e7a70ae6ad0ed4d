import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Crypto } from '../../services/platform';

export const crypto: Crypto = {
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  createId: () => randomUUID(),
};
