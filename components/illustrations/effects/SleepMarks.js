import { Animated } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useOscillation } from '../../../hooks/useOscillation.js';
import { interpolateRange } from '../../../utils/animation.js';

export function SleepMarks({ size, isAnimated, style }) {
  const driftValue = useOscillation({ periodMs: 5200, isRunning: isAnimated });
  const animatedStyle = {
    opacity: interpolateRange(driftValue, 0.95, 0.35),
    transform: [{ translateY: interpolateRange(driftValue, 0, -0.15 * size) }],
  };
  return (
    <Animated.View aria-hidden style={[style, animatedStyle]}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path
          d="M4 38H10L4 45H10M16 23H24L16 32H24M31 4H43L31 17H43"
          fill="none"
          stroke="#A9A5DB"
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}
