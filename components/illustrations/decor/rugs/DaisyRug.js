import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { Stroke } from '../../shapes/Stroke.js';

export const DaisyRug = memo(function DaisyRug() {
  return (
    <G transform="translate(50 50) scale(1 0.68)">
      <Flower x={0} y={0} radius={50} petalCount={12} color="#D9B9A5" />
      <Circle cx={0} cy={0} r={38} fill="#D9B9A5" />
      <Flower x={0} y={0} radius={47} petalCount={12} color="#FFF9EE" />
      <Circle cx={0} cy={0} r={25} fill="#EDBE5A" />
      <Circle
        cx={0}
        cy={0}
        r={21}
        fill="none"
        stroke="#FFF3D4"
        strokeWidth={1.3}
        strokeDasharray="2 3"
        strokeLinecap="round"
      />
      <Stroke
        d="M-8-7h.1M3-11h.1M11-2h.1M0 0h.1M-11 5h.1M-2 11h.1M8 8h.1"
        color="#D19E3C"
        width={2.6}
      />
    </G>
  );
});
