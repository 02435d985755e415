import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Stroke } from './Stroke.js';

export const Duck = memo(function Duck({ x, y, scale, color }) {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={0} cy={1} rx={15} ry={2} fill="#FFFFFF" opacity={0.35} />
      <Path d="M-11-16l-7 2.5l7 2Z" fill="#E58A4E" />
      <Path d="M-10-8Q2-10 7-8l7-4Q15 1 2 1H-5Q-13 0-10-8Z" fill={color} />
      <Circle cx={-6} cy={-14} r={6} fill={color} />
      <Circle cx={-8} cy={-15} r={1} fill="#2A2530" />
      <Stroke d="M-1-5q4 3 8-1" color="#1C2B3A" width={1.2} opacity={0.15} />
    </G>
  );
});
