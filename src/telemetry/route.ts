import { getDistanceM } from './geometry';
import { isFixLost, type Position, type TelemetrySample } from './samples';

const MAX_SOLID_ACCURACY_M = 50;

export interface RouteSection {
  coordinates: Position[];
  isDashed: boolean;
}

function isAccurate({ accuracyM }: TelemetrySample): boolean {
  return accuracyM !== null && accuracyM <= MAX_SOLID_ACCURACY_M;
}

/** Splits a route into joined lines, dashed for a poor or unknown accuracy and for a lost fix. */
export function buildRouteLines(samples: readonly TelemetrySample[]): RouteSection[] {
  const lines: RouteSection[] = [];
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    if (!previous) return;
    const isDashed = !isAccurate(previous) || !isAccurate(sample) || isFixLost(previous, sample);
    const line = lines.at(-1);
    if (line?.isDashed === isDashed) line.coordinates.push(sample);
    else lines.push({ coordinates: [previous, sample], isDashed });
  });
  return lines;
}

/** The length of the route. Inaccurate samples are skipped, because their scatter is not travel. */
export function getRouteDistanceM(samples: readonly TelemetrySample[]): number {
  const accurateSamples = samples.filter(isAccurate);
  const route = accurateSamples.length > 1 ? accurateSamples : samples;
  return route.reduce(
    (distanceM, sample, index) => distanceM + getDistanceM(route[index - 1] ?? sample, sample),
    0,
  );
}
