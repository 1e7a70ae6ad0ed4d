import { expect, it } from 'vitest';

import { getVector } from '../../testdata/vectors';
import { parseManifest, parseReceiptKeys } from './parse';

function parseChanged(change) {
  const { manifest } = getVector('unchanged');
  change(manifest);
  return parseManifest(JSON.stringify(manifest));
}

it('drops unknown fields at every level', () => {
  const parsed = parseChanged((manifest) => {
    manifest.keys = [];
    manifest.segments[0].note = 'a';
    manifest.segments[0].gpsSamples[0].altitude = 3;
  });

  expect(parsed).toEqual(getVector('unchanged').manifest);
});

it.each([
  [
    'an unknown format',
    (manifest) => (manifest.format = 'roadseal.manifest.v2'),
    'unsupported_format',
  ],
  ['no segments', (manifest) => (manifest.segments = []), 'no_segments'],
  ['5,001 segments', (manifest) => (manifest.segments = Array(5001).fill(0)), 'too_many_segments'],
  ['two trips', (manifest) => (manifest.segments[1].tripId = manifest.chainId), 'multiple_trips'],
  ['an absent receipt field', (manifest) => delete manifest.segments[0].receipt, 'invalid_field'],
  ['an offset above 840', (manifest) => (manifest.utcOffsetMinutes = 841), 'invalid_field'],
  ['an index as text', (manifest) => (manifest.segments[0].index = '0'), 'invalid_field'],
  [
    'an uppercase hash',
    (manifest) => (manifest.segments[0].sha256 = 'A'.repeat(64)),
    'invalid_field',
  ],
  ['a negative duration', (manifest) => (manifest.segments[0].durationMs = -1), 'invalid_field'],
])('refuses a manifest with %s', (_, change, code) => {
  expect(() => parseChanged(change)).toThrow(expect.objectContaining({ code }));
});

it.each([
  '2027-01-09T08:40:60.000Z',
  '2027-02-30T08:41:00.000Z',
  '2027-01-09T24:00:00.000Z',
  '2027-01-09T08:41:00.12Z',
  '2027-01-09T17:41:00.000+09:00',
])('refuses the time %s and names its field', (time) => {
  expect(() => parseChanged((manifest) => (manifest.segments[1].gpsSamples[0].t = time))).toThrow(
    'manifest.segments[1].gpsSamples[0].t: expected a UTC time such as 2027-01-09T08:41:00.120Z',
  );
});

it('reports only the first bad element of a list', () => {
  expect(() => parseChanged((manifest) => (manifest.impactEvents = Array(1e6).fill(0)))).toThrow(
    /^manifest\.impactEvents\[0\]: [^;]+$/,
  );
});

it('refuses receipt keys that are not hex', () => {
  expect(() =>
    parseReceiptKeys('{"keys": [{"keyId": "fe812c12f3ab4ce6", "publicKey": "x"}]}'),
  ).toThrow('receiptKeys.keys[0].publicKey: expected 64 lowercase hex characters');
});
