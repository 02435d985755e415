import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { Sparkle } from './shapes/Sparkle.js';

// [x, y, radius]. The stars stay near the edges, clear of centered text.
const STARS = [
  [11, 150, 3],
  [176, 62, 2],
  [379, 196, 4],
  [9, 250, 2],
  [12, 340, 2.5],
  [380, 360, 2.5],
];

/** A backdrop that fills its parent. */
export const StarField = memo(function StarField() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMin slice"
      style={[StyleSheet.absoluteFill, styles.backdrop]}
    >
      {/* `opacity` on a group would make Android allocate a bitmap as large as the screen. */}
      <G fillOpacity={0.6}>
        {STARS.map(([x, y, radius]) => (
          <Sparkle key={x} x={x} y={y} radius={radius} color="#F6E7BC" />
        ))}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });
