import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { GradientRect } from './shapes/GradientRect.js';
import { Sparkle } from './shapes/Sparkle.js';

// [x, y, radius]
const STARS = [
  [50, 120, 4.5],
  [200, 130, 2.5],
  [290, 90, 2.5],
  [330, 170, 3.5],
  [120, 210, 2.5],
  [40, 330, 2.5],
  [356, 380, 2.5],
];

/** A backdrop that fills its parent. */
export const NightHills = memo(function NightHills() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 390 844"
      preserveAspectRatio="xMidYMax slice"
      style={StyleSheet.absoluteFill}
    >
      <GradientRect
        width={390}
        height={844}
        topColor="#101A2B"
        bottomColor="#253252"
        bottomOffset={0.75}
      />
      {STARS.map(([x, y, radius]) => (
        <Sparkle key={x} x={x} y={y} radius={radius} />
      ))}
      <Path d="M295 194A26 26 0 1 0 316 227A21 21 0 0 1 295 194Z" fill="#F6E7BC" />
      <Path d="M0 640C70 596 150 590 230 630C290 662 350 664 390 620V844H0Z" fill="#1E3552" />
      <Path d="M0 700C110 660 250 660 390 700V844H0Z" fill="#16263C" />
    </Svg>
  );
});
