import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createEvidence, rebuildChain, signChain } from '../../testdata/createEvidence';
import { getVector, hashContent, vectors } from '../../testdata/vectors';
import { EvidenceError } from './errors';
import { parseManifest } from './parse';
import { formatEvidenceTime } from './time';
import { verifyBundle } from './verifyBundle';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 200 };

async function verify({ manifest, files }) {
  const { result } = await verifyBundle({
    manifest: parseManifest(JSON.stringify(manifest)),
    files: Object.entries(files).map(([path, content]) => ({ path, sizeBytes: content.length })),
    keys: vectors.keys,
    hashText: hashContent,
    hashVideo: ({ path }) => hashContent(files[path]),
  });
  return result;
}

function shiftTime(time, offsetMs) {
  return formatEvidenceTime(Date.parse(time) + offsetMs);
}

it.each(vectors.cases)('gives the expected result for the vector "$name"', async (vector) => {
  expect(await verify(vector)).toMatchObject(vector.expected);
});

describe('supplied files', () => {
  const videos = { 'clip-0001.mp4': 'a', 'clip-0002.mp4': 'b' };

  it.each([
    ['renamed videos', { 'IMG_2.MOV': 'b', 'clip-0001 (1).mp4': 'a' }],
    ['uppercase names', { 'CLIP-0001.MP4': 'a', 'clip-0002.MOV': 'b' }],
    ['the companion files', { ...videos, SHA256SUMS: '', 'route.gpx': '', 'README.txt': '' }],
    [
      'system files',
      {
        ...videos,
        '._clip-0001.mp4': '',
        '__MACOSX/a.mp4': '',
        'a/Thumbs.db': '',
        'desktop.ini': '',
      },
    ],
  ])('pass with %s', async (_, files) => {
    const { manifest } = await createEvidence(['a', 'b']);

    expect((await verify({ manifest, files })).verdict).toBe('pass');
  });

  it.each([
    ['a .mov beside the .mp4', { 'clip-0001.mov': 'forged' }],
    ['a name in another letter case', { 'CLIP-0001.mp4': 'forged' }],
    ['a video in a subdirectory', { 'more/clip-0001.mp4': 'a' }],
    ['a document', { 'statement.pdf': '' }],
  ])('warn about %s', async (_, extraFiles) => {
    const { manifest } = await createEvidence(['a', 'b']);

    const result = await verify({ manifest, files: { ...videos, ...extraFiles } });

    expect(result).toMatchObject({ status: 'intact', warnings: ['uncovered_file'] });
  });

  it('fail when the named video differs, even beside a renamed original', async () => {
    const { manifest } = await createEvidence(['a']);

    const result = await verify({
      manifest,
      files: { 'clip-0001.mp4': 'forged', 'copy.mp4': 'a' },
    });

    expect(result.segments[0].reason).toBe('file_mismatch');
  });

  it('never give an interrupted segment a file', async () => {
    const { manifest, files } = getVector('last segment interrupted');

    const result = await verify({ manifest, files: { ...files, 'clip-0003.mp4': '' } });

    expect(result).toMatchObject({ status: 'missing', warnings: ['uncovered_file'] });
  });
});

it('warns about an impact more than 5 s outside the range', async () => {
  const evidence = await createEvidence(['a']);
  evidence.manifest.impactEvents = [{ t: '2027-01-09T08:41:35.001Z', peakG: 3, segmentIds: [] }];

  expect((await verify(evidence)).warnings).toEqual(['time_inconsistent']);
});

describe('never passes', () => {
  const REPORTED_FIELDS = ['state', 'sizeBytes', 'camera', 'hasAudio', 'protectReason'];

  /** The object and key of every value that a hash or receipt covers. */
  function listCoveredFields(parent) {
    return Object.entries(parent)
      .filter(([key]) => !REPORTED_FIELDS.includes(key))
      .flatMap(([key, value]) =>
        value && typeof value === 'object' ? listCoveredFields(value) : [[parent, key]],
      );
  }

  /** Another value, mostly of the same form, so that the manifest stays readable. */
  function changeValue(value, amount) {
    if (typeof value !== 'string') return value + amount;
    if (value.endsWith('Z')) return shiftTime(value, amount);
    const index = amount % value.length;
    return value.slice(0, index) + (value[index] === '0' ? '1' : '0') + value.slice(index + 1);
  }

  async function expectNoPass(evidence) {
    const outcome = await verify(evidence).then(
      ({ verdict }) => verdict,
      (error) => error,
    );
    expect(outcome).toBeOneOf(['fail', 'warn', expect.any(EvidenceError)]);
  }

  it('a manifest with any covered field changed', async () => {
    const property = fc.asyncProperty(
      fc.noBias(fc.nat()),
      fc.integer({ min: 1, max: 1e6 }),
      (choice, amount) => {
        const evidence = getVector('unchanged');
        const fields = [
          [evidence.manifest, 'chainId'],
          ...listCoveredFields(evidence.manifest.segments),
        ];
        const [parent, key] = fields[choice % fields.length];
        parent[key] = changeValue(parent[key], amount);
        return expectNoPass(evidence);
      },
    );
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 400 });
  });

  it('a video with any bit changed', async () => {
    const names = fc.constantFrom('clip-0001.mp4', 'clip-0002.mp4', 'clip-0003.mp4');
    const property = fc.asyncProperty(names, fc.nat(14), fc.nat(7), (name, offset, bit) => {
      const evidence = getVector('unchanged');
      evidence.files[name] = Buffer.from(evidence.files[name]);
      evidence.files[name][offset] ^= 1 << bit;
      return expectNoPass(evidence);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('segments that were reordered, repeated or removed', async () => {
    const property = fc.asyncProperty(fc.array(fc.nat(2), { maxLength: 4 }), (order) => {
      fc.pre(order.join() !== '0,1,2');
      const evidence = getVector('unchanged');
      evidence.manifest.segments = order.map((index) => evidence.manifest.segments[index]);
      return expectNoPass(evidence);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('a chain rebuilt to show a time more than 10 minutes earlier', async () => {
    const offsets = fc.integer({ min: 600_001, max: 1e10 });
    const receiptTreatments = fc.constantFrom('kept', 'removed', 'renewed');
    const property = fc.asyncProperty(offsets, receiptTreatments, async (offsetMs, receipts) => {
      const evidence = getVector('unchanged');
      for (const segment of evidence.manifest.segments) {
        segment.startedAt = shiftTime(segment.startedAt, -offsetMs);
        for (const sample of segment.gpsSamples) sample.t = shiftTime(sample.t, -offsetMs);
        if (receipts === 'removed') segment.receipt = null;
      }
      await rebuildChain(evidence.manifest);
      if (receipts === 'renewed') signChain(evidence.manifest, offsetMs);
      return expectNoPass(evidence);
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 60 });
  });
});
