import { useEffect } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from '../contexts/ReducedMotionContext.js';
import { useAnimatedValue } from './useAnimatedValue.js';

/**
 * Returns an Animated.Value that repeatedly waits delayMs, then eases 0 → 1 → 0 over periodMs on
 * the native driver. It is 0 while isRunning is false and under Reduce Motion.
 */
export function useOscillation({ periodMs, delayMs = 0, isRunning }) {
  const value = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isRunning || isMotionReduced) {
      return undefined;
    }
    const config = {
      duration: periodMs / 2,
      easing: Easing.inOut(Easing.sin),
      useNativeDriver: true,
    };
    const animation = Animated.loop(
      Animated.sequence([
        Animated.timing(value, { ...config, toValue: 1, delay: delayMs }),
        Animated.timing(value, { ...config, toValue: 0 }),
      ]),
    );
    animation.start();
    return () => {
      animation.stop();
      value.setValue(0);
    };
  }, [value, periodMs, delayMs, isRunning, isMotionReduced]);

  return value;
}
