import { describe, expect, it } from 'vitest';

import {
  buildRouteLines,
  buildRoutePath,
  buildSpeedGraph,
  createProjection,
  findNearestSample,
  findTimeAtPosition,
  formatOverlayTime,
  formatPosition,
  formatShortHash,
  formatSpeed,
  getRouteDistanceM,
} from '.';

/** One sample a second at the equator, where 0.001 degrees are 111 m. */
function createSamples(patches) {
  const defaults = { lat: 0, lon: 0, speedMps: 10, accuracyM: 5 };
  return patches.map((patch, index) => ({ ...defaults, timeMs: index * 1000, ...patch }));
}

function createRoute(longitudes) {
  return createSamples(longitudes.map((lon) => ({ lon })));
}

describe('findNearestSample', () => {
  const samples = createSamples([{ timeMs: 0 }, { timeMs: 1000 }, { timeMs: 9000 }]);

  it.each([
    [-2000, 0],
    [499, 0],
    [501, 1000],
    [3000, 1000],
    [3001, undefined],
    [11_001, undefined],
  ])('at %i ms gives the sample of %s ms', (timeMs, expectedMs) => {
    expect(findNearestSample(samples, timeMs)?.timeMs).toBe(expectedMs);
  });
});

describe('buildRouteLines', () => {
  it.each([
    ['an accuracy of 50 m', { accuracyM: 50 }, [false]],
    ['an accuracy above 50 m', { accuracyM: 51 }, [false, true]],
    ['an unknown accuracy', { accuracyM: null }, [false, true]],
    ['a lost fix', { timeMs: 60_000 }, [false, true]],
  ])('ends with %s as %j', (_, patch, expected) => {
    const lines = buildRouteLines(createSamples([{}, {}, patch]));

    expect(lines.map((line) => line.isDashed)).toEqual(expected);
  });
});

describe('getRouteDistanceM', () => {
  it('skips an inaccurate sample', () => {
    const samples = createSamples([{ lon: 0 }, { lat: 0.1, accuracyM: 900 }, { lon: 0.001 }]);

    expect(getRouteDistanceM(samples)).toBeCloseTo(111.2, 1);
  });

  it('crosses the antimeridian the short way', () => {
    expect(getRouteDistanceM(createRoute([179.9995, -179.9995]))).toBeCloseTo(111.2, 1);
  });
});

describe('createProjection', () => {
  const viewport = { width: 120, height: 60, padding: 10 };

  it('fits the route inside the padding, without points under a pixel apart', () => {
    const route = createRoute([0, 0.00001, 0.005, 0.01]);

    expect(buildRoutePath(route, createProjection(route, viewport))).toBe('M10 30L60 30L110 30');
  });

  it('puts north up', () => {
    const route = createSamples([{ lat: 0 }, { lat: 0.01 }]);

    expect(buildRoutePath(route, createProjection(route, viewport))).toBe('M60 50L60 10');
  });

  it('centres a parked car', () => {
    const route = createRoute([5]);

    expect(createProjection(route, viewport).projectPosition(route[0])).toEqual({ x: 60, y: 30 });
  });

  it('maps a point back to its position', () => {
    const projection = createProjection(createRoute([0, 0.01]), viewport);

    expect(projection.unprojectPoint({ x: 35, y: 30 }).lon).toBeCloseTo(0.0025, 8);
  });
});

describe('findTimeAtPosition', () => {
  const outAndBack = createRoute([0, 0.001, 0.002, 0.003, 0.002, 0.001, 0]);

  it.each([
    [1000, 500],
    [5000, 5500],
  ])('at %i ms takes the pass of %i ms', (currentTimeMs, expectedMs) => {
    expect(findTimeAtPosition(outAndBack, { lat: 0.0001, lon: 0.0005 }, 30, currentTimeMs)).toBe(
      expectedMs,
    );
  });

  it('prefers the tapped road to a parallel one that is nearer in time', () => {
    const route = createSamples([{}, { lon: 0.004 }, { lon: 0.004, lat: 0.001 }, { lat: 0.001 }]);

    expect(findTimeAtPosition(route, { lat: 0.001, lon: 0.001 }, 150, 0)).toBe(2750);
  });

  it('ignores a tap beyond the tolerance', () => {
    expect(findTimeAtPosition(outAndBack, { lat: 0.001, lon: 0.001 }, 100, 0)).toBeNull();
  });
});

describe('buildSpeedGraph', () => {
  const area = { startMs: 0, endMs: 4000, width: 40, height: 100 };

  it('breaks the line where the speed is unknown', () => {
    const samples = createSamples([0, 20, null, 10, 10].map((speedMps) => ({ speedMps })));

    expect(buildSpeedGraph(samples, area)).toEqual({
      linePath: 'M0 100L10 15M30 57.5L40 57.5',
      areaPath: 'M0 100L10 15V100H0ZM30 57.5L40 57.5V100H30Z',
      maxSpeedMps: 20,
    });
  });

  it('is empty without samples', () => {
    expect(buildSpeedGraph([], area)).toEqual({ linePath: '', areaPath: '', maxSpeedMps: null });
  });
});

describe('overlay text', () => {
  it.each([
    [540, '2027-01-09 11:42:18 +09:00'],
    [-210, '2027-01-08 23:12:18 -03:30'],
    [0, '2027-01-09 02:42:18 +00:00'],
  ])('shows the time at an offset of %i minutes', (offsetMinutes, expected) => {
    expect(formatOverlayTime(Date.parse('2027-01-09T02:42:18.900Z'), offsetMinutes)).toBe(expected);
  });

  it('shows 5 decimals and no negative zero', () => {
    expect(formatPosition({ lat: 51.4779, lon: -1e-7 })).toBe('51.47790, 0.00000');
  });

  it.each([
    [13.4, 'metric', '48'],
    [13.4, 'imperial', '30'],
    [0, 'metric', '0'],
    [null, 'metric', '–'],
  ])('shows %s m/s in %s units as %s', (speedMps, units, expected) => {
    expect(formatSpeed(speedMps, units)).toBe(expected);
  });

  it('shortens a hash', () => {
    expect(formatShortHash(`9f2c41d7${'0'.repeat(52)}e08a`)).toBe('9f2c 41d7 … e08a');
  });
});
