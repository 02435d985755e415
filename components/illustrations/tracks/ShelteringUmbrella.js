import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Flower } from '../shapes/Flower.js';
import { Stroke } from '../shapes/Stroke.js';

export function ShelteringUmbrella() {
  return (
    <G>
      <Rect width={160} height={96} fill="#D5E2EE" />
      <Stroke
        d="M16 44l-2 6M32 54l-2 6M18 66l-2 6M38 32l-2 6M56 12l-2 6M112 10l-2 6M128 24l-2 6M146 12l-2 6M146 40l-2 6M131 50l-2 6M143 64l-2 6"
        color="#8FAECB"
        width={2}
      />
      <Path d="M0 96V84Q80 70 160 84V96Z" fill="#9DB9D2" />
      <Ellipse cx={26} cy={89} rx={14} ry={2.4} fill="#D5E2EE" />
      <Ellipse cx={132} cy={88} rx={11} ry={2} fill="#D5E2EE" />
      <G transform="translate(82 50) rotate(10)">
        <Stroke d="M0-32V27a5 5 0 0 1-10 0" color="#24384E" width={2.6} />
        <Path
          d="M-36 2C-36-16-20-28 0-28S36-16 36 2Q24-6 13 2Q0-6-13 2Q-24-6-36 2Z"
          fill="#D9AC55"
        />
        <Path d="M-13 2Q-13-18 0-28Q13-18 13 2Q0-6-13 2Z" fill="#F6E3B0" />
      </G>
      <Stroke d="M97 84Q98 77 97 70" color="#3E7E76" width={1.8} />
      <Path d="M97.5 82Q99 75 106 76Q104 83 97.5 82Z" fill="#3E7E76" />
      <Flower x={97} y={67} radius={7} color="#D4846A" centerColor="#FFF3E2" />
    </G>
  );
}
