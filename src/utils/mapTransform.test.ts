import { expect, it } from 'vitest';

import { applyTransform, FITTED_TRANSFORM, panTransform, zoomTransform } from './mapTransform';

const size = { width: 300, height: 200 };

it('keeps the point under the focus in position while zooming', () => {
  const transform = zoomTransform(FITTED_TRANSFORM, 4, { x: 100, y: 50 }, size);

  expect(applyTransform(transform, { x: 100, y: 50 })).toEqual({ x: 100, y: 50 });
});

it('returns to the fitted route when zoomed out past scale 1', () => {
  const zoomed = { scale: 2, x: -120, y: -40 };

  expect(zoomTransform(zoomed, 0.1, { x: 10, y: 10 }, size)).toEqual({ scale: 1, x: 0, y: 0 });
});

it('stops a pan at the edges of the route area', () => {
  const zoomed = { scale: 2, x: -100, y: -100 };

  expect(panTransform(zoomed, { x: -999, y: 999 }, size)).toEqual({ scale: 2, x: -300, y: 0 });
});
