import { useEffect } from 'react';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useReducedMotion } from '../../../contexts/ReducedMotionContext.js';
import { useAnimatedValue } from '../../../hooks/useAnimatedValue.js';
import { interpolateRange } from '../../../utils/animation.js';

const DURATION_MS = 1800;

const HEART_PATH =
  'M10 18C3 13 1 9.5 1 6.5C1 1.5 8 0.5 10 5C12 0.5 19 1.5 19 6.5C19 9.5 17 13 10 18Z';
const SPARKLE_PATH = 'M10 0Q11.5 8.5 20 10Q11.5 11.5 10 20Q8.5 11.5 0 10Q8.5 8.5 10 0Z';
const DOT_PATH = 'M5 10A5 5 0 1 0 15 10A5 5 0 1 0 5 10Z';
const STRIP_PATH = 'M5 7H15A3 3 0 0 1 15 13H5A3 3 0 0 1 5 7Z';

const VARIANTS = {
  hearts: {
    count: 5,
    spreadRadians: 2.7,
    spinDegrees: 14,
    size: 22,
    paths: [HEART_PATH],
    colors: ['#E57F72', '#EE9C92'],
  },
  confetti: {
    count: 18,
    spreadRadians: 4.4,
    spinDegrees: 220,
    size: 16,
    paths: [SPARKLE_PATH, DOT_PATH, STRIP_PATH],
    colors: ['#D9AC55', '#6FAE9F', '#E58B76', '#9C98D0'],
  },
};
const DISTANCE_RATIOS = [1, 0.78, 0.94, 0.7, 0.88];

/** Plays once on mount, outward from the center of its parent. `variant` is 'hearts' or 'confetti'. */
export function ParticleBurst({ variant = 'confetti', radius }) {
  const progress = useAnimatedValue(0);
  const isMotionReduced = useReducedMotion();
  const { count, spreadRadians, spinDegrees, size, paths, colors } = VARIANTS[variant];
  const opacity = progress.interpolate({ inputRange: [0, 0.3, 0.9, 1], outputRange: [0, 1, 1, 0] });

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  function getTransform(index) {
    const angle = spreadRadians * (index / (count - 1) - 0.5);
    const distance = radius * DISTANCE_RATIOS[index % DISTANCE_RATIOS.length];
    const offsetX = distance * Math.sin(angle);
    const offsetY = -distance * Math.cos(angle);
    if (isMotionReduced) {
      return [{ translateX: offsetX }, { translateY: offsetY }];
    }
    return [
      { translateX: interpolateRange(progress, 0, offsetX) },
      { translateY: interpolateRange(progress, 0, offsetY) },
      { rotate: interpolateRange(progress, '0deg', `${Math.round(spinDegrees * angle)}deg`) },
    ];
  }

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: count }, (_, index) => (
        <Animated.View
          key={index}
          style={[styles.particle, { opacity, transform: getTransform(index) }]}
        >
          <Svg width={size} height={size} viewBox="0 0 20 20">
            <Path d={paths[index % paths.length]} fill={colors[index % colors.length]} />
          </Svg>
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  particle: { position: 'absolute' },
});
