import PQueue from 'p-queue';

import {
  getSegmentFileName,
  type RecorderEvent,
  type RecorderOptions,
  type RecorderStatus,
  type RecorderStopReason,
} from '../../src/services/platform';
import type { Unsubscribe, VideoExtension } from '../../src/types/domain';
import type { FrameSource } from '../camera/FrameSource';
import { getNoise } from '../drive/noise';
import type { Hardware } from './hardware';
import { SegmentWriter } from './SegmentWriter';

const SENSOR_INTERVAL_MS = 1000;
/** The time that expo-camera needs between two files. */
const IOS_GAP_MS = 400;

interface OpenSegment {
  fileIndex: number;
  startElapsedMs: number;
  hasAudio: boolean;
  writer: SegmentWriter;
}

/** One recording, from its first file to its `stopped` event. */
export class RecordingSession {
  /** Frames, rollovers and interruptions all touch the open file, so they run one at a time. */
  private readonly steps = new PQueue({ concurrency: 1 });
  private readonly source: FrameSource;
  private subscriptions: Unsubscribe[] = [];
  private cancelNextStep: Unsubscribe | null = null;
  private segment: OpenSegment | null = null;
  private fileCount = 0;
  private isEnded = false;
  private recorderStatus: RecorderStatus = {
    interruption: null,
    isMicrophoneSilenced: false,
    isThermalThrottled: false,
  };

  constructor(
    private readonly hardware: Hardware,
    private readonly options: RecorderOptions,
    private readonly extension: VideoExtension,
    private readonly emitEvent: (event: RecorderEvent) => void,
  ) {
    this.source = hardware.camera.openSource(options.camera);
  }

  start(): Promise<void> {
    const { clock, controls, status } = this.hardware;
    // As a task, so that a fast clock cannot run past the change while the open file is closing.
    const handleChange = () =>
      void clock.scheduleTask(() => this.runStep(() => this.applyConditions()), 0);
    this.subscriptions = [
      controls.subscribe(handleChange),
      status.createMonitor('appState').subscribe(handleChange),
      clock.scheduleInterval(() => this.emitSensorEvents(), SENSOR_INTERVAL_MS),
    ];
    clock.scheduleTimeout(() => this.emitSensorEvents(), 0);
    return this.runStep(async () => {
      await this.applyConditions();
      await this.openSegment();
    });
  }

  stop(): Promise<void> {
    return this.runStep(() => this.finish('requested'));
  }

  /** Ends without closing the file or sending an event, as when the process dies. */
  abort(): void {
    this.isEnded = true;
    this.cancelNextStep?.();
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  private runStep(step: () => Promise<void>): Promise<void> {
    return this.steps.add(async () => {
      if (this.isEnded) return;
      try {
        await step();
      } catch (error) {
        const isFull = this.hardware.files.computeFreeBytes() < this.options.minFreeBytes;
        this.abort();
        const reason = isFull ? 'storage_full' : 'error';
        this.emitEvent({ type: 'stopped', reason, message: String(error) });
      }
    });
  }

  private scheduleStep(step: () => Promise<void>, dueElapsedMs: number): void {
    const { clock } = this.hardware;
    const delayMs = dueElapsedMs - clock.getElapsedMs();
    this.cancelNextStep = clock.scheduleTask(() => this.runStep(step), delayMs);
  }

  private async applyConditions(): Promise<void> {
    const { heat, isCameraTaken, isInCall, recorder } = this.hardware.controls.getState();
    if (heat === 'critical') return this.finish('overheated');

    const isSuspended =
      recorder === 'ios' && this.hardware.status.getState().appState === 'background';
    const cameraInterruption = isCameraTaken ? 'camera_unavailable' : null;
    const previous = this.recorderStatus;
    const current: RecorderStatus = {
      interruption: isSuspended ? 'app_in_background' : cameraInterruption,
      isMicrophoneSilenced: isInCall && this.options.isAudioEnabled,
      isThermalThrottled: heat === 'severe',
    };
    if (JSON.stringify(current) === JSON.stringify(previous)) return;

    this.recorderStatus = current;
    if (this.segment && current.isMicrophoneSilenced) this.segment.hasAudio = false;
    if (current.interruption) await this.closeSegment();
    this.emitEvent({ type: 'status', status: current });
    if (previous.interruption) await this.openSegment();
  }

  private async openSegment(startElapsedMs = this.hardware.clock.getElapsedMs()): Promise<void> {
    if (this.isEnded || this.segment || this.recorderStatus.interruption) return;
    const { files, controls } = this.hardware;
    if (files.computeFreeBytes() < this.options.minFreeBytes) return this.finish('storage_full');

    const fileIndex = this.fileCount++;
    const path = `${this.options.outputDirectory}/${getSegmentFileName(fileIndex, this.extension)}`;
    const writer = new SegmentWriter(files, path, controls.getState());
    const hasAudio = this.options.isAudioEnabled && !this.recorderStatus.isMicrophoneSilenced;
    const segment = { fileIndex, startElapsedMs, hasAudio, writer };
    this.segment = segment;
    this.emitEvent({ type: 'segmentStarted', fileIndex, elapsedMs: startElapsedMs });
    await writer.open();
    await this.captureFrame(segment, 0);
  }

  private async captureFrame(segment: OpenSegment, frameIndex: number): Promise<void> {
    if (segment !== this.segment) return;
    const { writer, startElapsedMs } = segment;
    const { clockSpeed, isStalled, recorder } = this.hardware.controls.getState();
    const frameTimeMs = writer.getFrameTimeMs(frameIndex);

    if (!isStalled && frameTimeMs >= this.options.segmentDurationMs) {
      await this.closeSegment();
      const endElapsedMs = startElapsedMs + frameTimeMs;
      if (recorder === 'android') return this.openSegment(endElapsedMs);
      return this.scheduleStep(() => this.openSegment(), endElapsedMs + IOS_GAP_MS);
    }
    const nextIndex = writer.getNextFrameIndex(frameIndex, clockSpeed);
    if (!isStalled || frameIndex === 0) await writer.writeFrame(this.source, frameIndex, nextIndex);
    const nextElapsedMs = startElapsedMs + writer.getFrameTimeMs(nextIndex);
    this.scheduleStep(() => this.captureFrame(segment, nextIndex), nextElapsedMs);
  }

  private async closeSegment(): Promise<void> {
    this.cancelNextStep?.();
    if (!this.segment) return;
    const { fileIndex, hasAudio, writer } = this.segment;
    this.segment = null;
    await writer.close();
    this.emitEvent({ type: 'segmentClosed', fileIndex, durationMs: writer.durationMs, hasAudio });
  }

  private async finish(reason: RecorderStopReason): Promise<void> {
    await this.closeSegment();
    await this.source.dispose();
    this.abort();
    this.emitEvent({ type: 'stopped', reason });
  }

  private emitSensorEvents(): void {
    if (this.isEnded || this.recorderStatus.interruption === 'app_in_background') return;
    const { clock, controls, drive } = this.hardware;
    const elapsedMs = clock.getElapsedMs();
    const fix = this.options.isLocationEnabled ? drive.getFix() : null;
    if (fix) this.emitEvent({ type: 'location', elapsedMs, fix });
    this.emitEvent({ type: 'acceleration', elapsedMs, peakG: 1 + getNoise(elapsedMs, 0) * 0.2 });
    if (this.segment && !controls.getState().isStalled) {
      this.emitEvent({ type: 'heartbeat', elapsedMs });
    }
  }
}
