import type {
  ClockAnchor,
  Recorder,
  RecorderEvent,
  RecorderOptions,
} from '../../services/platform';
import { createEventSource } from '../eventSource';
import { IosRecording } from './IosRecording';
import type { IosRecorderDependencies } from './iosTypes';

/** Records with expo-camera. iOS allows that only while the app is on screen. */
export class IosRecorder implements Recorder {
  readonly fileExtension = 'mov';
  readonly canRecordInBackground = false;

  private readonly events = createEventSource<RecorderEvent>();
  readonly subscribe = this.events.subscribe;
  private active: { recording: IosRecording; stopped: Promise<void> } | null = null;

  constructor(private readonly dependencies: IosRecorderDependencies) {}

  async startRecording(options: RecorderOptions): Promise<ClockAnchor> {
    if (this.active) throw new Error('a recording is in progress');
    const { clock } = this.dependencies;
    const anchor = { wallClockMs: clock.getWallClockMs(), elapsedMs: clock.getElapsedMs() };
    const recording = new IosRecording(this.dependencies, options, this.events.emitEvent);
    const stopped = recording.run().then((stoppedEvent) => {
      this.active = null;
      this.events.emitEvent(stoppedEvent);
    });
    this.active = { recording, stopped };
    return anchor;
  }

  async stopRecording(): Promise<void> {
    this.active?.recording.requestStop();
    await this.active?.stopped;
  }

  readSegmentDurationMs(path: string): Promise<number | null> {
    return this.dependencies.readVideoDurationMs(path);
  }

  // iOS has no foreground service, so there is no process to release and no notification.
  releaseProcess(): void {}

  updateNotificationText(): void {}
}
