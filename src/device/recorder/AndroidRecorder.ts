import { observable, when } from '@legendapp/state';

import type { SegmentRecorderModule } from '../../../modules/segment-recorder';
import type {
  Clock,
  ClockAnchor,
  FileStore,
  Recorder,
  RecorderEvent,
  RecorderNotificationText,
  RecorderOptions,
} from '../../services/platform';
import { reportError } from '../../services/reportError';
import { createEventSource } from '../eventSource';
import { waitForDelay } from './waitForDelay';

/** expo-camera reports nothing when it has let go. If this is too short, the service retries. */
const IDLE_CAMERA_RELEASE_MS = 300;

/** Drives the foreground service of `modules/segment-recorder`. */
export class AndroidRecorder implements Recorder {
  readonly fileExtension = 'mp4';
  readonly canRecordInBackground = true;
  /** True while the service needs the camera, which the idle preview must then leave alone. */
  readonly isCameraInUse$ = observable(false);

  private readonly isProcessHeld$ = observable(false);
  private readonly events = createEventSource<RecorderEvent>();
  readonly subscribe = this.events.subscribe;
  private startAttempt: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly native: SegmentRecorderModule,
    private readonly files: Pick<FileStore, 'getUri'>,
    private readonly clock: Clock,
  ) {
    native.addListener('onRecorderEvent', (event) => {
      if (event.type === 'stopped') this.isCameraInUse$.set(false);
      this.events.emitEvent(event);
    });
  }

  async startRecording(options: RecorderOptions): Promise<ClockAnchor> {
    if (this.isCameraInUse$.peek()) throw new Error('a recording is in progress');
    const attempt = this.startService(options);
    this.startAttempt = Promise.allSettled([attempt]);
    return attempt;
  }

  async stopRecording(): Promise<void> {
    // The service would ignore a stop that overtook its start.
    await this.startAttempt;
    if (!this.isCameraInUse$.peek()) return;
    const stopped = when(() => !this.isCameraInUse$.get());
    await this.native.requestStop();
    await stopped;
  }

  releaseProcess(): void {
    // The previous recording's last seal can finish after the next one has started.
    if (this.isCameraInUse$.peek()) return;
    this.isProcessHeld$.set(false);
    this.native.stopService().catch((error: unknown) => reportError('stopping the service', error));
  }

  /** JavaScript timers run in the background only while a headless task is pending. */
  async waitForRelease(): Promise<void> {
    await when(() => !this.isProcessHeld$.get());
  }

  updateNotificationText(text: RecorderNotificationText): void {
    this.native
      .updateNotificationText(text)
      .catch((error: unknown) => reportError('updating the recording notification', error));
  }

  async readSegmentDurationMs(path: string): Promise<number | null> {
    return this.native.readSegmentDurationMs(await this.files.getUri(path));
  }

  private async startService(options: RecorderOptions): Promise<ClockAnchor> {
    this.isCameraInUse$.set(true);
    this.isProcessHeld$.set(true);
    try {
      const outputDirectory = await this.files.getUri(options.outputDirectory);
      await waitForDelay(this.clock, IDLE_CAMERA_RELEASE_MS);
      return await this.native.startRecording({ ...options, outputDirectory });
    } catch (error) {
      this.isCameraInUse$.set(false);
      this.releaseProcess();
      throw error;
    }
  }
}
