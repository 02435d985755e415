import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { GRADIENTS } from '../ui/theme.js';
import { Sparkle } from './shapes/Sparkle.js';

const CURVE_HEIGHT_RATIO = 0.11;

// [x, y, radius], with x from the center and y from the top, both as fractions of the height.
const STARS = [
  [-0.37, 0.3, 5],
  [-0.49, 0.58, 3],
  [0.24, 0.22, 3],
  [0.39, 0.45, 4],
  [0.52, 0.68, 2.5],
];

/** A backdrop with a convex lower edge. */
export const CurvedSky = memo(function CurvedSky({ width, height }) {
  const gradientId = useId();
  const [topColor, bottomColor] = GRADIENTS.navy.colors;
  const curveHeight = CURVE_HEIGHT_RATIO * height;
  const edgeY = height - curveHeight;
  return (
    <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M0 0H${width}V${edgeY}A${width / 2} ${curveHeight} 0 0 1 0 ${edgeY}Z`}
        fill={`url(#${gradientId})`}
      />
      {STARS.map(([x, y, radius]) => (
        <Sparkle key={x} x={width / 2 + x * height} y={y * height} radius={radius} />
      ))}
    </Svg>
  );
});
