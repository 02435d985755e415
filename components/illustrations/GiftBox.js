import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { GiftBase } from './gift/GiftBase.js';
import { GiftGlow } from './gift/GiftGlow.js';
import { GiftLid } from './gift/GiftLid.js';

/** `openProgress` is an Animated value from 0 (closed) to 1 (open). */
export const GiftBox = memo(function GiftBox({ size, openProgress }) {
  const interpolateProgress = (outputRange) =>
    openProgress.interpolate({ inputRange: [0, 1], outputRange });
  const lidTransform = [
    { translateX: interpolateProgress([0, size * -0.4]) },
    { translateY: interpolateProgress([0, size * -0.04]) },
    { rotate: interpolateProgress(['0deg', '-44deg']) },
  ];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: openProgress }]}>
        <GiftGlow size={size} />
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <GiftBase size={size} />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, { transform: lidTransform }]}>
        <GiftLid size={size} />
      </Animated.View>
    </View>
  );
});
