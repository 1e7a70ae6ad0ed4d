import type { CameraFacing } from '../../src/types/domain';
import type { Drive } from '../drive/Drive';
import type { ControlStore } from '../phone/controls';
import { createBackdrop } from './backdrop';
import type { Context } from './canvas';
import type { Frame } from './frame';
import type { FrameSource } from './FrameSource';
import { PALETTES } from './palettes';
import { Perspective, VIEW_DISTANCE_M } from './Perspective';
import { drawRoad } from './road';
import { listRoadsideObjects } from './roadside';
import { listCars } from './traffic';

const FADE_IN_DISTANCE_M = 70;

/** Draws the road that the `Drive` follows, with its bends, speed and stops. */
export class RoadScene implements FrameSource {
  private backdrop: { key: string; image: HTMLCanvasElement } | null = null;

  constructor(
    private readonly drive: Drive,
    private readonly controls: ControlStore,
    private readonly camera: CameraFacing,
  ) {}

  drawFrame(context: Context): void {
    const { track } = this.drive;
    const timeMs = this.drive.getTimeMs();
    const point = track.getPointAtTime(timeMs);
    const { width, height } = context.canvas;
    const horizonY = Math.round(height * 0.5);
    const focalLength = Math.max(width, height) * 0.7;
    // The front camera faces the driver, and so the rear window.
    const isLookingBack = this.camera === 'front';
    const direction = isLookingBack ? -1 : 1;
    const getTurnRad = (aheadM: number) =>
      track.getHeadingAtDistance(point.distanceM + aheadM * direction) - point.headingRad;
    const frame: Frame = {
      context,
      palette: PALETTES[this.controls.getState().timeOfDay],
      perspective: new Perspective(width / 2, horizonY, focalLength, getTurnRad),
      distanceM: point.distanceM * direction,
      timeSeconds: timeMs / 1000,
      speedMps: point.speedMps,
      isBraking: track.getPointAtTime(timeMs + 1000).speedMps < Math.max(0.5, point.speedMps - 1),
      isLookingBack,
    };

    const turnRad = point.headingRad - track.getHeadingAtDistance(0);
    this.drawBackdrop(frame, turnRad * focalLength * 0.55);
    drawRoad(frame);
    const objects = [...listRoadsideObjects(frame), ...listCars(frame)];
    for (const object of objects.sort((first, second) => second.aheadM - first.aheadM)) {
      const opacity = (VIEW_DISTANCE_M - object.aheadM) / FADE_IN_DISTANCE_M;
      context.globalAlpha = Math.max(0, Math.min(1, opacity));
      object.draw();
    }
    context.globalAlpha = 1;
  }

  dispose(): void {
    this.backdrop = null;
  }

  private drawBackdrop({ context, palette, perspective }: Frame, panX: number): void {
    const { width, height } = context.canvas;
    const size = Math.max(width, height);
    const key = `${this.controls.getState().timeOfDay} ${width}x${height}`;
    if (this.backdrop?.key !== key) {
      this.backdrop = { key, image: createBackdrop(palette, size, perspective.horizonY) };
    }
    const { image } = this.backdrop;
    const shiftX = panX + (size - width) / 2;
    const x = Math.round(Math.floor(shiftX / image.width) * image.width - shiftX);
    context.drawImage(image, x, 0);
    context.drawImage(image, x + image.width, 0);
  }
}
