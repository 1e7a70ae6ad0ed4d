import { useCallback } from 'react';

import type { Segment } from '../services/segments/types';
import { containsIndex } from '../utils/indexRange';
import { useAsyncQuery } from './useAsyncQuery';
import { useServices } from './useServices';

/**
 * Counts the active shares that show any of `segments`. The cache answers at once and offline; the
 * server adds the shares that other phones have created.
 */
export function useShareCount(segments: readonly Segment[]) {
  const { shares } = useServices();
  const isNeeded = segments.length > 0;
  const refresh = useAsyncQuery(
    useCallback(async () => (isNeeded ? shares.listShares() : []), [shares, isNeeded]),
  );
  const cache = useAsyncQuery(useCallback(() => shares.listCachedShares(), [shares]));

  const activeShares =
    refresh.result?.filter(({ status }) => status === 'active') ?? cache.result ?? [];
  const shareCount = activeShares.filter((share) =>
    segments.some(({ tripId, index }) => tripId === share.tripId && containsIndex(share, index)),
  ).length;
  return { shareCount, isUnconfirmed: refresh.status === 'failed' };
}
