import type { Segment, SegmentFilter, SegmentsService, Trip } from '../services/segments/types';
import { findImpactRelation, type ImpactRelation } from './impactRelation';

export const CLIP_PAGE_SIZE = 50;

export type ClipListItem =
  | { type: 'trip'; key: string; trip: Trip; isExpanded: boolean }
  | {
      type: 'segment';
      key: string;
      trip: Trip;
      segment: Segment;
      impactRelation?: ImpactRelation;
      isLastOfTrip: boolean;
    };

interface ClipListQuery {
  filter: SegmentFilter;
  /** The most rows to read. */
  itemLimit: number;
  isTripExpanded: (trip: Trip, tripIndex: number) => boolean;
}

/** Protected segments are few, and they are what the driver has come to find. */
export function isExpandedByDefault(tripIndex: number, filter: SegmentFilter): boolean {
  return tripIndex === 0 || filter === 'protected';
}

/** Flattens trips and their segments into one list, so that a long trip is virtualized too. */
export function listClipItems(
  segments: Pick<SegmentsService, 'listTrips' | 'listSegments' | 'listImpacts'>,
  { filter, itemLimit, isTripExpanded }: ClipListQuery,
): ClipListItem[] {
  const items: ClipListItem[] = [];
  for (const [tripIndex, trip] of segments.listTrips(filter, { limit: itemLimit }).entries()) {
    if (items.length >= itemLimit) break;
    const isExpanded = isTripExpanded(trip, tripIndex);
    items.push({ type: 'trip', key: trip.id, trip, isExpanded });
    if (!isExpanded) continue;

    // The row past the limit tells whether the last listed segment ends its trip.
    const rows = segments.listSegments(trip.id, filter, { limit: itemLimit - items.length + 1 });
    const impacts = trip.protectedCount > 0 ? segments.listImpacts(trip.id) : [];
    rows.forEach((segment, index) => {
      const isLastOfTrip = index === rows.length - 1;
      const impactRelation = findImpactRelation(segment, impacts);
      items.push({ type: 'segment', key: segment.id, trip, segment, impactRelation, isLastOfTrip });
    });
  }
  return items.slice(0, itemLimit);
}
