import type { ReceiptKey } from '../../../src/evidence';
import type { Progress } from '../../../src/types/domain';
import { checkBundle } from '../../input/checkBundle';
import { getErrorMessage } from '../../input/inputFile';
import { fetchReceiptKeys } from '../../input/receiptKeys';
import { createBrowserHasher } from './browserHasher';
import { AccessError } from './failure';
import { openLocalBundle } from './localInput';
import { buildReport, type Report } from './report';
import { openSharedBundle } from './shareInput';

export type EvidenceSource = { token: string } | { files: readonly File[] };

/** Without keys the files are still checked, and the report says why receipts were not. */
async function loadKeys(): Promise<{ keys: ReceiptKey[]; keysError: string | null }> {
  try {
    return { keys: await fetchReceiptKeys(location.origin), keysError: null };
  } catch (error) {
    return { keys: [], keysError: getErrorMessage(error) };
  }
}

export async function checkEvidence(
  source: EvidenceSource,
  signal: AbortSignal,
  onProgress: (progress: Progress) => void,
): Promise<Report> {
  if (!isSecureContext) {
    throw new AccessError('insecure_context', 'crypto.subtle needs HTTPS or localhost');
  }
  const [bundle, { keys, keysError }] = await Promise.all([
    'token' in source
      ? openSharedBundle(source.token, signal)
      : openLocalBundle(source.files).then((local) => ({ ...local, expiresAt: null })),
    loadKeys(),
  ]);
  onProgress({ completed: 0, total: bundle.manifest.segments.length });
  const verification = await checkBundle(bundle, keys, createBrowserHasher(), {
    signal,
    onProgress,
  });
  const context = { checkedAtMs: Date.now(), shareExpiresAt: bundle.expiresAt, keysError };
  return buildReport(bundle.manifest, verification, context);
}
