import {
  ALL_FORMATS,
  BlobSource,
  Input,
  VideoSampleSink,
  type InputVideoTrack,
  type VideoSample,
} from 'mediabunny';

import type { Drive } from '../drive/Drive';
import type { Context } from './canvas';
import type { FrameSource } from './FrameSource';

export interface VideoFile {
  track: InputVideoTrack;
  durationSeconds: number;
}

export async function openVideoFile(blob: Blob): Promise<VideoFile> {
  const input = new Input({ source: new BlobSource(blob), formats: ALL_FORMATS });
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new Error('video file has no video track');
  if (!(await track.canDecode())) throw new Error(`browser cannot decode codec ${track.codec}`);
  return { track, durationSeconds: await track.computeDuration() };
}

/** Plays a video file in a loop, in step with the `Drive`. */
export class VideoFileSource implements FrameSource {
  private samples: AsyncGenerator<VideoSample, void> | null = null;
  private sample: VideoSample | null = null;
  private positionSeconds = Infinity;

  constructor(
    private readonly drive: Drive,
    private readonly file: VideoFile,
  ) {}

  async drawFrame(context: Context): Promise<void> {
    const positionSeconds = (this.drive.getTimeMs() / 1000) % this.file.durationSeconds;
    // Decoding forward is far cheaper than seeking to each frame, so seek only to go back.
    if (!this.samples || positionSeconds < this.positionSeconds) {
      await this.dispose();
      this.samples = new VideoSampleSink(this.file.track).samples(positionSeconds);
    }
    this.positionSeconds = positionSeconds;
    while (!this.sample || this.sample.timestamp + this.sample.duration <= positionSeconds) {
      const next = await this.samples.next();
      if (next.done) break;
      this.sample?.close();
      this.sample = next.value;
    }
    this.sample?.drawWithFit(context, { fit: 'cover' });
  }

  async dispose(): Promise<void> {
    this.sample?.close();
    this.sample = null;
    await this.samples?.return();
  }
}
