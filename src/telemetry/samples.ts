import type { GpsSample } from '../evidence';

export interface Position {
  lat: number;
  lon: number;
}

/** Every function of this module expects samples in ascending `timeMs`. */
export interface TelemetrySample extends Position {
  timeMs: number;
  speedMps: number | null;
  accuracyM: number | null;
}

const MAX_SAMPLE_DISTANCE_MS = 2000;
const MAX_SAMPLE_INTERVAL_MS = 5000;

export function convertGpsSample({ t, ...fix }: GpsSample): TelemetrySample {
  return { timeMs: Date.parse(t), ...fix };
}

/** True when the fix was lost between two consecutive samples. */
export function isFixLost(previous: TelemetrySample, sample: TelemetrySample): boolean {
  return sample.timeMs - previous.timeMs > MAX_SAMPLE_INTERVAL_MS;
}

/** The index of the first sample at or after `timeMs`, or `samples.length`. */
export function findSampleIndex(samples: readonly TelemetrySample[], timeMs: number): number {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((samples[middle]?.timeMs ?? Infinity) < timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The sample nearest `timeMs`, or null ("no GPS") when none is within 2 s. */
export function findNearestSample<Sample extends TelemetrySample>(
  samples: readonly Sample[],
  timeMs: number,
): Sample | null {
  const index = findSampleIndex(samples, timeMs);
  const getOffsetMs = (sample?: Sample) => (sample ? Math.abs(sample.timeMs - timeMs) : Infinity);
  const [before, after] = [samples[index - 1], samples[index]];
  const nearest = getOffsetMs(before) <= getOffsetMs(after) ? before : after;
  return nearest && getOffsetMs(nearest) <= MAX_SAMPLE_DISTANCE_MS ? nearest : null;
}
