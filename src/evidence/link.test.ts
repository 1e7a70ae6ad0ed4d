import { describe, expect, it } from 'vitest';

import { getVector, hashContent, vectors } from '../../testdata/vectors';
import { computeGpsDigest, computeLinkHash, EMPTY_FILE_HASH, EMPTY_GPS_DIGEST } from './link';
import { formatReceiptMessage } from './receipt';

const { chainId, segments } = getVector('unchanged').manifest;
const returnInput = async (text) => text;

describe.each([0, 1, 2])('the hash inputs of segment %i', (index) => {
  const segment = segments[index];
  const expected = vectors.hashInputs[index];

  it('match the vector for the GPS digest', async () => {
    expect(await computeGpsDigest(segment.gpsSamples, returnInput)).toBe(expected.gpsDigest);
  });

  it('match the vector for the link hash', async () => {
    expect(await computeLinkHash(segment, returnInput)).toBe(expected.linkHash);
  });

  it('match the vector for the receipt', () => {
    expect(formatReceiptMessage(chainId, segment, segment.receipt.receivedAt)).toBe(
      expected.receipt,
    );
  });
});

it('hashes only the five fields of a sample, and -0 as 0', async () => {
  const sample = { t: '2027-01-09T08:41:00.000Z', lat: -0, lon: 1, speedMps: null, accuracyM: 4 };

  expect(await computeGpsDigest([{ ...sample, segmentId: 'a' }], returnInput)).toBe(
    '[{"accuracyM":4,"lat":0,"lon":1,"speedMps":null,"t":"2027-01-09T08:41:00.000Z"}]',
  );
});

it('has the hashes of an empty file and an empty sample list as constants', async () => {
  expect([EMPTY_FILE_HASH, EMPTY_GPS_DIGEST]).toEqual([
    await hashContent(''),
    await hashContent('[]'),
  ]);
});
