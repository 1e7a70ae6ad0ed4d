import { useCallback, useState } from 'react';

import type { SegmentFilter, SegmentsService } from '../services/segments/types';
import { CLIP_PAGE_SIZE, isExpandedByDefault, listClipItems } from '../utils/clipListItems';
import { useAsyncAction } from './useAsyncAction';
import { useHasTrips } from './useHasTrips';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

/** The rows of Clips, read from the database a page at a time. */
export function useClipList() {
  const { backup } = useServices();
  // Another phone may have backed up trips since this one signed in.
  const refresh = useAsyncAction(() => backup.importTrips());
  const [filter, setFilter] = useState<SegmentFilter>('all');
  const [itemLimit, setItemLimit] = useState(CLIP_PAGE_SIZE);
  const [isExpandedByTripId, setIsExpandedByTripId] = useState<Record<string, boolean>>({});

  const items = useSegmentsQuery(
    useCallback(
      (segments: SegmentsService) =>
        listClipItems(segments, {
          filter,
          itemLimit,
          isTripExpanded: ({ id }, tripIndex) =>
            isExpandedByTripId[id] ?? isExpandedByDefault(tripIndex, filter),
        }),
      [filter, isExpandedByTripId, itemLimit],
    ),
  );
  const hasTrips = useHasTrips();

  function selectFilter(nextFilter: SegmentFilter) {
    setFilter(nextFilter);
    setItemLimit(CLIP_PAGE_SIZE);
    setIsExpandedByTripId({});
  }

  const setTripExpanded = useCallback(
    (tripId: string, isExpanded: boolean) =>
      setIsExpandedByTripId((current) => ({ ...current, [tripId]: isExpanded })),
    [],
  );

  function loadNextPage() {
    if (items.length === itemLimit) setItemLimit(itemLimit + CLIP_PAGE_SIZE);
  }

  return { filter, items, hasTrips, refresh, selectFilter, setTripExpanded, loadNextPage };
}
