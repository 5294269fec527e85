import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from '../contexts/ReducedMotionProvider';

/** An animated value that eases to `target`. It runs natively: use it for transforms or opacity. */
export function useAnimatedNumber(target: number, durationMs: number): Animated.Value {
  const isMotionReduced = useReducedMotion();
  const [value] = useState(() => new Animated.Value(target));
  const lastTarget = useRef(target);

  useEffect(() => {
    if (lastTarget.current === target) {
      return;
    }
    lastTarget.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : durationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [value, target, durationMs, isMotionReduced]);

  return value;
}
