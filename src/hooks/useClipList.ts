import { useCallback, useState } from 'react';

import type { SegmentFilter, SegmentsService } from '../services/segments/types';
import { listClipItems } from '../utils/clipListItems';
import { useAsyncAction } from './useAsyncAction';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

const PAGE_SIZE = 50;

/** The rows of Clips, read from the database a page at a time. */
export function useClipList() {
  const { backup } = useServices();
  // Another phone may have backed up trips since this one signed in.
  const refresh = useAsyncAction(() => backup.importTrips());
  const [filter, setFilter] = useState<SegmentFilter>('all');
  const [itemLimit, setItemLimit] = useState(PAGE_SIZE);
  const [isExpandedByTripId, setIsExpandedByTripId] = useState<Record<string, boolean>>({});

  const items = useSegmentsQuery(
    useCallback(
      (segments: SegmentsService) =>
        listClipItems(segments, {
          filter,
          itemLimit,
          // Protected segments are few, and they are what the driver has come to find.
          isTripExpanded: ({ id }, tripIndex) =>
            isExpandedByTripId[id] ?? (tripIndex === 0 || filter === 'protected'),
        }),
      [filter, isExpandedByTripId, itemLimit],
    ),
  );
  const hasTrips = useSegmentsQuery(
    (segments) => segments.listTrips('all', { limit: 1 }).length > 0,
  );

  function selectFilter(nextFilter: SegmentFilter) {
    setFilter(nextFilter);
    setItemLimit(PAGE_SIZE);
    setIsExpandedByTripId({});
  }

  const setTripExpanded = useCallback(
    (tripId: string, isExpanded: boolean) =>
      setIsExpandedByTripId((current) => ({ ...current, [tripId]: isExpanded })),
    [],
  );

  function loadNextPage() {
    if (items.length === itemLimit) setItemLimit(itemLimit + PAGE_SIZE);
  }

  return { filter, items, hasTrips, refresh, selectFilter, setTripExpanded, loadNextPage };
}
