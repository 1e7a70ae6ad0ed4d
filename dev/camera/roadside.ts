import { getNoise } from '../drive/noise';
import { drawGlow, fillEllipse, tracePolygon } from './canvas';
import type { Frame, SceneObject } from './frame';
import { LIT_WINDOW_COLOR } from './palettes';
import { NEAR_DISTANCE_M, VIEW_DISTANCE_M, type ScreenPoint } from './Perspective';

const PLOT_LENGTH_M = 20;
const BUILDING = { setbackM: 21, widthM: 14, lengthM: 15, floorHeightM: 3.2 };
const LAMP_COLOR = '#ffd9a0';

/** The lamps, trees and buildings in view. Each plot always holds the same ones. */
export function listRoadsideObjects(frame: Frame): SceneObject[] {
  const objects: SceneObject[] = [];
  const firstPlot = Math.floor(frame.distanceM / PLOT_LENGTH_M);
  for (let plot = firstPlot; plot <= firstPlot + VIEW_DISTANCE_M / PLOT_LENGTH_M; plot++) {
    const aheadM = plot * PLOT_LENGTH_M - frame.distanceM;
    for (const side of [-1, 1]) {
      const seed = plot * 2 + (side + 1) / 2;
      if (plot % 2 === 0) objects.push({ aheadM, draw: () => drawLamp(frame, aheadM, side) });
      if (getNoise(seed, 1) < 0.8) {
        const treeM = aheadM + 6 + getNoise(seed, 2) * 8;
        objects.push({ aheadM: treeM, draw: () => drawTree(frame, treeM, side, seed) });
      }
      if (getNoise(seed, 3) < 0.55) {
        // Sorted by its far end, so that the trees and lamps beside it are drawn over it.
        const farM = aheadM + BUILDING.lengthM;
        objects.push({ aheadM: farM, draw: () => drawBuilding(frame, aheadM, side, seed) });
      }
    }
  }
  return objects.filter(({ aheadM }) => aheadM > NEAR_DISTANCE_M * 2);
}

function drawLamp({ context, palette, perspective }: Frame, aheadM: number, side: number): void {
  const base = perspective.projectPoint(aheadM, side * 6.3);
  const top = perspective.projectPoint(aheadM, side * 6.3, 8.4);
  const head = perspective.projectPoint(aheadM, side * 4.2, 8.4);
  const pool = perspective.projectPoint(aheadM, side * 4);
  const { scale } = base;
  const opacity = palette.lampStrength;
  const aspect = Math.min(0.3, 2 / aheadM);
  drawGlow(context, { ...pool, radius: scale * 6, color: `${LAMP_COLOR}48`, opacity, aspect });

  context.strokeStyle = palette.metal;
  context.lineWidth = scale * 0.15;
  context.beginPath();
  context.moveTo(base.x, base.y);
  context.arcTo(top.x, top.y, head.x, head.y, scale * 1.2);
  context.lineTo(head.x, head.y);
  context.stroke();

  drawGlow(context, { ...head, radius: scale * 1.8, color: `${LAMP_COLOR}b0`, opacity });
  context.fillStyle = opacity > 0 ? '#fff6df' : palette.metal;
  fillEllipse(context, head.x, head.y + scale * 0.05, scale * 0.42, 0.35);
}

function drawTree(frame: Frame, aheadM: number, side: number, seed: number): void {
  const { context, palette, perspective } = frame;
  const base = perspective.projectPoint(aheadM, side * (9.5 + getNoise(seed, 4) * 4));
  const unit = base.scale * (0.8 + getNoise(seed, 5) * 0.45);
  context.fillStyle = '#00000030';
  fillEllipse(context, base.x, base.y, unit * 2.2, Math.min(0.2, 2 / aheadM));
  context.fillStyle = '#2a2024';
  context.fillRect(base.x - unit * 0.14, base.y - unit * 3, unit * 0.28, unit * 3);
  palette.foliage.forEach((color, layer) => {
    context.fillStyle = color;
    // A distant crown needs no outline.
    const count = unit < 3 ? 0 : 9 - layer * 3;
    const spread = unit * (layer === 0 ? 1.25 : 0.75);
    const centerX = base.x - layer * unit * 0.3;
    const centerY = base.y - unit * (4.3 + layer * 0.4);
    fillEllipse(context, centerX, centerY, spread * 1.6);
    for (let index = 0; index < count; index++) {
      const angle = (index / count) * 2 * Math.PI + seed;
      const x = centerX + Math.cos(angle) * spread;
      const y = centerY + Math.sin(angle) * spread * 1.1;
      fillEllipse(context, x, y, spread * (0.65 + getNoise(index, seed) * 0.35));
    }
  });
}

function drawBuilding(frame: Frame, aheadM: number, side: number, seed: number): void {
  const { setbackM, widthM, lengthM } = BUILDING;
  const innerM = side * (setbackM + getNoise(seed, 6) * 10);
  const floorCount = 2 + Math.floor(getNoise(seed, 7) ** 2 * 7);
  const { perspective } = frame;
  drawFacade(frame, { seed, floorCount, isShaded: true }, (fraction, upM) =>
    perspective.projectPoint(aheadM + fraction * lengthM, innerM, upM),
  );
  drawFacade(frame, { seed, floorCount, isShaded: false }, (fraction, upM) =>
    perspective.projectPoint(aheadM, innerM + side * fraction * widthM, upM),
  );
}

function drawFacade(
  { context, palette }: Frame,
  { seed, floorCount, isShaded }: { seed: number; floorCount: number; isShaded: boolean },
  projectPoint: (fraction: number, upM: number) => ScreenPoint,
): void {
  const traceRectangle = (from: number, to: number, bottomM: number, topM: number) =>
    tracePolygon(context, [
      projectPoint(from, bottomM),
      projectPoint(to, bottomM),
      projectPoint(to, topM),
      projectPoint(from, topM),
    ]);

  context.beginPath();
  traceRectangle(0, 1, 0, floorCount * BUILDING.floorHeightM + 1);
  const colorIndex = Math.floor(getNoise(seed, 8) * palette.facades.length);
  context.fillStyle = palette.facades[colorIndex] ?? palette.skyline;
  context.fill();
  if (isShaded) {
    context.fillStyle = '#00001430';
    context.fill();
  }

  // Distant windows would only flicker, and there are many to draw.
  if (projectPoint(0, 0).scale < 2.5) return;
  const columnCount = 5;
  for (let index = 0; index < floorCount * columnCount; index++) {
    const isLit = getNoise(index, seed + Number(isShaded)) < palette.litWindowShare;
    const from = ((index % columnCount) + 0.25) / columnCount;
    const bottomM = Math.floor(index / columnCount) * BUILDING.floorHeightM + 1.3;
    context.fillStyle = isLit ? LIT_WINDOW_COLOR : palette.window;
    context.beginPath();
    traceRectangle(from, from + 0.5 / columnCount, bottomM, bottomM + 1.5);
    context.fill();
  }
}
