import { useSelector } from '@legendapp/state/react';
import { useCallback } from 'react';

import type { LiveProtection } from '../services/recording/types';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

/** Null while idle. */
export function useLiveProtection(): LiveProtection | null {
  const { recording } = useServices();
  const tripId = useSelector(recording.state$.tripId);
  return useSegmentsQuery(
    useCallback(
      () => (tripId === null ? null : recording.getLiveProtection(tripId)),
      [recording, tripId],
    ),
  );
}
