import type { Context } from './canvas';

/** One consumer's view of the camera. Calls to `drawFrame` must not overlap. */
export interface FrameSource {
  /** Fills the canvas with what the camera sees now. */
  drawFrame(context: Context): Promise<void> | void;
  dispose(): Promise<void> | void;
}
