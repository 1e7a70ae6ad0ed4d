import { createLocalPlane } from './geometry';
import type { Position, TelemetrySample } from './samples';

/** Two passes this close are the same road, whatever the zoom. */
const MIN_SAME_ROAD_DISTANCE_M = 15;

/** The point of the edge that ends at sample `index` that is nearest the tap. */
interface EdgePoint {
  index: number;
  distanceM: number;
  timeMs: number;
}

/** Runs over every sample on each tap, so it allocates little and calls little. */
function findEdgePoints(
  samples: readonly TelemetrySample[],
  tap: Position,
  toleranceM: number,
): EdgePoint[] {
  const [first] = samples;
  if (!first) return [];
  const { projectPosition } = createLocalPlane(tap);
  const points: EdgePoint[] = [];
  let start = projectPosition(first);
  let startMs = first.timeMs;
  samples.forEach((sample, index) => {
    const end = projectPosition(sample);
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const along = -(start.x * deltaX + start.y * deltaY) / (deltaX * deltaX + deltaY * deltaY || 1);
    const fraction = along < 0 ? 0 : Math.min(along, 1);
    const x = start.x + fraction * deltaX;
    const y = start.y + fraction * deltaY;
    if (x * x + y * y <= toleranceM * toleranceM) {
      const timeMs = startMs + fraction * (sample.timeMs - startMs);
      points.push({ index, distanceM: Math.sqrt(x * x + y * y), timeMs });
    }
    start = end;
    startMs = sample.timeMs;
  });
  return points;
}

/** The nearest point of each run of consecutive edges. */
function findPasses(points: readonly EdgePoint[]): EdgePoint[] {
  const passes: EdgePoint[] = [];
  points.forEach((point, index) => {
    const pass = passes[passes.length - 1];
    if (!pass || points[index - 1]?.index !== point.index - 1) passes.push(point);
    else if (point.distanceM < pass.distanceM) passes[passes.length - 1] = point;
  });
  return passes;
}

/**
 * The time at which the route passes `tap`, or null when it is farther than `toleranceM`.
 * Of several passes, the one nearest `currentTimeMs` is taken.
 */
export function findTimeAtPosition(
  samples: readonly TelemetrySample[],
  tap: Position,
  toleranceM: number,
  currentTimeMs: number,
): number | null {
  const points = findEdgePoints(samples, tap, toleranceM);
  if (points.length === 0) return null;
  const nearest = points.reduce((best, point) => (point.distanceM < best.distanceM ? point : best));
  const maxDistanceM = nearest.distanceM + Math.max(MIN_SAME_ROAD_DISTANCE_M, toleranceM / 4);
  const getOffsetMs = (pass: EdgePoint) => Math.abs(pass.timeMs - currentTimeMs);
  const { timeMs } = findPasses(points.filter((point) => point.distanceM <= maxDistanceM)).reduce(
    (best, pass) => (getOffsetMs(pass) < getOffsetMs(best) ? pass : best),
  );
  return Math.round(timeMs);
}
