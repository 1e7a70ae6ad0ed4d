import type {
  ClockAnchor,
  Recorder,
  RecorderEvent,
  RecorderNotificationText,
  RecorderOptions,
} from '../../src/services/platform';
import type { Unsubscribe, VideoExtension } from '../../src/types/domain';
import { FakeEventSource } from '../fakes/FakeEventSource';
import { readVideoDurationMs } from './fileTools';
import type { Hardware } from './hardware';
import { RecordingSession } from './RecordingSession';

/** Behaves like the Android service or the iOS recorder, as the `recorder` control says. */
export class SimulatedRecorder implements Recorder {
  private readonly events = new FakeEventSource<RecorderEvent>();
  private session: RecordingSession | null = null;

  constructor(private readonly hardware: Hardware) {}

  get canRecordInBackground(): boolean {
    return this.hardware.controls.getState().recorder === 'android';
  }

  get fileExtension(): VideoExtension {
    return this.canRecordInBackground ? 'mp4' : 'mov';
  }

  async startRecording(options: RecorderOptions): Promise<ClockAnchor> {
    const { clock, controls, drive } = this.hardware;
    if (this.session) throw new Error('startRecording: a recording is already running');
    if (controls.getState().isCameraTaken) throw new Error('startRecording: the camera is in use');

    const anchor = { wallClockMs: clock.getWallClockMs(), elapsedMs: clock.getElapsedMs() };
    drive.restart();
    this.session = new RecordingSession(this.hardware, options, this.fileExtension, (event) =>
      this.emitEvent(event),
    );
    this.updateNotificationText(options.notificationText);
    await this.session.start();
    return anchor;
  }

  async stopRecording(): Promise<void> {
    await this.session?.stop();
  }

  releaseProcess(): void {
    if (!this.session) this.hardware.status.update({ recordingNotification: null });
  }

  updateNotificationText(text: RecorderNotificationText): void {
    if (this.session && this.canRecordInBackground) {
      this.hardware.status.update({ recordingNotification: text });
    }
  }

  readSegmentDurationMs(path: string): Promise<number | null> {
    return readVideoDurationMs(this.hardware.files, path);
  }

  subscribe(listener: (event: RecorderEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  simulateImpact(peakG: number): void {
    const elapsedMs = this.hardware.clock.getElapsedMs();
    if (this.session) this.emitEvent({ type: 'acceleration', elapsedMs, peakG });
  }

  /** The Protect action of the recording notification. Its Stop action is `stopRecording`. */
  requestProtection(): void {
    const elapsedMs = this.hardware.clock.getElapsedMs();
    if (this.session) this.emitEvent({ type: 'protectRequested', elapsedMs });
  }

  kill(): void {
    this.session?.abort();
    this.session = null;
    this.releaseProcess();
  }

  private emitEvent(event: RecorderEvent): void {
    if (event.type === 'stopped') this.session = null;
    this.events.emitEvent(event);
  }
}
