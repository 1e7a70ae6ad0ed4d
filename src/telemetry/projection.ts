import { createLocalPlane, formatPolyline, type Point } from './geometry';
import type { Position } from './samples';

/** Keeps the scatter of a parked car from filling the viewport. */
const MIN_EXTENT_M = 100;

export interface Viewport {
  width: number;
  height: number;
  padding: number;
}

export interface Projection {
  metersPerPixel: number;
  projectPosition(position: Position): Point;
  unprojectPoint(point: Point): Position;
}

/** Fits `positions` into the viewport, centred, with north up. */
export function createProjection(positions: readonly Position[], viewport: Viewport): Projection {
  const plane = createLocalPlane(positions[positions.length >> 1] ?? { lat: 0, lon: 0 });
  let [left, right, top, bottom] = [0, 0, 0, 0];
  for (const position of positions) {
    const { x, y } = plane.projectPosition(position);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const { width, height, padding } = viewport;
  const metersPerPixel = Math.max(
    Math.max(right - left, MIN_EXTENT_M) / Math.max(width - 2 * padding, 1),
    Math.max(bottom - top, MIN_EXTENT_M) / Math.max(height - 2 * padding, 1),
  );
  const offsetX = width / 2 - (left + right) / 2 / metersPerPixel;
  const offsetY = height / 2 - (top + bottom) / 2 / metersPerPixel;
  return {
    metersPerPixel,
    projectPosition(position) {
      const { x, y } = plane.projectPosition(position);
      return { x: x / metersPerPixel + offsetX, y: y / metersPerPixel + offsetY };
    },
    unprojectPoint: ({ x, y }) =>
      plane.unprojectPoint({
        x: (x - offsetX) * metersPerPixel,
        y: (y - offsetY) * metersPerPixel,
      }),
  };
}

/** SVG path data for a line, without the points within `tolerancePx` of the one before. */
export function buildRoutePath(
  positions: readonly Position[],
  projection: Projection,
  tolerancePx = 1,
): string {
  const points: Point[] = [];
  positions.forEach((position, index) => {
    const point = projection.projectPosition(position);
    const previous = points.at(-1);
    const isEndpoint = !previous || index === positions.length - 1;
    if (isEndpoint || Math.hypot(point.x - previous.x, point.y - previous.y) >= tolerancePx) {
      points.push(point);
    }
  });
  return formatPolyline(points);
}
