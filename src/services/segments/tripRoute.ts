import { eq } from 'drizzle-orm';

import { gpsTracks, segments, trips, type Trip } from '../../database/schema';
import type { GpsSample } from '../../evidence';
import { convertGpsSample, getRouteDistanceM } from '../../telemetry';
import type { Database } from '../platform';

const MAX_SKETCH_POINT_COUNT = 48;
const SAMPLES_PER_SKETCH_POINT = 10;

type TripRoute = Pick<Trip, 'distanceM' | 'routeSketch'>;
type Point = TripRoute['routeSketch'][number];

/** Proportional to the area that the outline loses without the point; ends are never dropped. */
function getSignificance(point: Point, index: number, points: Point[]): number {
  const [before, after] = [points[index - 1], points[index + 1]];
  if (!before || !after) return Infinity;
  return Math.abs(
    (before.lon - point.lon) * (after.lat - point.lat) -
      (after.lon - point.lon) * (before.lat - point.lat),
  );
}

/** Appends a segment at a cost that does not depend on the length of the trip. */
function extendRoute(
  route: TripRoute,
  previousSamples: readonly GpsSample[],
  samples: readonly GpsSample[],
): TripRoute {
  const joinedSamples = [...previousSamples.slice(-1), ...samples].map(convertGpsSample);
  const addedPoints = samples
    .filter((_, index) => index % SAMPLES_PER_SKETCH_POINT === 0)
    .map(({ lat, lon }) => ({ lat, lon }));
  const routeSketch = [...route.routeSketch, ...addedPoints];
  while (routeSketch.length > MAX_SKETCH_POINT_COUNT) {
    const significances = routeSketch.map(getSignificance);
    routeSketch.splice(significances.indexOf(Math.min(...significances)), 1);
  }
  return { distanceM: route.distanceM + getRouteDistanceM(joinedSamples), routeSketch };
}

export function extendTripRoute(
  database: Database,
  trip: Trip,
  previousSamples: readonly GpsSample[],
  samples: readonly GpsSample[],
): void {
  const route = extendRoute(trip, previousSamples, samples);
  database.update(trips).set(route).where(eq(trips.id, trip.id)).run();
}

/** Computes a trip's distance and sketch again from the samples that it has now. */
export function rebuildTripRoute(database: Database, tripId: string): void {
  const tracks = database
    .select({ samples: gpsTracks.samples })
    .from(segments)
    .leftJoin(gpsTracks, eq(gpsTracks.segmentId, segments.id))
    .where(eq(segments.tripId, tripId))
    .orderBy(segments.index)
    .all()
    .map(({ samples }) => samples ?? []);
  const route = tracks.reduce<TripRoute>(
    (partialRoute, samples, index) => extendRoute(partialRoute, tracks[index - 1] ?? [], samples),
    { distanceM: 0, routeSketch: [] },
  );
  database.update(trips).set(route).where(eq(trips.id, tripId)).run();
}
