import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { Stroke } from './Stroke.js';

/** A stem that starts at (`x`, `y`). `angle` is in degrees, clockwise from vertical. */
export const Leaf = memo(function Leaf({ x, y, angle, length, color }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${length / 50})`}>
      <Stroke d="M0 0V-25" color="#4C7F66" width={2} />
      <Path d="M0-18C-13-23-10-42 0-50C10-42 13-23 0-18Z" fill={color} />
      <Stroke d="M0-20V-43" color="#FFFFFF" width={1.3} opacity={0.3} />
    </G>
  );
});
