import { expect, it } from 'vitest';

import { findNextVideoSegment, findPlaybackTarget } from './playbackTimeline';

const createSegment = (index, time, overrides = {}) => ({
  index,
  startedAt: `2027-01-09T${time}.000Z`,
  durationMs: 30_000,
  filePath: `${index}.mp4`,
  uploadState: 'none',
  ...overrides,
});
const segments = [createSegment(0, '08:00:00'), createSegment(1, '08:01:00')];
const findTarget = (time) => findPlaybackTarget(segments, Date.parse(`2027-01-09T${time}.000Z`));

it('finds the segment and position of a time', () => {
  expect(findTarget('08:01:12')).toMatchObject({ segment: { index: 1 }, positionMs: 12_000 });
});

it('moves a time in a gap to the start of the next segment', () => {
  expect(findTarget('08:00:45')).toMatchObject({ segment: { index: 1 }, positionMs: 0 });
});

it('moves a time after the trip to its end', () => {
  expect(findTarget('08:05:00')).toMatchObject({ segment: { index: 1 }, positionMs: 30_000 });
});

it('skips a tombstone but not a segment that is only in the backup', () => {
  const trip = [
    createSegment(0, '08:00:00'),
    createSegment(1, '08:00:30', { filePath: null }),
    createSegment(2, '08:01:00', { filePath: null, uploadState: 'uploaded' }),
  ];

  expect(findNextVideoSegment(trip, 0).index).toBe(2);
});
