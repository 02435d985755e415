import { Animated, StyleSheet } from 'react-native';
import { Circle } from 'react-native-svg';
import { useReducedMotion } from '../../../contexts/ReducedMotionContext.js';
import { GuideLayer } from './GuideLayer.js';

export function TravelingLight({ centerY = 0, transform }) {
  if (useReducedMotion()) {
    return null;
  }
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform }]}>
      <GuideLayer>
        <Circle cy={centerY} r={21} fill="#FFF6DF" opacity={0.12} />
        <Circle cy={centerY} r={15} fill="#FFF6DF" opacity={0.25} />
        <Circle cy={centerY} r={9} fill="#FFF6DF" />
      </GuideLayer>
    </Animated.View>
  );
}
