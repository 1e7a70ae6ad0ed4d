import type { Gap } from './result';
import type { GpsSample, Link } from './schema';
import { getSegmentRange, type TimeRange } from './time';

export const MAX_SEGMENT_DURATION_MS = 60_000;

const MAX_UNLISTED_GAP_MS = 100;
const MAX_OVERLAP_MS = 1000;
const MAX_PAUSE_MS = 10 * 60_000;
const RANGE_TOLERANCE_MS = 5000;

/** Time since the previous segment ended: negative for an overlap, 0 at the start of a trip. */
function getPauseMs(link: Link, previous: Link | undefined): number {
  if (previous?.tripId !== link.tripId) return 0;
  return getSegmentRange(link).startMs - getSegmentRange(previous).endMs;
}

export function findGap(link: Link, previous: Link | undefined): Gap | null {
  const durationMs = getPauseMs(link, previous);
  if (durationMs <= MAX_UNLISTED_GAP_MS) return null;
  const startMs = getSegmentRange(link).startMs - durationMs;
  return { tripId: link.tripId, beforeIndex: link.index, startMs, durationMs };
}

export function isOutsideRange(time: string, { startMs, endMs }: TimeRange): boolean {
  const timeMs = Date.parse(time);
  return timeMs < startMs - RANGE_TOLERANCE_MS || timeMs > endMs + RANGE_TOLERANCE_MS;
}

export function hasInconsistentTimes(
  link: Link,
  samples: readonly GpsSample[],
  previous: Link | undefined,
): boolean {
  const pauseMs = getPauseMs(link, previous);
  const range = getSegmentRange(link);
  return (
    pauseMs < -MAX_OVERLAP_MS ||
    pauseMs > MAX_PAUSE_MS ||
    link.durationMs > MAX_SEGMENT_DURATION_MS ||
    samples.some((sample) => isOutsideRange(sample.t, range))
  );
}
