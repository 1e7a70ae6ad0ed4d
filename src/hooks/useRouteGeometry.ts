import { useMemo } from 'react';

import { buildRouteLines, findNearestSample, type TelemetrySample } from '../telemetry';
import type { TimelineImpact } from './useTripTimeline';

/** The lines of a route, and the position of each impact that had a GPS fix. */
export function useRouteGeometry(
  samples: readonly TelemetrySample[],
  impacts: readonly TimelineImpact[],
) {
  return useMemo(
    () => ({
      lines: buildRouteLines(samples),
      impacts: impacts.flatMap(({ timeMs }) => findNearestSample(samples, timeMs) ?? []),
    }),
    [samples, impacts],
  );
}
