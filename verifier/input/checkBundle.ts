import PQueue from 'p-queue';

import {
  verifyBundle,
  type BundleVerification,
  type HashText,
  type ReceiptKey,
} from '../../src/evidence';
import type { OperationOptions } from '../../src/types/domain';
import type { Bundle } from './bundle';
import type { InputFile } from './inputFile';

/** The SHA-256 of the platform: Node's or the browser's. */
export interface Hasher {
  hashText: HashText;
  hashFile(file: InputFile, signal?: AbortSignal): Promise<string>;
}

const MAX_CONCURRENCY = 4;
/** A browser hashes a file in one piece, so this many bytes of video are open at most. */
const MAX_OPEN_BYTES = 64 * 1024 ** 2;

function getConcurrency(files: readonly InputFile[]): number {
  const largestBytes = files.reduce((max, file) => Math.max(max, file.sizeBytes), 1);
  return Math.max(1, Math.min(MAX_CONCURRENCY, Math.floor(MAX_OPEN_BYTES / largestBytes)));
}

/** Verifies `bundle` with bounded concurrency. `onProgress` counts segments. */
export async function checkBundle(
  bundle: Bundle,
  keys: readonly ReceiptKey[],
  hasher: Hasher,
  options: OperationOptions = {},
): Promise<BundleVerification<InputFile>> {
  const queue = new PQueue({ concurrency: getConcurrency(bundle.files) });
  // Name order is segment order, so that progress advances evenly.
  const files = [...bundle.files].sort((left, right) => (left.path < right.path ? -1 : 1));
  try {
    return await verifyBundle({
      ...options,
      manifest: bundle.manifest,
      files,
      keys,
      hashText: hasher.hashText,
      hashVideo: (file) => queue.add(() => hasher.hashFile(file, options.signal)),
    });
  } finally {
    queue.clear();
  }
}
