import type {
  AppStateMonitor,
  Clock,
  FileStore,
  LocationWatcher,
  Monitor,
} from '../../services/platform';
import type { CameraFacing, Unsubscribe } from '../../types/domain';

/** The part of expo-camera's `CameraView` that records. */
export interface MovieCamera {
  recordAsync(options: { maxDuration: number; codec: 'avc1' }): Promise<unknown>;
  stopRecording(): void;
}

/** The props that the camera view must have while recording. */
export interface CameraRequest {
  camera: CameraFacing;
  isMuted: boolean;
  bitrate: number;
}

/** The temporary file that the camera writes. There is at most one at a time. */
export interface CaptureStore {
  /** Durably notes the `FileStore` path where the next capture belongs. */
  beginCapture(destinationPath: string): void;
  getCapturedBytes(): number;
  /** Moves the capture to its destination, also when the camera did not finish it. */
  keepCapture(): void;
  discardCapture(): void;
}

export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface IosRecorderDependencies {
  clock: Clock;
  appState: AppStateMonitor;
  /** Null while no camera view is ready. */
  camera: Monitor<MovieCamera | null>;
  /** True while a video player needs the audio session, which it cannot share with the camera. */
  isPlayerOpen: Monitor<boolean>;
  setCameraRequest(request: CameraRequest | null): void;
  captures: CaptureStore;
  files: Pick<FileStore, 'getFreeBytes'>;
  location: LocationWatcher;
  /** Values are in g, gravity included. */
  subscribeToAccelerometer(listener: (sample: Acceleration) => void): Unsubscribe;
  /** Resolves to null when the file is absent or not playable. */
  readVideoDurationMs(path: string): Promise<number | null>;
}
