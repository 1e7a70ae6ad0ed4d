import { getSegmentRange } from '../evidence';
import type { Segment } from '../services/segments/types';
import { hasVideo } from './segmentStatus';

export interface PlaybackTarget {
  segment: Segment;
  positionMs: number;
}

/** The segment that covers `timeMs`. A time in a gap gives the start of the segment after it. */
export function findPlaybackTarget(
  segments: readonly Segment[],
  timeMs: number,
): PlaybackTarget | null {
  const segment =
    segments.find((candidate) => timeMs < getSegmentRange(candidate).endMs) ?? segments.at(-1);
  if (!segment) return null;
  const offsetMs = timeMs - getSegmentRange(segment).startMs;
  return { segment, positionMs: Math.min(Math.max(offsetMs, 0), segment.durationMs) };
}

/** Playback skips segments that have a video neither on the phone nor in the backup. */
export function findNextVideoSegment(segments: readonly Segment[], index: number): Segment | null {
  return segments.find((segment) => segment.index > index && hasVideo(segment)) ?? null;
}
