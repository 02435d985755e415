import { useEffect } from 'react';
import { Animated } from 'react-native';
import { useAnimatedValue } from '../../hooks/useAnimatedValue.js';

/** Fades its children in on mount. Change its key to fade again. */
export function FadeIn({ durationMs = 220, style, ...viewProps }) {
  const opacity = useAnimatedValue(0);

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: durationMs, useNativeDriver: true }).start();
  }, [opacity, durationMs]);

  return <Animated.View style={[style, { opacity }]} {...viewProps} />;
}
