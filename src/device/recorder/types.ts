import type { ComponentType } from 'react';

import type { Recorder } from '../../services/platform';
import type { CameraPreviewProps, VideoPlayerProps } from '../../types/deviceViews';

/** A platform's recorder and the views that share its camera and audio session. */
export interface DeviceCamera {
  recorder: Recorder;
  CameraPreview: ComponentType<CameraPreviewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  /** Must be mounted beside the app. Null where recording needs no view. */
  CameraHost: ComponentType | null;
  /** The body of the headless task that Android's service runs. Null on iOS. */
  runRecordingTask: (() => Promise<void>) | null;
}
