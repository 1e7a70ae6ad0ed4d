import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useRouter, useScrollToTop } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ClipTarget } from '../../hooks/useClipMenu';
import type { ClipListItem } from '../../utils/clipListItems';
import { SegmentRow } from './SegmentRow';
import { TripHeader } from './TripHeader';

/** Under this width, measured in unscaled text, pictures give way to words. */
const MIN_REGULAR_WIDTH = 380;

interface ClipListProps {
  items: ClipListItem[];
  isRefreshing: boolean;
  onRefresh: () => void;
  onSetTripExpanded: (tripId: string, isExpanded: boolean) => void;
  onOpenMenu: (target: ClipTarget) => void;
  onUploadNow: (segmentIds: string[]) => void;
  onEndReached: () => void;
}

export function ClipList({
  items,
  isRefreshing,
  onRefresh,
  onSetTripExpanded,
  onOpenMenu,
  onUploadNow,
  onEndReached,
}: ClipListProps) {
  const router = useRouter();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_REGULAR_WIDTH;
  const listRef = useRef<FlashListRef<ClipListItem>>(null);
  useScrollToTop(listRef);

  const renderItem = useCallback<ListRenderItem<ClipListItem>>(
    ({ item }) =>
      item.type === 'trip' ? (
        <TripHeader
          trip={item.trip}
          isExpanded={item.isExpanded}
          isNarrow={isNarrow}
          onToggle={() => onSetTripExpanded(item.trip.id, !item.isExpanded)}
          onOpenMenu={() => onOpenMenu(item)}
          onUploadNow={onUploadNow}
        />
      ) : (
        <SegmentRow
          segment={item.segment}
          impactRelation={item.impactRelation}
          utcOffsetMinutes={item.trip.utcOffsetMinutes}
          isLast={item.isLastOfTrip}
          isNarrow={isNarrow}
          onPress={() => router.push(`/playback/${item.segment.id}`)}
          onOpenMenu={() => onOpenMenu(item)}
        />
      ),
    [isNarrow, onOpenMenu, onSetTripExpanded, onUploadNow, router],
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Holding the scroll position would hide a new trip above the top of the list.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
    />
  );
}
