import { useCallback, useMemo } from 'react';

import type { SegmentsService } from '../services/segments/types';
import { convertGpsSample } from '../telemetry';
import { useSegmentsQuery } from './useSegmentsQuery';
import { useServices } from './useServices';

export interface TimelineImpact {
  timeMs: number;
  peakG: number;
}

/** A trip's segments, which follow every change, with its samples and impacts. */
export function useTripTimeline(tripId: string) {
  const service = useServices().segments;
  const segments = useSegmentsQuery(
    useCallback((source: SegmentsService) => source.getSegments({ tripId }), [tripId]),
  );

  // Samples are costly to load, and change only when a segment is sealed, deleted or restored.
  const trackCount = segments.filter(({ state }) => state !== 'deleted').length;
  const telemetry = useMemo(() => {
    const detail = service.getTripDetail(tripId);
    const tracks = trackCount > 0 ? (detail?.segments ?? []) : [];
    return {
      utcOffsetMinutes: detail?.trip.utcOffsetMinutes ?? 0,
      samples: tracks.flatMap(({ gpsSamples }) => gpsSamples?.map(convertGpsSample) ?? []),
      impacts: (detail?.impacts ?? []).map<TimelineImpact>(({ t, peakG }) => ({
        timeMs: Date.parse(t),
        peakG,
      })),
    };
  }, [service, tripId, trackCount]);

  return { segments, ...telemetry };
}
