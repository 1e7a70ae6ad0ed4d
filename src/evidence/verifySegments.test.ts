import { describe, expect, it } from 'vitest';

import { createEvidence, rebuildChain, signChain } from '../../testdata/createEvidence';
import { getVector, hashContent, vectors } from '../../testdata/vectors';
import { mergeResults } from './result';
import { formatEvidenceTime } from './time';
import { verifySegments } from './verifySegments';

const OTHER_TRIP_ID = '00000000-0000-4000-8000-0000000000ff';

function verify({ chainId, segments }, options = {}) {
  const hashFile = async (segment) => segment.sha256;
  return verifySegments({
    chainId,
    segments,
    keys: vectors.keys,
    hashText: hashContent,
    hashFile,
    ...options,
  });
}

/** Three segments, changed before they are linked and signed. */
async function createChain(change = () => {}, delayMs = 1000) {
  const { manifest } = await createEvidence(['a', 'b', 'c']);
  change(manifest.segments);
  await rebuildChain(manifest);
  signChain(manifest, delayMs);
  return manifest;
}

function shiftSegment(segment, offsetMs) {
  segment.startedAt = formatEvidenceTime(Date.parse(segment.startedAt) + offsetMs);
  segment.gpsSamples = [];
}

describe('a modified segment', () => {
  it.each([
    ['link_hash_mismatch', false, (segment) => (segment.durationMs = 1)],
    ['sequence_mismatch', false, (segment) => (segment.sequence = 7)],
    ['gps_mismatch', true, (segment) => segment.gpsSamples.reverse()],
    ['receipt_invalid', true, (segment) => (segment.receipt.receivedAt = segment.startedAt)],
    ['receipt_invalid', true, (segment) => (segment.receipt.signature = 'not hex')],
  ])('has the reason %s, with isChainIntact %s', async (reason, isChainIntact, change) => {
    const manifest = await createChain();
    change(manifest.segments[2]);

    const result = await verify(manifest);

    expect(result).toMatchObject({ verdict: 'fail', firstBadIndex: 2, isChainIntact });
    expect(result.segments[2].reason).toBe(reason);
  });

  it('is found when a new trip does not start at index 0', async () => {
    const manifest = await createChain((segments) => (segments[2].tripId = OTHER_TRIP_ID));

    expect((await verify(manifest)).segments[2].reason).toBe('index_mismatch');
  });

  it('is found when sequence 0 does not follow 64 zeros', async () => {
    const { chainId, segments } = await createChain();

    const result = await verify({ chainId, segments: [{ ...segments[1], sequence: 0 }] });

    expect(result.segments[0].reason).toBe('prev_link_mismatch');
  });

  it('is found when it does not follow previousLink', async () => {
    const { chainId, segments } = await createChain();

    const result = await verify(
      { chainId, segments: [segments[2]] },
      { previousLink: segments[0] },
    );

    expect(result.segments[0].reason).toBe('prev_link_mismatch');
  });
});

describe('a receipt', () => {
  it.each([
    [-120_001, 'clock_mismatch'],
    [-120_000, 'valid'],
    [600_000, 'valid'],
    [600_001, 'delayed'],
  ])('with a delay of %i ms is %s', async (delayMs, receiptStatus) => {
    const manifest = await createChain(undefined, delayMs);

    expect(await verify(manifest)).toMatchObject({ receiptStatus, maxDelayMs: delayMs });
  });

  it('is unverified without a trusted key', async () => {
    const result = await verify(await createChain(), { keys: [] });

    expect(result).toMatchObject({
      verdict: 'warn',
      receiptStatus: 'unverified',
      maxDelayMs: null,
    });
  });

  it('is invalid under another chain id', async () => {
    const result = await verify({ ...(await createChain()), chainId: OTHER_TRIP_ID });

    expect(result).toMatchObject({ verdict: 'fail', receiptStatus: 'invalid' });
  });
});

describe('times', () => {
  it.each([
    [100, []],
    [101, [{ beforeIndex: 2, durationMs: 101, startMs: Date.parse('2027-01-09T08:42:00.000Z') }]],
  ])('with %i ms between two segments give the gaps %j', async (pauseMs, gaps) => {
    const manifest = await createChain((segments) => shiftSegment(segments[2], pauseMs));

    expect(await verify(manifest)).toMatchObject({ verdict: 'pass', gaps });
  });

  it.each([
    [-1001, ['time_inconsistent']],
    [-1000, []],
    [600_000, []],
    [600_001, ['time_inconsistent']],
  ])('with %i ms between two segments give the warnings %j', async (pauseMs, warnings) => {
    const manifest = await createChain((segments) => shiftSegment(segments[2], pauseMs));

    expect((await verify(manifest)).warnings).toEqual(warnings);
  });

  it('are inconsistent when a sample lies over 5 s outside its segment', async () => {
    const manifest = await createChain(
      ([first]) => (first.gpsSamples[0].t = '2027-01-09T08:40:54.999Z'),
    );

    expect((await verify(manifest)).warnings).toEqual(['time_inconsistent']);
  });

  it('are not compared between trips', async () => {
    const manifest = await createChain(([, , last]) => {
      shiftSegment(last, 86_400_000);
      Object.assign(last, { tripId: OTHER_TRIP_ID, index: 0 });
    });

    expect(await verify(manifest)).toMatchObject({ verdict: 'pass', gaps: [] });
  });
});

it('gives the same result in batches as in one call', async () => {
  const { chainId, segments } = getVector('clip appended 3 days later').manifest;

  const batches = [
    await verify({ chainId, segments: segments.slice(0, 2) }),
    await verify({ chainId, segments: segments.slice(2) }, { previousLink: segments[1] }),
  ];

  expect(mergeResults(batches)).toEqual(await verify({ chainId, segments }));
});

it('yields before each receipt and reports progress after each segment', async () => {
  const events = [];

  await verify(await createChain(), {
    yieldControl: async () => events.push('yield'),
    onProgress: ({ completed, total }) => events.push(`${completed}/${total}`),
  });

  expect(events).toEqual(['yield', '1/3', 'yield', '2/3', 'yield', '3/3']);
});

it('stops at the next segment when it is aborted', async () => {
  const controller = new AbortController();
  const hashedIndexes = [];
  const hashFile = async (segment) => {
    hashedIndexes.push(segment.index);
    controller.abort();
    return segment.sha256;
  };

  const result = verify(await createChain(), { signal: controller.signal, hashFile });

  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  expect(hashedIndexes).toEqual([0]);
});
