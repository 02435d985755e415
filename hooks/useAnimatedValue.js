import { useState } from 'react';
import { Animated } from 'react-native';

export function useAnimatedValue(initialValue) {
  const [animatedValue] = useState(() => new Animated.Value(initialValue));
  return animatedValue;
}
