import type { Position } from './samples';

export interface Point {
  x: number;
  y: number;
}

const METERS_PER_DEGREE = 111_195;

/** Maps positions to metres east (x) and south (y) of an origin. Accurate over a drive's extent. */
export interface LocalPlane {
  projectPosition(position: Position): Point;
  unprojectPoint(point: Point): Position;
}

/** Wraps to -180..180, so that a route may cross the antimeridian. */
function wrapLongitude(degrees: number): number {
  if (degrees > 180) return degrees - 360;
  return degrees < -180 ? degrees + 360 : degrees;
}

export function createLocalPlane({ lat: originLat, lon: originLon }: Position): LocalPlane {
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((originLat * Math.PI) / 180);
  return {
    projectPosition: ({ lat, lon }) => ({
      x: wrapLongitude(lon - originLon) * metersPerLonDegree,
      y: (originLat - lat) * METERS_PER_DEGREE,
    }),
    unprojectPoint: ({ x, y }) => ({
      lat: originLat - y / METERS_PER_DEGREE,
      lon: wrapLongitude(originLon + x / metersPerLonDegree),
    }),
  };
}

export function getDistanceM(from: Position, to: Position): number {
  const { x, y } = createLocalPlane(from).projectPosition(to);
  return Math.hypot(x, y);
}

/** SVG path data through `points`. A single point is repeated, so that a round cap draws it. */
export function formatPolyline(points: readonly Point[]): string {
  const pairs = points.map(
    ({ x, y }) => `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`,
  );
  if (pairs.length === 0) return '';
  return `M${(pairs.length === 1 ? [...pairs, ...pairs] : pairs).join('L')}`;
}
