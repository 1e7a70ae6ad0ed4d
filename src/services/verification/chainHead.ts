import { and, eq } from 'drizzle-orm';

import { segments, type Segment } from '../../database/schema';
import type { Platform, SecureStore } from '../platform';

type ChainHead = Pick<Segment, 'chainId' | 'sequence' | 'linkHash'>;

function getStorageKey(chainId: string): string {
  return `chainHead.${chainId}`;
}

/** True when the chain no longer contains its stored head. A head that lags is contained. */
export async function isChainHeadMissing(
  { database, secureStore }: Platform,
  chainId: string,
): Promise<boolean> {
  const text = await secureStore.getItem(getStorageKey(chainId));
  if (text === null) return false;
  const head = JSON.parse(text) as ChainHead;
  const link = database
    .select({ linkHash: segments.linkHash })
    .from(segments)
    .where(and(eq(segments.chainId, chainId), eq(segments.sequence, head.sequence)))
    .get();
  return link?.linkHash !== head.linkHash;
}

/** Keeps a missing head, or one more recording would erase the trace of the tampering. */
export async function advanceChainHead(
  platform: Platform,
  { chainId, sequence, linkHash }: ChainHead,
): Promise<void> {
  if (await isChainHeadMissing(platform, chainId)) return;
  const text = JSON.stringify({ chainId, sequence, linkHash });
  await platform.secureStore.setItem(getStorageKey(chainId), text);
}

export function removeChainHead(secureStore: SecureStore, chainId: string): Promise<void> {
  return secureStore.removeItem(getStorageKey(chainId));
}
