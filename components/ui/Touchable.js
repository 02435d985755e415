import { useMemo } from 'react';
import { Animated, Pressable } from 'react-native';
import { useReducedMotion } from '../../contexts/ReducedMotionContext.js';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';
import { interpolateRange } from '../../utils/animation.js';

const PRESS_DURATION_MS = 110;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of every control. `label` is its accessible name and is required. */
export function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const pressProgress = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();
  // A new interpolation on each render would rebuild the native animation graph.
  const feedbackStyle = useMemo(
    () =>
      isMotionReduced
        ? { opacity: interpolateRange(pressProgress, 1, 0.6) }
        : { transform: [{ scale: interpolateRange(pressProgress, 1, 0.97) }] },
    [isMotionReduced, pressProgress],
  );
  if (!label) {
    throw new Error(`label must be a non-empty string, received ${JSON.stringify(label)}`);
  }

  function animatePress(toValue) {
    Animated.timing(pressProgress, {
      toValue,
      duration: PRESS_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
}
