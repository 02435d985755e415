import { memo } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Stroke } from './Stroke.js';

export const Koi = memo(function Koi({ x, y, angle, color, patchColor }) {
  return (
    <G transform={`translate(${x} ${y}) rotate(${angle})`}>
      <Path d="M-9 0l-8-5q2 5-1 10ZM5-3L0-9L-1-3ZM5 3L0 9L-1 3Z" fill={patchColor} />
      <Path d="M12 0C12-7-4-6-12 0C-4 6 12 7 12 0Z" fill={color} />
      <Ellipse cx={1} cy={-0.5} rx={3.6} ry={2.6} fill={patchColor} />
      <Stroke d="M9-2h.1M9 2h.1" color="#2A2530" width={1.3} />
    </G>
  );
});
