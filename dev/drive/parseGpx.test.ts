// @vitest-environment jsdom
import { expect, test } from 'vitest';

import { parseGpx } from './parseGpx';

const createGpx = (points) =>
  `<gpx xmlns="http://www.topografix.com/GPX/1/1"><trk><trkseg>${points}</trkseg></trk></gpx>`;

test('interpolates the position between timed points', () => {
  const track = parseGpx(
    createGpx(`<trkpt lat="45" lon="13"><time>2026-01-01T00:00:00Z</time></trkpt>
      <trkpt lat="45.002" lon="13"><time>2026-01-01T00:00:10Z</time></trkpt>`),
  );

  expect(track.getPointAtTime(5000).lat).toBeCloseTo(45.001, 6);
});

test('drives points without a time at 14 m/s', () => {
  const track = parseGpx(createGpx('<trkpt lat="45" lon="13"/><trkpt lat="45.01" lon="13"/>'));

  expect(track.getPointAtTime(10_000).distanceM).toBeCloseTo(140);
});

test('refuses a file without points', () => {
  expect(() => parseGpx('not XML')).toThrow('expected at least 2 track points, found 0');
});

test('names the point with an invalid coordinate', () => {
  const text = createGpx('<trkpt lat="45" lon="13"/><trkpt lat="95" lon="13"/>');

  expect(() => parseGpx(text)).toThrow('GPX point 1: invalid coordinate lat=95, lon=13');
});
