import { CanvasSource, MovOutputFormat, Mp4OutputFormat, NullTarget, Output } from 'mediabunny';

import { createContext, type Context } from '../camera/canvas';
import type { FrameSource } from '../camera/FrameSource';
import type { BrowserFileStore } from './BrowserFileStore';
import type { Controls } from './controls';

const LONG_SIDE = 768;
const SHORT_SIDE = 432;
const BITS_PER_FRAME = 50_000;
const BOX_HEADER_BYTES = 8;

/**
 * Encodes one H.264 file, in fragments of one second. On Android each fragment reaches the file at
 * once, so a kill leaves a playable file. On iOS the file is empty until it is closed.
 */
export class SegmentWriter {
  /** The end of the last frame. */
  durationMs = 0;
  private readonly context: Context;
  private readonly output: Output;
  private readonly videoSource: CanvasSource;
  private readonly boxes: Blob[] = [];

  constructor(
    private readonly files: BrowserFileStore,
    private readonly path: string,
    private readonly controls: Controls,
  ) {
    const isPortrait = controls.orientation === 'portrait';
    this.context = isPortrait
      ? createContext(SHORT_SIDE, LONG_SIDE)
      : createContext(LONG_SIDE, SHORT_SIDE);
    this.videoSource = new CanvasSource(this.context.canvas, {
      codec: 'avc',
      bitrate: BITS_PER_FRAME * controls.frameRate,
      keyFrameInterval: 1,
    });
    const addBox = (bytes: Uint8Array) => void this.boxes.push(new Blob([bytes.slice()]));
    const Format = controls.recorder === 'ios' ? MovOutputFormat : Mp4OutputFormat;
    const format = new Format({
      fastStart: 'fragmented',
      minimumFragmentDuration: 1,
      onFtyp: addBox,
      onMoov: addBox,
      onMoof: addBox,
      onMdat: (bytes) => {
        addBox(bytes);
        if (controls.recorder === 'android') files.writeBlob(path, new Blob(this.boxes));
      },
    });
    this.output = new Output({ format, target: new NullTarget() });
    this.output.addVideoTrack(this.videoSource, { frameRate: controls.frameRate });
  }

  async open(): Promise<void> {
    this.files.writeBlob(this.path, new Blob());
    await this.output.start();
  }

  getFrameTimeMs(frameIndex: number): number {
    return Math.round((frameIndex * 1000) / this.controls.frameRate);
  }

  /** A fast clock skips frames, down to two a second, so that the encoder keeps up with it. */
  getNextFrameIndex(frameIndex: number, clockSpeed: number): number {
    const { frameRate } = this.controls;
    const step = Math.max(1, Math.min(clockSpeed, Math.floor(frameRate / 2)));
    // Landing on every whole second keeps segment boundaries exact.
    const nextSecondIndex = (Math.floor(frameIndex / frameRate) + 1) * frameRate;
    return Math.min(frameIndex + step, nextSecondIndex);
  }

  /** Writes one picture that lasts from `frameIndex` until `nextFrameIndex`. */
  async writeFrame(source: FrameSource, frameIndex: number, nextFrameIndex: number): Promise<void> {
    const { frameRate } = this.controls;
    await source.drawFrame(this.context);
    await this.videoSource.add(frameIndex / frameRate, (nextFrameIndex - frameIndex) / frameRate);
    this.durationMs = this.getFrameTimeMs(nextFrameIndex);
  }

  async close(): Promise<void> {
    await this.output.finalize();
    const content = new Blob(this.boxes);
    const spareBytes = this.files.computeFreeBytes() - content.size - BOX_HEADER_BYTES;
    const paddingBytes = Math.min(this.controls.paddingBytes, spareBytes);
    if (paddingBytes <= 0) return this.files.writeBlob(this.path, content);
    // Players skip a `free` box, so the padded file is still a valid MP4.
    const boxSize = new DataView(new ArrayBuffer(4));
    boxSize.setUint32(0, BOX_HEADER_BYTES + paddingBytes);
    this.files.writeBlob(this.path, new Blob([content, boxSize, 'free']), paddingBytes);
  }
}
