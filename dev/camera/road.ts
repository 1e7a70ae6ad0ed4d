import { createVerticalGradient, drawGlow, tracePolygon } from './canvas';
import type { Frame } from './frame';
import { NEAR_DISTANCE_M, VIEW_DISTANCE_M } from './Perspective';

export const LANE_WIDTH_M = 3.4;

const ROAD_EDGE_M = 5.6;
const PAVEMENT_EDGE_M = 8;
const DASH_PERIOD_M = 9;
const DASH_LENGTH_M = 3;
const MARKING_WIDTH_M = 0.14;

export function drawRoad(frame: Frame): void {
  const { context, palette, perspective } = frame;
  const { width, height } = context.canvas;
  const { horizonY } = perspective;
  const shadeEndY = horizonY + Math.max(width, height) * 0.16;

  context.fillStyle = createVerticalGradient(context, horizonY, shadeEndY, palette.ground);
  context.fillRect(0, horizonY, width, height);
  for (const side of [-1, 1]) {
    fillStrip(frame, palette.pavement, side * ROAD_EDGE_M, side * PAVEMENT_EDGE_M);
  }
  const asphalt = createVerticalGradient(context, horizonY, shadeEndY, palette.asphalt);
  fillStrip(frame, asphalt, -ROAD_EDGE_M, ROAD_EDGE_M);

  for (const side of [-1, 1]) {
    const edgeLineM = side * LANE_WIDTH_M * 1.5;
    fillStrip(frame, palette.marking, edgeLineM, edgeLineM + side * MARKING_WIDTH_M);
    fillStrip(frame, '#00000040', side * ROAD_EDGE_M, side * (ROAD_EDGE_M + 0.2));
    drawDashes(frame, (side * LANE_WIDTH_M) / 2);
  }

  const beam = perspective.projectPoint(8, 0);
  const opacity = palette.lampStrength * 0.14;
  drawGlow(context, { ...beam, radius: beam.scale * 4.5, color: '#fff4d6', opacity, aspect: 0.3 });
}

function fillStrip(frame: Frame, fill: string | CanvasGradient, fromM: number, toM: number): void {
  const distancesM = [];
  for (let aheadM = NEAR_DISTANCE_M; aheadM < VIEW_DISTANCE_M; aheadM *= 1.15) {
    distancesM.push(aheadM);
  }
  const { context, perspective } = frame;
  const fromEdge = distancesM.map((aheadM) => perspective.projectPoint(aheadM, fromM));
  const toEdge = distancesM.map((aheadM) => perspective.projectPoint(aheadM, toM));
  context.fillStyle = fill;
  context.beginPath();
  tracePolygon(context, [...fromEdge, ...toEdge.reverse()]);
  context.fill();
}

function drawDashes({ context, palette, perspective, distanceM }: Frame, centerM: number): void {
  const leftM = centerM - MARKING_WIDTH_M / 2;
  const rightM = centerM + MARKING_WIDTH_M / 2;
  const firstM = Math.floor(distanceM / DASH_PERIOD_M) * DASH_PERIOD_M - distanceM;
  context.fillStyle = palette.marking;
  context.beginPath();
  for (let startM = firstM; startM < VIEW_DISTANCE_M / 2; startM += DASH_PERIOD_M) {
    tracePolygon(context, [
      perspective.projectPoint(startM, leftM),
      perspective.projectPoint(startM, rightM),
      perspective.projectPoint(startM + DASH_LENGTH_M, rightM),
      perspective.projectPoint(startM + DASH_LENGTH_M, leftM),
    ]);
  }
  context.fill();
}
