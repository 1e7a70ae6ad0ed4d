import type { CameraFacing } from '../../src/types/domain';
import type { Drive } from '../drive/Drive';
import type { ControlStore } from '../phone/controls';
import type { FrameSource } from './FrameSource';
import { RoadScene } from './RoadScene';
import { VideoFileSource, type VideoFile } from './VideoFileSource';

export class SimulatedCamera {
  /** Replaces the drawn road for every source that is opened afterwards. */
  videoFile: VideoFile | null = null;

  constructor(
    private readonly drive: Drive,
    private readonly controls: ControlStore,
  ) {}

  openSource(camera: CameraFacing): FrameSource {
    return this.videoFile
      ? new VideoFileSource(this.drive, this.videoFile)
      : new RoadScene(this.drive, this.controls, camera);
  }
}
