import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { TRANSITION_DURATION_MS } from '../theme';
import { useReducedMotion } from './useReducedMotion';

/** A value that eases to `target` whenever that changes, or jumps to it under reduced motion. */
export function useTransitionValue(target: number, initialValue = target): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));

  useEffect(() => {
    if (isMotionReduced) return value.setValue(target);
    const animation = Animated.timing(value, {
      toValue: target,
      duration: TRANSITION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      // Callers animate layout properties, which the native driver does not support.
      useNativeDriver: false,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, target, value]);

  return value;
}
