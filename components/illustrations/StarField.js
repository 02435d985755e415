import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

// [x, y, radius]. The stars stay near the edges, clear of centered text.
const STARS = [
  [11, 150, 3],
  [176, 62, 2],
  [379, 196, 4],
  [9, 250, 2],
  [12, 340, 2.5],
  [380, 360, 2.5],
];

const STARS_PATH = STARS.map(
  ([x, y, radius]) =>
    `M${x} ${y - radius}Q${x} ${y} ${x + radius} ${y}Q${x} ${y} ${x} ${y + radius}Q${x} ${y} ${x - radius} ${y}Q${x} ${y} ${x} ${y - radius}Z`,
).join('');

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
      <Path d={STARS_PATH} fill="#F6E7BC" opacity={0.6} />
    </Svg>
  );
});

const styles = StyleSheet.create({ backdrop: { pointerEvents: 'none' } });
