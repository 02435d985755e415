import { memo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { interpolateRange } from '../../utils/animation.js';
import { GiftBase } from './gift/GiftBase.js';
import { GiftGlow } from './gift/GiftGlow.js';
import { GiftLid } from './gift/GiftLid.js';

/** `openProgress` is an Animated value from 0 (closed) to 1 (open). */
export const GiftBox = memo(function GiftBox({ size, openProgress }) {
  const lidTransform = [
    { translateX: interpolateRange(openProgress, 0, size * -0.4) },
    { translateY: interpolateRange(openProgress, 0, size * -0.04) },
    { rotate: interpolateRange(openProgress, '0deg', '-44deg') },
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
