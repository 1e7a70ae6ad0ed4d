export type Context = CanvasRenderingContext2D;

export function getContext(canvas: HTMLCanvasElement): Context {
  const context = canvas.getContext('2d');
  if (!context) throw new Error('canvas has no 2d context');
  return context;
}

export function createContext(width: number, height: number): Context {
  return getContext(Object.assign(document.createElement('canvas'), { width, height }));
}

export function createVerticalGradient(
  context: Context,
  top: number,
  bottom: number,
  colors: readonly string[],
): CanvasGradient {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
  return gradient;
}

export interface Glow {
  x: number;
  y: number;
  radius: number;
  /** `#rrggbb` or `#rrggbbaa`. */
  color: string;
  opacity?: number;
  /** Height divided by width. */
  aspect?: number;
}

/** Draws an ellipse that fades from `color` at its centre to nothing. */
export function drawGlow(context: Context, glow: Glow): void {
  const { x, y, radius, color, opacity = 1, aspect = 1 } = glow;
  if (opacity <= 0) return;
  context.save();
  context.globalAlpha *= opacity;
  context.transform(radius, 0, 0, radius * aspect, x, y);
  const gradient = context.createRadialGradient(0, 0, 0, 0, 0, 1);
  gradient.addColorStop(0, color);
  gradient.addColorStop(1, `${color.slice(0, 7)}00`);
  context.fillStyle = gradient;
  context.fillRect(-1, -1, 2, 2);
  context.restore();
}

export function fillEllipse(context: Context, x: number, y: number, radius: number, aspect = 1) {
  context.beginPath();
  context.ellipse(x, y, radius, radius * aspect, 0, 0, 2 * Math.PI);
  context.fill();
}

/** Adds a closed polygon to the current path. */
export function tracePolygon(context: Context, points: readonly { x: number; y: number }[]): void {
  points.forEach(({ x, y }, index) => (index === 0 ? context.moveTo(x, y) : context.lineTo(x, y)));
  context.closePath();
}
