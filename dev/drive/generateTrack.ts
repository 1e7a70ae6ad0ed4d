import { getNoise } from './noise';
import { METERS_PER_DEGREE, Track, type TrackPoint } from './Track';

const DURATION_SECONDS = 4 * 3600;
const START = { lat: 37.51742, lon: 126.98861 };
const ACCELERATION_MPS2 = 1.8;
const DECELERATION_MPS2 = 3;

interface Leg {
  seconds: number;
  speedMps: number;
  turnDegrees?: number;
  isGpsWeak?: boolean;
}

/** Its first 75 s hold two turns, a stretch of weak GPS and the approach to a stop. */
const LEGS: readonly Leg[] = [
  { seconds: 14, speedMps: 17, turnDegrees: 10 },
  { seconds: 3, speedMps: 10 },
  { seconds: 9, speedMps: 9, turnDegrees: 85 },
  { seconds: 13, speedMps: 19, turnDegrees: -14 },
  { seconds: 9, speedMps: 17, isGpsWeak: true },
  { seconds: 10, speedMps: 11, turnDegrees: -80 },
  { seconds: 13, speedMps: 15 },
  { seconds: 10, speedMps: 0 },
  { seconds: 22, speedMps: 21, turnDegrees: 24 },
];

/** A city drive with turns, stops and weak GPS. The same `seed` gives the same drive. */
export function generateTrack(seed: number): Track {
  const points: TrackPoint[] = [];
  let point: TrackPoint = {
    ...START,
    timeMs: 0,
    distanceM: 0,
    speedMps: 14,
    headingRad: 0.5 + seed * 2.1,
    accuracyM: 4,
  };
  for (let lap = 0; points.length < DURATION_SECONDS; lap++) {
    const turnSign = (seed + lap) % 2 === 0 ? 1 : -1;
    for (const leg of LEGS) {
      const turnRad = ((leg.turnDegrees ?? 0) * turnSign * Math.PI) / 180;
      for (let second = 0; second < leg.seconds; second++) {
        points.push(point);
        point = getNextPoint(point, leg, turnRad / leg.seconds, seed);
      }
    }
  }
  return new Track(points);
}

function getNextPoint(point: TrackPoint, leg: Leg, turnRad: number, seed: number): TrackPoint {
  const noise = getNoise(point.timeMs / 1000, seed);
  const speedChange = leg.speedMps * (0.98 + noise * 0.04) - point.speedMps;
  const speedMps =
    point.speedMps + Math.max(-DECELERATION_MPS2, Math.min(ACCELERATION_MPS2, speedChange));
  const stepM = (point.speedMps + speedMps) / 2;
  const headingRad = point.headingRad + turnRad;
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((point.lat * Math.PI) / 180);
  return {
    timeMs: point.timeMs + 1000,
    distanceM: point.distanceM + stepM,
    lat: point.lat + (stepM * Math.cos(headingRad)) / METERS_PER_DEGREE,
    lon: point.lon + (stepM * Math.sin(headingRad)) / metersPerLonDegree,
    speedMps,
    headingRad,
    accuracyM: leg.isGpsWeak ? 65 + noise * 30 : 3.5 + noise * 2,
  };
}
