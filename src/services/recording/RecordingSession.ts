import type { Observable } from '@legendapp/state';

import type { OpenRecording } from '../../database/schema';
import type { Unsubscribe } from '../../types/domain';
import type { Platform, RecorderEvent, RecorderStatus, RecorderStopReason } from '../platform';
import { reportError } from '../reportError';
import type { SegmentLibrary } from '../segments/createSegmentsService';
import { MIN_FREE_BYTES } from '../segments/loopCapacity';
import { getRecordingDirectory } from '../segments/paths';
import type { Settings } from '../settings/types';
import { Timeout } from '../Timeout';
import type { GpsTracker } from './GpsTracker';
import type { RecordingAlerts } from './RecordingAlerts';
import type { RecordingNotification } from './RecordingNotification';
import type { Sealer } from './Sealer';
import { TripWriter } from './TripWriter';
import {
  SEGMENT_DURATION_MS,
  VIDEO_BITRATE,
  type ProtectionNotice,
  type RecordingState,
} from './types';

const STALL_TIMEOUT_MS = 8000;
/** How long a reported stall may last before the recorder is restarted. */
const RESTART_DELAY_MS = 12_000;
/** The recorder's own limit is a backstop, below the one that is checked after pruning. */
const RECORDER_MIN_FREE_BYTES = MIN_FREE_BYTES / 2;

/** `stalled` asks for a new session. */
type EndReason = RecorderStopReason | 'stalled';

interface SessionDependencies {
  platform: Platform;
  library: SegmentLibrary;
  sealer: Sealer;
  alerts: RecordingAlerts;
  notification: RecordingNotification;
  gpsTracker: GpsTracker;
  settings$: Observable<Settings>;
  state$: Observable<RecordingState>;
  showProtectionNotice(notice: ProtectionNotice): void;
}

/** One run of the recorder, from its start to its `stopped` event. */
export class RecordingSession {
  private readonly stallTimeout: Timeout;
  private readonly restartTimeout: Timeout;
  private writer: TripWriter | null = null;
  private unsubscribeFromRecorder: Unsubscribe | undefined;
  private stopReason: EndReason | null = null;
  private resolveEnd: (reason: EndReason) => void = () => {};

  /** Resolves when the recorder has stopped. Files may still be waiting for their seal. */
  readonly ended = new Promise<EndReason>((resolve) => (this.resolveEnd = resolve));

  constructor(
    private readonly dependencies: SessionDependencies,
    private readonly recording: OpenRecording,
    /** False after a restart until a file is complete, so a dead camera causes no restart loop. */
    private canRestart: boolean,
  ) {
    const { clock } = dependencies.platform;
    this.stallTimeout = new Timeout(clock, STALL_TIMEOUT_MS, () => this.setStalled(true));
    this.restartTimeout = new Timeout(clock, RESTART_DELAY_MS, () => this.requestRestart());
  }

  async start(isLocationEnabled: boolean): Promise<void> {
    const { platform, alerts, notification, state$ } = this.dependencies;
    const earlyEvents: RecorderEvent[] = [];
    this.unsubscribeFromRecorder = platform.recorder.subscribe((event) => {
      if (this.writer) this.receiveEvent(this.writer, event);
      else earlyEvents.push(event);
    });
    const anchor = await platform.recorder.startRecording({
      outputDirectory: getRecordingDirectory(this.recording),
      camera: this.recording.camera,
      isAudioEnabled: this.recording.isAudioEnabled,
      isLocationEnabled,
      segmentDurationMs: SEGMENT_DURATION_MS,
      bitrate: VIDEO_BITRATE,
      minFreeBytes: RECORDER_MIN_FREE_BYTES,
      notificationText: notification.getText(),
    });
    const writer = (this.writer = new TripWriter(platform, this.recording, anchor));
    state$.phase.set('recording');
    this.publishTripStart(writer.tripId);
    alerts.postponeWatchdog();
    this.stallTimeout.restart();
    for (const event of earlyEvents) this.receiveEvent(writer, event);
  }

  /** The first reason wins. Wait for `ended` to know when the recorder has stopped. */
  requestStop(reason: EndReason): void {
    if (this.stopReason) return;
    this.stopReason = reason;
    this.stallTimeout.cancel();
    this.dependencies.state$.phase.set('stopping');
    this.dependencies.platform.recorder.stopRecording().catch((error: unknown) => {
      reportError('stopping the recorder', error);
      this.endSession('error');
    });
  }

  protectManually(elapsedMs?: number): void {
    if (!this.writer) return;
    this.writer.protectManually(elapsedMs);
    this.dependencies.library.service.notifyChange();
    this.dependencies.showProtectionNotice({ reason: 'manual', peakG: null });
  }

  dispose(): void {
    this.unsubscribeFromRecorder?.();
    this.stallTimeout.cancel();
    this.restartTimeout.cancel();
    this.dependencies.notification.cancelUpdate();
    this.writer = null;
  }

