import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import {
  FITTED_TRANSFORM,
  panTransform,
  type Point,
  type Size,
  zoomTransform,
} from '../utils/mapTransform';

const MAX_TAP_DISTANCE = 10;

/** Pan and pinch for a map of `size`. `createGesture` adds the tap. */
export function useMapGestures(size: Size) {
  const [transform, setTransform] = useState(FITTED_TRANSFORM);

  function zoomAt(factor: number, focus: Point) {
    setTransform((current) => zoomTransform(current, factor, focus, size));
  }

  function createGesture(onTap: (point: Point) => void) {
    const pan = Gesture.Pan()
      .runOnJS(true)
      // The whole route is in view at scale 1, so a drag scrolls the screen instead.
      .enabled(transform.scale > 1)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        setTransform((current) => panTransform(current, { x: changeX, y: changeY }, size)),
      );
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) => zoomAt(scaleChange, { x: focalX, y: focalY }));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart(({ x, y }) => onTap({ x, y }));
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }

  return { transform, zoomAt, createGesture };
}
