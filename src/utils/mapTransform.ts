export const MAX_MAP_SCALE = 64;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A point `p` of the fitted route is drawn at `p * scale + (x, y)`. */
export interface MapTransform extends Point {
  scale: number;
}

export const FITTED_TRANSFORM: MapTransform = { scale: 1, x: 0, y: 0 };

export function applyTransform({ scale, x, y }: MapTransform, point: Point): Point {
  return { x: point.x * scale + x, y: point.y * scale + y };
}

export function invertTransform({ scale, x, y }: MapTransform, point: Point): Point {
  return { x: (point.x - x) / scale, y: (point.y - y) / scale };
}

/** Moves the map by `delta`, but never past the edges of the fitted route's area. */
export function panTransform(transform: MapTransform, delta: Point, size: Size): MapTransform {
  const { scale } = transform;
  return {
    scale,
    x: Math.min(0, Math.max(transform.x + delta.x, size.width * (1 - scale))),
    y: Math.min(0, Math.max(transform.y + delta.y, size.height * (1 - scale))),
  };
}

/** Multiplies the scale by `factor` and keeps the point under `focus` where it is. */
export function zoomTransform(
  transform: MapTransform,
  factor: number,
  focus: Point,
  size: Size,
): MapTransform {
  const scale = Math.min(Math.max(transform.scale * factor, 1), MAX_MAP_SCALE);
  const anchor = invertTransform(transform, focus);
  const delta = { x: focus.x - anchor.x * scale, y: focus.y - anchor.y * scale };
  return panTransform({ scale, x: 0, y: 0 }, delta, size);
}
