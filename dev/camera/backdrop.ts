import { getNoise } from '../drive/noise';
import {
  createContext,
  createVerticalGradient,
  drawGlow,
  fillEllipse,
  type Context,
} from './canvas';
import { LIT_WINDOW_COLOR, type Palette } from './palettes';

/** Draws everything above the horizon once, as a strip that repeats horizontally. */
export function createBackdrop(palette: Palette, size: number, horizonY: number) {
  const context = createContext(size * 2, horizonY);
  const { width, height } = context.canvas;
  context.fillStyle = createVerticalGradient(context, 0, height, palette.sky);
  context.fillRect(0, 0, width, height);

  for (let index = 0; index < palette.starCount; index++) {
    context.fillStyle = `rgba(255, 255, 255, ${0.2 + getNoise(index, 1) * 0.6})`;
    const y = getNoise(index, 3) ** 2 * height * 0.6;
    fillEllipse(context, getNoise(index, 2) * width, y, size / 1200);
  }

  const { color, glow, altitude, radius } = palette.sun;
  const sun = { x: width * 0.31, y: height * (1 - altitude) };
  drawGlow(context, { ...sun, radius: size * 0.36, color: glow, opacity: 0.6, aspect: 0.6 });
  context.fillStyle = color;
  fillEllipse(context, sun.x, sun.y, size * radius);

  drawClouds(context, palette, size);
  drawHills(context, palette, size);
  drawSkyline(context, palette, size);
  return context.canvas;
}

function drawClouds(context: Context, palette: Palette, size: number): void {
  const { width, height } = context.canvas;
  for (let cloud = 0; cloud < 11; cloud++) {
    const centerX = width * (0.09 + (cloud / 10) * 0.82);
    const centerY = height * (0.2 + getNoise(cloud, 4) * 0.5);
    for (let puff = cloud * 10; puff < cloud * 10 + 7; puff++) {
      drawGlow(context, {
        x: centerX + (getNoise(puff, 5) - 0.5) * size * 0.16,
        y: centerY + (getNoise(puff, 6) - 0.5) * size * 0.018,
        radius: size * (0.03 + getNoise(puff, 7) * 0.05),
        color: palette.cloud,
        opacity: 0.7,
        aspect: 0.24,
      });
    }
  }
}

function drawHills(context: Context, palette: Palette, size: number): void {
  const { width, height } = context.canvas;
  context.fillStyle = palette.hills;
  context.beginPath();
  context.moveTo(0, height);
  for (let step = 0; step <= 200; step++) {
    const angle = (step / 200) * 2 * Math.PI;
    const ridge = 3 + Math.sin(angle * 3) * 1.2 + Math.sin(angle * 8 + 1) * 0.6;
    context.lineTo((step / 200) * width, height - ridge * size * 0.011);
  }
  context.lineTo(width, height);
  context.fill();
}

function drawSkyline(context: Context, palette: Palette, size: number): void {
  const { width, height } = context.canvas;
  const unit = size / 400;
  for (let index = 0; index < 110; index++) {
    const x = (index / 110) * width;
    const towerWidth = unit * (5 + getNoise(index, 8) * 5);
    const towerHeight = unit * (5 + getNoise(index, 9) ** 3 * 30);
    context.fillStyle = palette.skyline;
    context.fillRect(x, height - towerHeight, towerWidth, towerHeight);
    context.fillStyle = `${LIT_WINDOW_COLOR}b0`;
    for (let light = 0; light < (towerHeight / unit) * palette.litWindowShare; light++) {
      const lightX = x + unit * (1 + 1.5 * Math.floor(getNoise(light, index) * 3));
      const lightY = height - getNoise(light, index + 200) * (towerHeight - unit * 1.5);
      context.fillRect(lightX, lightY, unit * 0.6, unit * 0.6);
    }
  }
}
