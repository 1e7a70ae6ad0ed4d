import {
  getSegmentFileName,
  type RecorderEvent,
  type RecorderOptions,
  type RecorderStatus,
  type RecorderStopReason,
} from '../../services/platform';
import { reportError } from '../../services/reportError';
import { captureMovie } from './captureMovie';
import type { IosRecorderDependencies, MovieCamera } from './iosTypes';
import { waitForDelay } from './waitForDelay';
import { watchSensors } from './watchSensors';

/** The camera session reports nothing when it has applied new props or has restarted. */
const SETTLE_DELAY_MS = 1000;
/** Each try at the microphone during a call costs a gap in the video, so tries are spaced. */
const MICROPHONE_RETRY_MS = 120_000;
/** A file that is shorter than asked by more than this was interrupted. */
const EARLY_END_MS = 1000;

/**
 * One recording as a series of separate movies. Each segment has its own start time and the
 * duration that its file states, so the time lost between two files shows as a gap.
 */
export class IosRecording {
  private status: RecorderStatus = {
    interruption: null,
    isMicrophoneSilenced: false,
    isThermalThrottled: false,
  };
  private isStopRequested = false;
  private capture: AbortController | null = null;
  private nextFileIndex = 0;
  private microphoneRetryAtMs = 0;
  private closedEvents = Promise.resolve();

  constructor(
    private readonly dependencies: IosRecorderDependencies,
    private readonly options: RecorderOptions,
    private readonly emitEvent: (event: RecorderEvent) => void,
  ) {}

  /** Records until stopped, and resolves to the `stopped` event. Never rejects. */
  async run(): Promise<RecorderEvent> {
    const { appState, camera, isPlayerOpen, setCameraRequest } = this.dependencies;
    const subscriptions = [camera.subscribe(() => this.capture?.abort())];
    try {
      subscriptions.push(
        appState.subscribe((state) => state === 'background' && this.leaveForeground()),
        isPlayerOpen.subscribe(() => this.mustReleaseMicrophone() && this.capture?.abort()),
        watchSensors(this.dependencies, this.options.isLocationEnabled, this.emitEvent),
      );
      return { type: 'stopped', reason: await this.recordFiles() };
    } catch (error) {
      return { type: 'stopped', reason: 'error', message: String(error) };
    } finally {
      for (const unsubscribe of subscriptions) unsubscribe();
      await this.closedEvents;
      setCameraRequest(null);
    }
  }

  requestStop(): void {
    this.isStopRequested = true;
    this.capture?.abort();
  }

  private leaveForeground(): void {
    // Reported at once: iOS suspends the app within seconds, and the driver must be told.
    this.updateStatus({ interruption: 'app_in_background' });
    this.capture?.abort();
  }

  private async recordFiles(): Promise<RecorderStopReason> {
    const { clock, files } = this.dependencies;
    await this.configureCamera(false);
    for (;;) {
      if ((await files.getFreeBytes()) < this.options.minFreeBytes) return 'storage_full';
      if (this.isStopRequested) return 'requested';
      if (this.mustReleaseMicrophone()) {
        await this.configureCamera(true);
        continue;
      }

      const camera = this.getUsableCamera();
      if (camera) {
        await this.recordFile(camera);
        continue;
      }
      if (this.isInBackground()) this.leaveForeground();
      else this.updateStatus({ interruption: 'camera_unavailable' });
      while (!this.getUsableCamera() && !this.isStopRequested) {
        await waitForDelay(clock, SETTLE_DELAY_MS / 4);
      }
      await this.waitForCamera();
    }
  }

