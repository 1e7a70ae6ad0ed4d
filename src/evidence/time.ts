const TIME_PATTERN = /^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;

/** Formats epoch milliseconds as the format's only time notation, `2027-01-09T08:41:00.120Z`. */
export function formatEvidenceTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** True only for text that parses and prints back unchanged, which rules out `08:40:60.000Z`. */
export function isEvidenceTime(text: string): boolean {
  const timeMs = Date.parse(text);
  return TIME_PATTERN.test(text) && !Number.isNaN(timeMs) && formatEvidenceTime(timeMs) === text;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

interface TimedSegment {
  startedAt: string;
  durationMs: number;
}

export function getSegmentRange(segment: TimedSegment): TimeRange {
  const startMs = Date.parse(segment.startedAt);
  return { startMs, endMs: startMs + segment.durationMs };
}

/** From the earliest start to the latest end of `segments`, which must not be empty. */
export function getCoveredRange(segments: readonly TimedSegment[]): TimeRange {
  return segments.map(getSegmentRange).reduce((covered, range) => ({
    startMs: Math.min(covered.startMs, range.startMs),
    endMs: Math.max(covered.endMs, range.endMs),
  }));
}
