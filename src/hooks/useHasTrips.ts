import { useSegmentsQuery } from './useSegmentsQuery';

export function useHasTrips(): boolean {
  return useSegmentsQuery((segments) => segments.listTrips('all', { limit: 1 }).length > 0);
}
