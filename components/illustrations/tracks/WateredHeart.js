import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { Sparkle } from '../shapes/Sparkle.js';
import { Stroke } from '../shapes/Stroke.js';

export function WateredHeart() {
  return (
    <G>
      <Rect width={160} height={96} fill="#F6E0E2" />
      <Path d="M0 96V86Q90 70 160 82V96Z" fill="#E5B6BC" />
      <G transform="translate(48 40) rotate(26)">
        <Stroke d="M-11-7C-24-9-24 9-12 8" color="#3E7E76" width={3} />
        <Path d="M10 3L25-11l2.5 3L12 11Z" fill="#5F978D" />
        <Stroke d="M24-14l6 7" color="#3E7E76" width={3.4} />
        <Path d="M-11-12H11L13 11Q13 14 10 14H-10Q-13 14-13 11Z" fill="#5F978D" />
        <Stroke d="M-11-12H11" color="#3E7E76" width={3} />
        <Stroke d="M-6-5L-7 8" color="#A4C6B8" width={2} />
      </G>
      <Stroke
        d="M82 44l2 2.5M79 51l1 3M86 52l1 3M82 60l.5 3M88 62l.5 3M85 70v3"
        color="#8FAECB"
        width={1.9}
      />
      <Ellipse cx={106} cy={84} rx={16} ry={3.4} fill="#C98F98" />
      <Stroke d="M106 83Q104 72 108 60" color="#3E7E76" width={2.4} />
      <Path d="M105 79Q94 80 92 70Q103 69 105 79Z" fill="#5F978D" />
      <Path d="M106 76Q109 66 121 68Q118 78 106 76Z" fill="#3E7E76" />
      <G transform="translate(108 63) rotate(8)">
        <Path d="M0 0C-22-12-17-28-7-27Q-2-26.5 0-21Q2-26.5 7-27C17-28 22-12 0 0Z" fill="#C9605B" />
        <Stroke d="M-11-18Q-11-22-7.5-22.5" color="#F0B1A8" width={2} />
      </G>
      <Sparkle x={138} y={54} radius={4.5} color="#FFFFFF" />
    </G>
  );
}
