import type { OpenRecording } from '../../database/schema';
import { formatEvidenceTime } from '../../evidence';
import type { ClockAnchor, LocationFix, Platform } from '../platform';
import { protectLiveSegments } from '../segments/protection';
import type { SegmentRange } from '../segments/types';
import { ImpactTracker } from './ImpactTracker';
import { addOpenSegment, startNextTrip, updateOpenSegment } from './journal';
import { addPendingSample } from './pendingSamples';

const MAX_PAUSE_MS = 10 * 60_000;
const SAMPLE_INTERVAL_MS = 1000;

interface CurrentSegment {
  fileIndex: number;
  index: number;
  startMs: number;
  /** Set once its file is closed, on the trip clock and on the wall clock. */
  end?: { timeMs: number; wallClockMs: number };
}

function isValidPosition({ lat, lon }: LocationFix): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Canonical JSON has no NaN or infinity, so one such value would make a segment unsealable. */
function normalizeMeasurement(value: number | null): number | null {
  return value !== null && Number.isFinite(value) && value >= 0 ? value : null;
}

/**
 * Writes the events of one recording to the journal as they arrive. Times come from the monotonic
 * clock and one anchor for each trip, so a change of the wall clock cannot affect a trip.
 */
export class TripWriter {
  private readonly impacts: ImpactTracker;
  private current: CurrentSegment | null = null;
  private nextSampleMs = -Infinity;

  constructor(
    private readonly platform: Platform,
    private recording: OpenRecording,
    private anchor: ClockAnchor,
  ) {
    this.impacts = new ImpactTracker(platform, recording.userId);
  }

  get tripId(): string {
    return this.recording.tripId;
  }

  startSegment(fileIndex: number, elapsedMs: number, isMicrophoneSilenced: boolean): void {
    if (this.isAfterLongPause(elapsedMs)) this.switchTrip(elapsedMs);
    const startMs = this.getTimeMs(elapsedMs);
    const index = this.current ? this.current.index + 1 : 0;
    addOpenSegment(this.platform.database, {
      recordingId: this.recording.id,
      fileIndex,
      tripId: this.tripId,
      index,
      startedAt: formatEvidenceTime(startMs),
      durationMs: null,
      hasAudio: this.recording.isAudioEnabled && !isMicrophoneSilenced,
    });
    this.current = { fileIndex, index, startMs };
    this.impacts.reassignLastSample(startMs, this.getRangeAround(startMs));
  }

  closeSegment(fileIndex: number, durationMs: number, hasAudio: boolean): void {
    const { database, clock } = this.platform;
    const key = { recordingId: this.recording.id, fileIndex };
    updateOpenSegment(database, key, { durationMs: Math.round(durationMs), hasAudio });
    if (this.current?.fileIndex !== fileIndex) return;
    const timeMs = this.current.startMs + durationMs;
    this.current.end = { timeMs, wallClockMs: clock.getWallClockMs() };
  }

  /** The recorder reports this on closing a file too, but a crash would lose that report. */
  markAudioSilenced(): void {
    if (!this.current || this.current.end) return;
    const key = { recordingId: this.recording.id, fileIndex: this.current.fileIndex };
    updateOpenSegment(this.platform.database, key, { hasAudio: false });
  }

  /** Returns the fix as stored, or null when it was dropped. */
  addLocation(elapsedMs: number, rawFix: LocationFix): LocationFix | null {
    const timeMs = this.getTimeMs(elapsedMs);
    if (!isValidPosition(rawFix) || timeMs < this.nextSampleMs) return null;
    // Thins a faster receiver to 1 Hz, and leaves half an interval for the jitter of a 1 Hz one.
    this.nextSampleMs = Math.max(
      this.nextSampleMs + SAMPLE_INTERVAL_MS,
      timeMs + SAMPLE_INTERVAL_MS / 2,
    );
    const fix = {
      lat: rawFix.lat,
      lon: rawFix.lon,
      speedMps: normalizeMeasurement(rawFix.speedMps),
      accuracyM: normalizeMeasurement(rawFix.accuracyM),
    };
    addPendingSample(this.platform.database, this.tripId, {
      ...fix,
      t: formatEvidenceTime(timeMs),
    });
    return fix;
  }

  /** Returns whether the sample began or changed an impact event. */
  addImpact(elapsedMs: number, peakG: number): boolean {
    const timeMs = this.getTimeMs(elapsedMs);
    return this.impacts.addSample({ timeMs, peakG, range: this.getRangeAround(timeMs) });
  }

  /** Protects around the given recorder time, or around the newest segment without one. */
  protectManually(elapsedMs?: number): void {
    const { database } = this.platform;
    const range = this.getRangeAround(
      elapsedMs === undefined ? Infinity : this.getTimeMs(elapsedMs),
    );
    database.transaction(() => protectLiveSegments(database, range, 'manual'));
  }

  private getTimeMs(elapsedMs: number): number {
    return Math.round(this.anchor.wallClockMs + elapsedMs - this.anchor.elapsedMs);
  }

  /** The previous, current and next segment at `timeMs`. */
  private getRangeAround(timeMs: number): SegmentRange {
    const newestIndex = this.current?.index ?? 0;
    const isBeforeNewest = this.current !== null && timeMs < this.current.startMs;
    const index = Math.max(0, isBeforeNewest ? newestIndex - 1 : newestIndex);
    return { tripId: this.tripId, firstIndex: Math.max(0, index - 1), lastIndex: index + 1 };
  }

  /** The wall clock counts too, because a monotonic clock may stand still while a phone sleeps. */
  private isAfterLongPause(elapsedMs: number): boolean {
    const end = this.current?.end;
    if (!end) return false;
    const wallClockPauseMs = this.platform.clock.getWallClockMs() - end.wallClockMs;
    return Math.max(this.getTimeMs(elapsedMs) - end.timeMs, wallClockPauseMs) > MAX_PAUSE_MS;
  }

  private switchTrip(elapsedMs: number): void {
    this.recording = startNextTrip(this.platform, this.recording);
    this.anchor = { wallClockMs: this.platform.clock.getWallClockMs(), elapsedMs };
    this.current = null;
    this.nextSampleMs = -Infinity;
  }
}
