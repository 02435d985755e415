import { memo, useId } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useReducedMotion } from '../../../contexts/ReducedMotionContext.js';
import { interpolateRange } from '../../../utils/animation.js';
import { GuideLayer } from './GuideLayer.js';

/** Fills its parent. `expansion` is an Animated value in [0, 1]. */
export const BreathingOrb = memo(function BreathingOrb({ expansion, hasOutline = true }) {
  const gradientId = useId();
  return (
    <>
      {hasOutline && (
        <GuideLayer>
          <Circle
            r={156}
            fill="none"
            stroke="#BFE0D3"
            strokeOpacity={0.3}
            strokeDasharray="1 7"
            strokeLinecap="round"
            strokeWidth={2}
          />
        </GuideLayer>
      )}
      <ExpandingLayer expansion={expansion} scaleRange={[0.66, 1.08]} minimumOpacity={0}>
        <Circle r={138} fill="#8FCBBE" opacity={0.08} />
        <Circle r={114} fill="#8FCBBE" opacity={0.14} />
      </ExpandingLayer>
      <ExpandingLayer expansion={expansion} scaleRange={[0.74, 1.1]} minimumOpacity={0.65}>
        <Defs>
          <RadialGradient id={gradientId} cx="42%" cy="34%" r="75%">
            <Stop offset={0} stopColor="#FFF6DF" />
            <Stop offset={0.55} stopColor="#BFE0D3" />
            <Stop offset={1} stopColor="#6FB0AA" />
          </RadialGradient>
        </Defs>
        <Circle r={90} fill={`url(#${gradientId})`} />
      </ExpandingLayer>
    </>
  );
});

function ExpandingLayer({ expansion, scaleRange, minimumOpacity, children }) {
  const isMotionReduced = useReducedMotion();
  const animatedStyle = isMotionReduced
    ? { opacity: interpolateRange(expansion, minimumOpacity, 1) }
    : { transform: [{ scale: interpolateRange(expansion, ...scaleRange) }] };
  return (
    <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>
      <GuideLayer>{children}</GuideLayer>
    </Animated.View>
  );
}
