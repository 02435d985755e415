import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../shapes/Stroke.js';

export const Curtain = memo(function Curtain({ color }) {
  return (
    <G>
      <Path
        d="M118 92h30c0 50-6 90-20 116c6 16 7 36 6 54h-20c-2-20 0-38 4-54c-4-40-2-80 0-116Z"
        fill={color}
      />
      <Stroke d="M128 96q0 60-6 108M138 96q-1 56-12 108" color="#1C2B3A" width={2} opacity={0.1} />
      <Rect x={115} y={204} width={16} height={6} rx={3} fill="#D9AC55" />
    </G>
  );
});