  private async recordFile(camera: MovieCamera): Promise<void> {
    const { clock, captures } = this.dependencies;
    const { outputDirectory, segmentDurationMs } = this.options;
    const fileIndex = this.nextFileIndex;
    const path = `${outputDirectory}/${getSegmentFileName(fileIndex, 'mov')}`;
    const hasAudio = this.hasMicrophone();
    const capture = new AbortController();
    this.capture = capture;

    captures.beginCapture(path);
    const startMs = clock.getElapsedMs();
    const failure = await captureMovie(this.dependencies, camera, {
      durationMs: segmentDurationMs,
      signal: capture.signal,
      onConfirmed: () => {
        this.nextFileIndex += 1;
        if (!capture.signal.aborted) this.updateStatus({ interruption: null });
        this.emitEvent({ type: 'segmentStarted', fileIndex, elapsedMs: startMs });
      },
      onProgress: () => this.emitEvent({ type: 'heartbeat', elapsedMs: clock.getElapsedMs() }),
    });
    this.capture = null;
    const isEarly = clock.getElapsedMs() - startMs < segmentDurationMs - EARLY_END_MS;
    const isConfirmed = this.nextFileIndex > fileIndex;

    if (failure) {
      reportError(`recording ${path}`, failure);
      // The camera may still be writing, and a file must not change after it is hashed.
      await waitForDelay(clock, SETTLE_DELAY_MS);
    }
    if (isConfirmed) this.closeFile(fileIndex, path, hasAudio);
    else captures.discardCapture();

    if (capture.signal.aborted) {
      if (!this.mustReleaseMicrophone()) await this.waitForCamera();
    } else if (isEarly || failure) {
      await this.handleInterruption(hasAudio);
    } else if (this.canRetryMicrophone()) {
      await this.configureCamera(false);
    }
  }

  /** A call interrupts the whole session when it has the microphone, so try without it first. */
  private async handleInterruption(hadAudio: boolean): Promise<void> {
    if (this.isStopRequested || this.isInBackground()) return;
    if (hadAudio) {
      this.microphoneRetryAtMs = this.dependencies.clock.getElapsedMs() + MICROPHONE_RETRY_MS;
      await this.configureCamera(true);
      return;
    }
    this.updateStatus({ interruption: 'camera_unavailable' });
    await this.waitForCamera();
  }

  /** Reads the duration while the next file is already recording. Events stay in order. */
  private closeFile(fileIndex: number, path: string, hasAudio: boolean): void {
    const { captures, readVideoDurationMs } = this.dependencies;
    captures.keepCapture();
    this.closedEvents = this.closedEvents
      .then(async () => {
        const durationMs = (await readVideoDurationMs(path)) ?? 0;
        this.emitEvent({ type: 'segmentClosed', fileIndex, durationMs, hasAudio });
      })
      .catch((error: unknown) => reportError(`reading the duration of ${path}`, error));
  }

  private async configureCamera(isMicrophoneSilenced: boolean): Promise<void> {
    const { camera, bitrate, isAudioEnabled } = this.options;
    const isMuted = !isAudioEnabled || isMicrophoneSilenced;
    this.dependencies.setCameraRequest({ camera, bitrate, isMuted });
    this.updateStatus({ isMicrophoneSilenced });
    await this.waitForCamera();
  }

  private async waitForCamera(): Promise<void> {
    if (!this.isStopRequested) await waitForDelay(this.dependencies.clock, SETTLE_DELAY_MS);
  }

  private hasMicrophone(): boolean {
    return this.options.isAudioEnabled && !this.status.isMicrophoneSilenced;
  }

  private mustReleaseMicrophone(): boolean {
    return this.hasMicrophone() && this.dependencies.isPlayerOpen.getValue();
  }

  private canRetryMicrophone(): boolean {
    const { clock, isPlayerOpen } = this.dependencies;
    const isDue = clock.getElapsedMs() >= this.microphoneRetryAtMs;
    return this.status.isMicrophoneSilenced && isDue && !isPlayerOpen.getValue();
  }

  private getUsableCamera(): MovieCamera | null {
    return this.isInBackground() ? null : this.dependencies.camera.getValue();
  }

  private isInBackground(): boolean {
    return this.dependencies.appState.getValue() === 'background';
  }

  private updateStatus(changes: Partial<RecorderStatus>): void {
    const status = { ...this.status, ...changes };
    const hasChanged =
      status.interruption !== this.status.interruption ||
      status.isMicrophoneSilenced !== this.status.isMicrophoneSilenced;
    this.status = status;
    if (hasChanged) this.emitEvent({ type: 'status', status });
  }
}
