import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

const PETAL_ANGLES = [0, 45, 90, 135, 180, 225, 270, 315];
const PETAL_PATH = 'M-8-20L-13-34C-17-54 17-54 13-34L8-20Z';

export const DaisyRug = memo(function DaisyRug() {
  return (
    <G transform="translate(50 50) scale(1 0.7)">
      {PETAL_ANGLES.map((angle) => (
        <Path key={angle} d={PETAL_PATH} fill="#EBB1A0" transform={`rotate(${angle + 22.5})`} />
      ))}
      {PETAL_ANGLES.map((angle) => (
        <Path key={angle} d={PETAL_PATH} fill="#FFF9EE" transform={`rotate(${angle})`} />
      ))}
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
