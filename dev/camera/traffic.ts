import { createVerticalGradient, drawGlow, tracePolygon, type Context } from './canvas';
import type { Frame, SceneObject } from './frame';
import { LANE_WIDTH_M } from './road';

/** Each car's gap to the camera oscillates between `minGapM` and `minGapM + rangeM`. */
const CARS = [
  { lane: 0, minGapM: 9, rangeM: 6, periodSeconds: 47, phase: 4.6 },
  { lane: -1, minGapM: 11, rangeM: 34, periodSeconds: 71, phase: 5.6 },
  { lane: 1, minGapM: 8.5, rangeM: 26, periodSeconds: 59, phase: 4.2 },
  { lane: 1, minGapM: 48, rangeM: 30, periodSeconds: 83, phase: 1 },
];

export function listCars(frame: Frame): SceneObject[] {
  const speedFactor = Math.min(1, frame.speedMps / 15);
  return CARS.map(({ lane, minGapM, rangeM, periodSeconds, phase }, index) => {
    const angle = (frame.timeSeconds / periodSeconds) * 2 * Math.PI + phase;
    const aheadM = minGapM + (rangeM * speedFactor * (1 + Math.sin(angle))) / 2;
    const rightM = lane * LANE_WIDTH_M + Math.sin(angle * 5) * 0.15 * speedFactor;
    const paint = frame.palette.carPaints[index] ?? frame.palette.metal;
    return { aheadM, draw: () => drawCar(frame, aheadM, rightM, paint) };
  });
}

function drawCar(frame: Frame, aheadM: number, rightM: number, paint: string): void {
  const { context, perspective } = frame;
  // Sections along the car's length give it a flank when it is seen from the next lane.
  for (let depthM = 3.2; depthM >= 0; depthM = Math.round(depthM * 10 - 4) / 10) {
    const { x, y, scale } = perspective.projectPoint(aheadM + depthM, rightM);
    context.save();
    context.transform(scale, 0, 0, -scale, x, y);
    if (depthM === 0) drawCarEnd(frame, paint);
    else drawCarSection(context, paint, depthM);
    context.restore();
  }
}

// The functions below draw in metres, with the origin on the road and y upward.

function drawCarSection(context: Context, paint: string, depthM: number): void {
  fillBox(context, '#00000038', 0, -0.04, 2.05, 0.2, 0.1);
  if (depthM === 0.4 || depthM === 2.8) fillBox(context, '#0b0b10', 0, 0, 1.84, 0.55, 0.08);
  fillBox(context, paint, 0, 0.28, 1.8, 0.7, 0.16);
  fillBox(context, '#00000a50', 0, 0.28, 1.8, 0.7, 0.16);
  if (depthM <= 2) {
    fillCabin(context, '#161a2b', 0.82, 0.62, 0.96, 1.42);
    fillBox(context, paint, 0, 1.4, 1.26, 0.06, 0.03);
  }
}

function drawCarEnd({ context, palette, isBraking, isLookingBack }: Frame, paint: string): void {
  drawGlow(context, { x: 0, y: 0.02, radius: 1.4, color: '#000000d0', aspect: 0.16 });
  for (const side of [-1, 1]) {
    fillBox(context, '#0b0b10', side * 0.73, 0, 0.28, 0.5, 0.07);
    fillBox(context, paint, side * 0.95, 1.02, 0.18, 0.11, 0.04);
  }
  fillCabin(context, paint, 0.84, 0.63, 0.95, 1.48);
  const glass = createVerticalGradient(context, 1.42, 1.04, ['#39446a', '#0f1220']);
  fillCabin(context, glass, 0.71, 0.56, 1.05, 1.41);
  fillBox(context, paint, 0, 0.24, 1.84, 0.77, 0.17);
  const shading = createVerticalGradient(context, 1, 0.24, ['#ffffff30', '#00000010', '#00000070']);
  fillBox(context, shading, 0, 0.24, 1.84, 0.77, 0.17);
  fillBox(context, '#00000038', 0, 0.53, 1.8, 0.015, 0);
  fillBox(context, '#14151c', 0, 0.22, 1.6, 0.13, 0.06);
  fillBox(context, '#e9e9e2', 0, 0.58, 0.46, 0.12, 0.015);
  fillBox(context, '#55586a', 0, 0.62, 0.34, 0.04, 0);

  const tailColor = isBraking ? '#ff5040' : '#e8262d';
  const color = isLookingBack ? '#fff6dd' : tailColor;
  const opacity = palette.lampStrength * 0.5 + (isBraking ? 0.4 : 0);
  for (const side of [-1, 1]) {
    fillBox(context, color, side * 0.66, 0.76, 0.44, 0.13, 0.05);
    drawGlow(context, { x: side * 0.66, y: 0.82, radius: 0.5, color, opacity, aspect: 0.6 });
  }
  if (isBraking) fillBox(context, color, 0, 1.42, 0.36, 0.035, 0.015);
}

function fillBox(
  context: Context,
  fill: string | CanvasGradient,
  centerX: number,
  bottomY: number,
  width: number,
  height: number,
  radius: number,
): void {
  context.fillStyle = fill;
  context.beginPath();
  context.roundRect(centerX - width / 2, bottomY, width, height, radius);
  context.fill();
}

function fillCabin(
  context: Context,
  fill: string | CanvasGradient,
  bottomX: number,
  topX: number,
  bottomY: number,
  topY: number,
): void {
  const rightSide = [
    { x: bottomX, y: bottomY },
    { x: topX + 0.03, y: topY - 0.06 },
    { x: topX - 0.07, y: topY },
  ];
  const leftSide = rightSide.map(({ x, y }) => ({ x: -x, y })).reverse();
  context.fillStyle = fill;
  context.beginPath();
  tracePolygon(context, [...rightSide, ...leftSide]);
  context.fill();
}
