import { impactEvents } from '../../database/schema';
import { formatEvidenceTime } from '../../evidence';
import type { Platform } from '../platform';
import { protectLiveSegments } from '../segments/protection';
import type { SegmentRange } from '../segments/types';

const MERGE_WINDOW_MS = 3000;
/** Unbroken shaking starts a new event after this many segments, within the server's limit. */
const MAX_EVENT_SEGMENT_COUNT = 50;

/** An acceleration above the threshold, with the previous, current and next segment. */
interface ImpactSample {
  timeMs: number;
  peakG: number;
  range: SegmentRange;
}

interface Impact extends SegmentRange {
  id: string;
  t: string;
  peakG: number;
}

/** Merges samples into impact events, and stores each with its protection in one transaction. */
export class ImpactTracker {
  private impact: Impact | null = null;
  private lastSample: ImpactSample | null = null;

  constructor(
    private readonly platform: Platform,
    private readonly userId: string,
  ) {}

  /** Returns whether anything was stored. */
  addSample(sample: ImpactSample): boolean {
    const { timeMs, peakG, range } = sample;
    const current = this.continuesImpact(sample) ? this.impact : null;
    this.lastSample = sample;
    if (current && peakG <= current.peakG && range.lastIndex <= current.lastIndex) return false;

    const peak = { t: formatEvidenceTime(timeMs), peakG };
    const impact = current
      ? { ...current, lastIndex: Math.max(current.lastIndex, range.lastIndex) }
      : { ...range, ...peak, id: this.platform.crypto.createId() };
    this.storeImpact(peakG > impact.peakG ? { ...impact, ...peak } : impact);
    return true;
  }

  /** The start of a segment is reported after its first frame, and so can trail a sample in it. */
  reassignLastSample(segmentStartMs: number, range: SegmentRange): void {
    const sample = this.lastSample;
    if (sample?.range.tripId !== range.tripId || sample.timeMs < segmentStartMs) return;
    this.addSample({ ...sample, range });
  }

  private continuesImpact({ timeMs, range }: ImpactSample): boolean {
    if (!this.impact || !this.lastSample || this.impact.tripId !== range.tripId) return false;
    const isTooLong = range.lastIndex - this.impact.firstIndex >= MAX_EVENT_SEGMENT_COUNT;
    return !isTooLong && timeMs - this.lastSample.timeMs < MERGE_WINDOW_MS;
  }

  private storeImpact(impact: Impact): void {
    const { database } = this.platform;
    const { t, peakG, lastIndex } = impact;
    database.transaction(() => {
      database
        .insert(impactEvents)
        .values({ ...impact, userId: this.userId, isAwaitingReview: true })
        .onConflictDoUpdate({ target: impactEvents.id, set: { t, peakG, lastIndex } })
        .run();
      protectLiveSegments(database, impact, 'impact');
    });
    this.impact = impact;
  }
}
