import type { Context } from './canvas';
import type { Palette } from './palettes';
import type { Perspective } from './Perspective';

/** What the parts of the road scene need to draw one frame. */
export interface Frame {
  context: Context;
  palette: Palette;
  perspective: Perspective;
  /** The camera's position along the road. It decreases when the camera looks back. */
  distanceM: number;
  timeSeconds: number;
  speedMps: number;
  isBraking: boolean;
  isLookingBack: boolean;
}

/** An upright object. They are drawn from the farthest to the nearest. */
export interface SceneObject {
  aheadM: number;
  draw(): void;
}
