import type { Coordinate, RouteLine } from '../../types/deviceViews';

/** Metres that one point covers at the equator at zoom 0, with Mapbox's 512-point tiles. */
const EQUATOR_METRES_PER_POINT = 78_271.517;
const FINGERTIP_RADIUS_POINTS = 22;

const toPosition = ({ lat, lon }: Coordinate) => [lon, lat];

export function buildPointShape(coordinates: Coordinate[]): GeoJSON.MultiPoint {
  return { type: 'MultiPoint', coordinates: coordinates.map(toPosition) };
}

/** A dash pattern cannot vary within a layer, so solid and dashed lines are separate shapes. */
export function buildLineShape(lines: RouteLine[], isDashed: boolean): GeoJSON.MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: lines
      .filter((line) => line.isDashed === isDashed && line.coordinates.length > 1)
      .map((line) => line.coordinates.map(toPosition)),
  };
}

/** Undefined for a route without a coordinate. */
export function getRouteBounds(lines: RouteLine[]): { ne: number[]; sw: number[] } | undefined {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lon } of lines.flatMap((line) => line.coordinates)) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  return west > east ? undefined : { ne: [east, north], sw: [west, south] };
}

export function getTapToleranceM(lat: number, zoom: number): number {
  const metresPerPoint = (EQUATOR_METRES_PER_POINT * Math.cos((lat * Math.PI) / 180)) / 2 ** zoom;
  return FINGERTIP_RADIUS_POINTS * metresPerPoint;
}
