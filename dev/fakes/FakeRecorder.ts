import {
  getSegmentFileName,
  type Clock,
  type ClockAnchor,
  type LocationFix,
  type Recorder,
  type RecorderEvent,
  type RecorderNotificationText,
  type RecorderOptions,
  type RecorderStatus,
  type RecorderStopReason,
} from '../../src/services/platform';
import type { Unsubscribe } from '../../src/types/domain';
import { FakeEventSource } from './FakeEventSource';
import type { MemoryFileStore } from './MemoryFileStore';

const TICK_MS = 1000;
const NORMAL_STATUS: RecorderStatus = {
  interruption: null,
  isMicrophoneSilenced: false,
  isThermalThrottled: false,
};

interface OpenFile {
  path: string;
  fileIndex: number;
  startMs: number;
  hasAudio: boolean;
}

/** Due north through Seoul at 20 m/s. */
function getDefaultFix(driveMs: number): LocationFix {
  return { lat: 37.5 + (driveMs / 1000) * 0.00018, lon: 127, speedMps: 20, accuracyM: 4 };
}

/** Writes a sparse file, a heartbeat and a fix once a second, and fails in the ways of a phone. */
export class FakeRecorder extends FakeEventSource<RecorderEvent> implements Recorder {
  readonly fileExtension = 'mp4';
  canRecordInBackground = true;
  /** 750,000 is the real bitrate. */
  bytesPerSecond = 100;
  /** `driveMs` counts from the start of the recording. Null means no fix. */
  getFix: (driveMs: number) => LocationFix | null = getDefaultFix;
  /** Makes `startRecording` reject. */
  startError: Error | null = null;
  /** While true, nothing is written and no event is sent. */
  isStalled = false;
  /** While true, files are written but no event reaches JavaScript. */
  isEventDeliveryBlocked = false;
  /** True from a start until `releaseProcess`. */
  isProcessHeld = false;
  /** The options of the running recording. */
  options: RecorderOptions | null = null;

  private status = NORMAL_STATUS;
  private file: OpenFile | null = null;
  private nextFileIndex = 0;
  private startMs = 0;
  private cancelTick: Unsubscribe | undefined;

  constructor(
    private readonly clock: Clock,
    private readonly files: Pick<MemoryFileStore, 'writeSparseFile' | 'readText' | 'getSizeBytes'>,
  ) {
    super();
  }

  async startRecording(options: RecorderOptions): Promise<ClockAnchor> {
    if (this.startError) throw this.startError;
    if (this.options) throw new Error('startRecording: a recording is already running');
    this.options = options;
    this.status = NORMAL_STATUS;
    this.nextFileIndex = 0;
    this.startMs = this.clock.getElapsedMs();
    this.isProcessHeld = true;
    this.openFile(options);
    this.emitLocation(options);
    this.scheduleTick(options);
    return { wallClockMs: this.clock.getWallClockMs(), elapsedMs: this.startMs };
  }

  async stopRecording(): Promise<void> {
    this.simulateStop('requested');
  }

  releaseProcess(): void {
    this.isProcessHeld = false;
  }

  updateNotificationText(notificationText: RecorderNotificationText): void {
    if (this.options) this.options.notificationText = notificationText;
  }

  async readSegmentDurationMs(path: string): Promise<number | null> {
    if ((await this.files.getSizeBytes(path)) === null) return null;
    const durationMs = Number(/ durationMs=(\d+)$/.exec(this.files.readText(path))?.[1]);
    return durationMs > 0 ? durationMs : null;
  }

  override emitEvent(event: RecorderEvent): void {
    if (!this.isEventDeliveryBlocked) super.emitEvent(event);
  }

  simulateAcceleration(peakG: number): void {
    this.emitEvent({ type: 'acceleration', elapsedMs: this.clock.getElapsedMs(), peakG });
  }

  /** An interruption closes the file, and its end opens the next. */
  simulateStatus(patch: Partial<RecorderStatus>): void {
    if (!this.options) return;
    this.status = { ...this.status, ...patch };
    if (this.file && this.status.isMicrophoneSilenced) this.file.hasAudio = false;
    if (this.status.interruption) this.closeFile(this.file);
    this.emitEvent({ type: 'status', status: this.status });
    if (!this.status.interruption && !this.file) this.openFile(this.options);
  }

  simulateStop(reason: RecorderStopReason): void {
    if (!this.options) return;
    this.closeFile(this.file);
    this.resetRecording();
    this.emitEvent({ type: 'stopped', reason });
  }

  /** Ends without an event. The open file keeps its whole seconds unless it is unreadable. */
  simulateCrash({ isFileReadable = true } = {}): void {
    if (this.file && !isFileReadable) this.files.writeSparseFile(this.file.path, 'truncated', 0);
    this.resetRecording();
    this.isProcessHeld = false;
    this.isEventDeliveryBlocked = false;
  }

  private resetRecording(): void {
    this.cancelTick?.();
    this.file = null;
    this.options = null;
  }

  private scheduleTick(options: RecorderOptions): void {
    this.cancelTick = this.clock.scheduleTimeout(() => {
      this.scheduleTick(options);
      if (this.isStalled) return;
      if (this.file) this.recordSecond(this.file, options);
      this.emitLocation(options);
    }, TICK_MS);
  }

  private recordSecond(file: OpenFile, options: RecorderOptions): void {
    const durationMs = this.writeFile(file);
    this.emitEvent({ type: 'heartbeat', elapsedMs: this.clock.getElapsedMs() });
    if (durationMs < options.segmentDurationMs) return;
    this.openFile(options);
    this.closeFile(file);
  }

  private emitLocation(options: RecorderOptions): void {
    const elapsedMs = this.clock.getElapsedMs();
    const fix = options.isLocationEnabled ? this.getFix(elapsedMs - this.startMs) : null;
    if (fix) this.emitEvent({ type: 'location', elapsedMs, fix });
  }

  private openFile({ outputDirectory, isAudioEnabled }: RecorderOptions): void {
    const fileIndex = this.nextFileIndex++;
    const path = `${outputDirectory}/${getSegmentFileName(fileIndex, this.fileExtension)}`;
    const startMs = this.clock.getElapsedMs();
    const hasAudio = isAudioEnabled && !this.status.isMicrophoneSilenced;
    this.file = { path, fileIndex, startMs, hasAudio };
    this.writeFile(this.file);
    this.emitEvent({ type: 'segmentStarted', fileIndex, elapsedMs: startMs });
  }

  private writeFile({ path, startMs }: OpenFile): number {
    const durationMs = this.clock.getElapsedMs() - startMs;
    const sizeBytes = Math.round((durationMs / 1000) * this.bytesPerSecond);
    this.files.writeSparseFile(path, `${path} durationMs=${durationMs}`, sizeBytes);
    return durationMs;
  }

  private closeFile(file: OpenFile | null): void {
    if (!file) return;
    if (file === this.file) this.file = null;
    const { fileIndex, hasAudio } = file;
    this.emitEvent({
      type: 'segmentClosed',
      fileIndex,
      durationMs: this.writeFile(file),
      hasAudio,
    });
  }
}