  /** A journal that cannot be written can vouch for nothing, so the driver must hear of it. */
  private receiveEvent(writer: TripWriter, event: RecorderEvent): void {
    try {
      this.handleEvent(writer, event);
    } catch (error) {
      reportError(`handling the recorder event ${event.type}`, error);
      this.requestStop('error');
    }
  }

  private handleEvent(writer: TripWriter, event: RecorderEvent): void {
    switch (event.type) {
      case 'segmentStarted':
        return this.startSegment(writer, event.fileIndex, event.elapsedMs);
      case 'segmentClosed':
        writer.closeSegment(event.fileIndex, event.durationMs, event.hasAudio);
        this.canRestart = true;
        return void this.sealAndPrune();
      case 'location': {
        const fix = writer.addLocation(event.elapsedMs, event.fix);
        if (fix) this.dependencies.gpsTracker.publishFix(fix);
        return;
      }
      case 'acceleration':
        return this.detectImpact(writer, event.elapsedMs, event.peakG);
      case 'heartbeat':
        return this.resetStallDetection();
      case 'protectRequested':
        return this.protectManually(event.elapsedMs);
      case 'status':
        return this.applyStatus(writer, event.status);
      case 'stopped':
        if (event.reason === 'error') reportError('the recorder', event.message);
        return this.endSession(event.reason);
    }
  }

  private publishTripStart(tripId: string): void {
    const { state$, platform } = this.dependencies;
    state$.assign({ tripId, tripStartElapsedMs: platform.clock.getElapsedMs(), sealedCount: 0 });
  }

  private startSegment(writer: TripWriter, fileIndex: number, elapsedMs: number): void {
    const { state$, platform, library, notification } = this.dependencies;
    writer.startSegment(fileIndex, elapsedMs, state$.isMicrophoneSilenced.peek());
    state$.segmentStartElapsedMs.set(platform.clock.getElapsedMs());
    if (writer.tripId === state$.tripId.peek()) return;
    this.publishTripStart(writer.tripId);
    notification.updateText();
    library.service.notifyChange();
  }

  private async sealAndPrune(): Promise<void> {
    const { sealer, library, alerts, state$ } = this.dependencies;
    try {
      await sealer.sealClosedSegments(this.recording.id, ({ tripId, index }) => {
        if (tripId === state$.tripId.peek()) state$.sealedCount.set(index + 1);
        if (this.isCapturing()) alerts.postponeWatchdog();
      });
      const hasSpace = await library.reclaimSpace(this.recording.userId);
      if (!hasSpace) this.requestStop('storage_full');
    } catch (error) {
      // The footage is on disk and in the journal, so recording goes on and the next seal retries.
      reportError('sealing and pruning', error);
    }
  }

  private detectImpact(writer: TripWriter, elapsedMs: number, peakG: number): void {
    const { settings$, library, notification } = this.dependencies;
    if (!Number.isFinite(peakG) || peakG <= settings$.impactThresholdG.peek()) return;
    if (writer.addImpact(elapsedMs, peakG)) {
      library.service.notifyChange();
      notification.scheduleUpdate();
    }
    this.dependencies.showProtectionNotice({ reason: 'impact', peakG });
  }

  private applyStatus(writer: TripWriter, status: RecorderStatus): void {
    const { state$, alerts } = this.dependencies;
    const previousInterruption = state$.interruption.peek();
    state$.assign(status);
    if (status.isMicrophoneSilenced) writer.markAudioSilenced();
    if (status.interruption === previousInterruption || this.stopReason) return;

    if (status.interruption) {
      state$.assign({ segmentStartElapsedMs: null, isStalled: false });
      this.stallTimeout.cancel();
      alerts.cancelWatchdog();
      alerts.showProblem(status.interruption);
    } else {
      this.stallTimeout.restart();
      alerts.clearProblem();
      alerts.postponeWatchdog();
    }
  }

  private isCapturing(): boolean {
    return !this.stopReason && !this.dependencies.state$.interruption.peek();
  }

  private resetStallDetection(): void {
    if (!this.isCapturing()) return;
    this.stallTimeout.restart();
    this.setStalled(false);
  }

  private setStalled(isStalled: boolean): void {
    const { state$, alerts } = this.dependencies;
    if (isStalled === state$.isStalled.peek()) return;
    state$.isStalled.set(isStalled);
    if (!isStalled) return alerts.clearProblem();
    alerts.showProblem('stalled');
    this.restartTimeout.restart();
  }

  /** A driver cannot touch the phone, but the OS opens the camera only for an app on screen. */
  private requestRestart(): void {
    const { state$, platform } = this.dependencies;
    if (!state$.isStalled.peek() || !this.canRestart) return;
    if (platform.appState.getValue() === 'foreground') this.requestStop('stalled');
    else this.restartTimeout.restart();
  }

  private endSession(recorderReason: RecorderStopReason): void {
    this.stopReason ??= recorderReason;
    this.dispose();
    this.resolveEnd(this.stopReason);
  }
}
