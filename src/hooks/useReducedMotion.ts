import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// Shared, so that a dialog knows the setting on its first render, before it starts to animate.
let lastKnownValue = false;

export function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(lastKnownValue);

  useEffect(() => {
    function handleChange(value: boolean) {
      lastKnownValue = value;
      if (value !== isReduced) setIsReduced(value);
    }
    void AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', handleChange);
    return () => subscription.remove();
  }, [isReduced]);

  return isReduced;
}
