import { describe, expect, it } from 'vitest';

import { buildLineShape, getRouteBounds, getTapToleranceM } from './geometry';

const createLine = (isDashed, ...pairs) => ({
  isDashed,
  coordinates: pairs.map(([lat, lon]) => ({ lat, lon })),
});
const LINES = [createLine(false, [1, 10], [2, 20]), createLine(true, [2, 20], [-3, 15])];

describe('map geometry', () => {
  it('selects the dashed lines, with longitude first', () => {
    expect(JSON.stringify(buildLineShape(LINES, true).coordinates)).toBe('[[[20,2],[15,-3]]]');
  });

  it('leaves out a line of one point, which is not valid GeoJSON', () => {
    expect(buildLineShape([createLine(false, [1, 10])], false).coordinates).toEqual([]);
  });

  it('bounds all lines', () => {
    expect(getRouteBounds(LINES)).toEqual({ ne: [20, 2], sw: [10, -3] });
  });

  it('has no bounds without a route', () => {
    expect(getRouteBounds([])).toBeUndefined();
  });

  it('gives a fingertip 26 m at zoom 15 and 60 degrees north', () => {
    expect(getTapToleranceM(60, 15)).toBeCloseTo(26.28, 2);
  });
});
