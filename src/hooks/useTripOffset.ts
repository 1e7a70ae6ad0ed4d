import { useCallback } from 'react';

import { useServices } from './useServices';

/** Returns a function that gives the UTC offset, in minutes, that a trip was recorded in. */
export function useTripOffset(): (tripId: string) => number {
  const { segments, platform } = useServices();
  return useCallback(
    (tripId) => segments.getTrip(tripId)?.utcOffsetMinutes ?? platform.clock.getUtcOffsetMinutes(),
    [segments, platform],
  );
}
