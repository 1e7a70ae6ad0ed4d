import { expect, it } from 'vitest';

import { getVector } from '../../testdata/vectors';
import { buildChecksums, buildRouteGpx } from './companionFiles';

it('writes one sha256sum line for each file', () => {
  const files = [
    { fileName: 'clip-0001.mp4', sha256: 'aa' },
    { fileName: 'clip-0002.mov', sha256: 'bb' },
  ];

  expect(buildChecksums(files)).toBe('aa  clip-0001.mp4\nbb  clip-0002.mov\n');
});

it('writes GPX coordinates without an exponent', () => {
  expect(buildRouteGpx(getVector('unchanged').manifest.segments)).toContain(
    '<trkpt lat="51.4779000" lon="-0.0000001"><time>2027-01-09T08:41:30.000Z</time></trkpt>',
  );
});

it('breaks the GPX track at a segment without samples', () => {
  const [first, second] = getVector('unchanged').manifest.segments;

  const gpx = buildRouteGpx([first, second, { gpsSamples: null }, second]);

  expect(gpx.match(/<trk(seg|pt)/g).join('')).toBe('<trkseg<trkpt<trkpt<trkpt<trkseg<trkpt');
});
