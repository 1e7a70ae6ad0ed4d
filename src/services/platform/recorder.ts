import type { CameraFacing, Unsubscribe, VideoExtension } from '../../types/domain';

export interface RecorderNotificationText {
  channelName: string;
  title: string;
  body: string;
  stopLabel: string;
  protectLabel: string;
}

export interface RecorderOptions {
  /** `FileStore` path. The recorder names each file with `getSegmentFileName`. */
  outputDirectory: string;
  camera: CameraFacing;
  isAudioEnabled: boolean;
  isLocationEnabled: boolean;
  segmentDurationMs: number;
  bitrate: number;
  minFreeBytes: number;
  notificationText: RecorderNotificationText;
}

/** One wall-clock reading and the monotonic time at which it was taken. */
export interface ClockAnchor {
  wallClockMs: number;
  elapsedMs: number;
}

export interface LocationFix {
  lat: number;
  lon: number;
  speedMps: number | null;
  accuracyM: number | null;
}

export interface RecorderStatus {
  /** Set while the recording is open but the camera delivers no frames. */
  interruption: 'camera_unavailable' | 'app_in_background' | null;
  isMicrophoneSilenced: boolean;
  /** True while the bitrate is reduced because of the device's temperature. */
  isThermalThrottled: boolean;
}

export type RecorderStopReason = 'requested' | 'storage_full' | 'overheated' | 'error';

/**
 * Every `elapsedMs` is on the monotonic clock of the recording's `ClockAnchor`. `fileIndex` counts
 * from 0 and increases by 1 for each file of one recording, also across interruptions.
 */
export type RecorderEvent =
  | { type: 'segmentStarted'; fileIndex: number; elapsedMs: number }
  /** The file is complete and durable. This event may follow the next `segmentStarted`. */
  | { type: 'segmentClosed'; fileIndex: number; durationMs: number; hasAudio: boolean }
  | { type: 'location'; elapsedMs: number; fix: LocationFix }
  /** The highest magnitude in a 100 ms window, gravity included. */
  | { type: 'acceleration'; elapsedMs: number; peakG: number }
  /** Sent about once a second while video data is being written. */
  | { type: 'heartbeat'; elapsedMs: number }
  | { type: 'protectRequested'; elapsedMs: number }
  | { type: 'status'; status: RecorderStatus }
  /** The last event of a recording; it follows the last `segmentClosed`. */
  | { type: 'stopped'; reason: RecorderStopReason; message?: string };

/** Captures video, location and acceleration. Hashing and every other rule belong to services. */
export interface Recorder {
  readonly fileExtension: VideoExtension;
  readonly canRecordInBackground: boolean;
  /** Events may arrive before the returned promise resolves. On rejection none follow. */
  startRecording(options: RecorderOptions): Promise<ClockAnchor>;
  /** Resolves after the `stopped` event. */
  stopRecording(): Promise<void>;
  /** Lets the OS suspend the process. Call it after the last seal, whatever ended the recording. */
  releaseProcess(): void;
  updateNotificationText(text: RecorderNotificationText): void;
  /** Resolves to null when the file is absent or not playable. */
  readSegmentDurationMs(path: string): Promise<number | null>;
  subscribe(listener: (event: RecorderEvent) => void): Unsubscribe;
}

export function getSegmentFileName(fileIndex: number, extension: VideoExtension): string {
  return `segment-${String(fileIndex).padStart(6, '0')}.${extension}`;
}
