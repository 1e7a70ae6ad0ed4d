import { METERS_PER_DEGREE, Track, type TrackPoint } from './Track';

const UNTIMED_SPEED_MPS = 14;
const ACCURACY_M = 5;
/** A shorter step is GPS noise, whose direction says nothing about the car's heading. */
const MIN_HEADING_STEP_M = 2;

/** Reads the track or route points of a GPX file. Points without a time are driven at 50 km/h. */
export function parseGpx(text: string): Track {
  const document = new DOMParser().parseFromString(text, 'application/xml');
  const elements = [...document.querySelectorAll('trkpt, rtept')];
  if (elements.length < 2) {
    throw new Error(`GPX file: expected at least 2 track points, found ${elements.length}`);
  }

  const points: TrackPoint[] = [];
  let previousTimeMs = NaN;
  for (const [index, element] of elements.entries()) {
    const lat = parseFloat(element.getAttribute('lat') ?? '');
    const lon = parseFloat(element.getAttribute('lon') ?? '');
    if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
      throw new Error(`GPX point ${index}: invalid coordinate lat=${lat}, lon=${lon}`);
    }
    const timeMs = Date.parse(element.querySelector('time')?.textContent?.trim() ?? '');
    const previous = points.at(-1);
    points.push(
      previous
        ? getNextPoint(previous, lat, lon, timeMs - previousTimeMs)
        : { lat, lon, timeMs: 0, distanceM: 0, speedMps: 0, headingRad: 0, accuracyM: ACCURACY_M },
    );
    previousTimeMs = timeMs;
  }
  return new Track(points);
}

function getNextPoint(
  previous: TrackPoint,
  lat: number,
  lon: number,
  recordedStepMs: number,
): TrackPoint {
  const northM = (lat - previous.lat) * METERS_PER_DEGREE;
  const eastM = (lon - previous.lon) * METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
  const stepM = Math.hypot(northM, eastM);
  const stepMs =
    recordedStepMs > 0 ? recordedStepMs : Math.max(1, (stepM / UNTIMED_SPEED_MPS) * 1000);
  const turnRad = stepM < MIN_HEADING_STEP_M ? 0 : Math.atan2(eastM, northM) - previous.headingRad;
  return {
    lat,
    lon,
    timeMs: previous.timeMs + stepMs,
    distanceM: previous.distanceM + stepM,
    speedMps: (stepM / stepMs) * 1000,
    headingRad: previous.headingRad + Math.atan2(Math.sin(turnRad), Math.cos(turnRad)),
    accuracyM: ACCURACY_M,
  };
}
