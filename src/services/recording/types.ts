import type { Observable } from '@legendapp/state';

import type { ImpactDecision, ImpactEvent, Trip } from '../../database/schema';
import type { ProtectReason, Unsubscribe } from '../../types/domain';
import type { LocationFix, RecorderStatus } from '../platform';

export const SEGMENT_DURATION_MS = 30_000;
export const VIDEO_BITRATE = 6_000_000;

export interface RecordingState extends RecorderStatus {
  phase: 'idle' | 'starting' | 'recording' | 'stopping';
  /** Null while idle, like the two times below. */
  tripId: string | null;
  /** On `Clock.getElapsedMs`, for the elapsed time. */
  tripStartElapsedMs: number | null;
  /** On `Clock.getElapsedMs`, for the progress to the next seal. Null during an interruption. */
  segmentStartElapsedMs: number | null;
  /** Segments of the current trip that are sealed. */
  sealedCount: number;
  /** The recorder claims to run but has stopped writing video. */
  isStalled: boolean;
}

export interface GpsState {
  /** `off`: no location permission. `weak`: accuracy unknown or above 50 m. */
  status: 'off' | 'searching' | 'weak' | 'good';
  /** Null when no fix has arrived in the last few seconds. */
  fix: LocationFix | null;
}

/** Cleared after a few seconds. The service plays the haptics. */
export interface ProtectionNotice {
  reason: ProtectReason;
  /** The highest peak while the notice has been showing; null for `manual`. */
  peakG: number | null;
}

/** What the trip in progress has protected beyond its sealed segments. */
export interface LiveProtection {
  tripId: string;
  impacts: ImpactEvent[];
  /** Segments that will be protected when they are sealed: the current one and later ones. */
  unsealedIndexes: number[];
}

/** Why a recording did not start, or ended without the driver asking. */
export type StopReason = 'camera_denied' | 'storage_full' | 'overheated' | 'start_failed' | 'error';

export interface RecoveryReport {
  tripId: string;
  /** The trip's last segment, to open in Playback. */
  lastSegmentId: string | null;
  /** Files that the crash left unsealed and that are now sealed. */
  recoveredCount: number;
  /** Files that the crash left unreadable. */
  missingCount: number;
}

export interface SummaryImpact extends ImpactEvent {
  /** The segment that shows the impact, to open in Playback. */
  segmentId: string | null;
}

export interface TripSummary {
  trip: Trip;
  impacts: SummaryImpact[];
}

export interface RecordingService {
  state$: Observable<RecordingState>;
  gps$: Observable<GpsState>;
  protectionNotice$: Observable<ProtectionNotice | null>;
  stopReason$: Observable<StopReason | null>;
  /** Set for a few seconds after a requested stop: the number of segments in the saved trip. */
  savedSegmentCount$: Observable<number | null>;
  /** What recovery made of the last crash. It survives a restart until dismissed. */
  recoveryReport$: Observable<RecoveryReport | null>;
  /** The latest ended trip with impacts to review. It survives a restart until dismissed. */
  tripSummary$: Observable<TripSummary | null>;

  /** Never rejects: a failure sets `stopReason$`. Does nothing unless idle and signed in. */
  startRecording(): Promise<void>;
  /** Resolves after the last seal. Never rejects. */
  stopRecording(): Promise<void>;
  /** Protects the previous, current and next segment. Does nothing while idle. */
  protectCurrentSegments(): void;
  /** Changes with `segments.revision$`. */
  getLiveProtection(tripId: string): LiveProtection;
  /** Keeps `gps$` live while idle, until the returned function is called. */
  watchLocation(): Unsubscribe;
  /** Takes effect at once, and can be changed again until the summary is dismissed. */
  decideImpacts(impactIds: readonly string[], decision: ImpactDecision): void;
  dismissTripSummary(): void;
  dismissStopReason(): void;
  dismissRecoveryReport(): void;
}
