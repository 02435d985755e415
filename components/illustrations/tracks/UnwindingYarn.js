import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { Sparkle } from '../shapes/Sparkle.js';
import { Stroke } from '../shapes/Stroke.js';

export function UnwindingYarn() {
  return (
    <G>
      <Rect width={160} height={96} fill="#E5E3F1" />
      <Path d="M0 96V74Q80 64 160 72V96Z" fill="#CBC8E4" />
      <Ellipse cx={58} cy={80} rx={25} ry={4} fill="#1C2B3A" opacity={0.12} />
      <Stroke
        d="M62 78C84 84 110 76 110 58C110 46 94 46 94 58C94 78 132 84 132 68C132 60 122 60 122 68C122 80 142 82 162 80"
        color="#6C69A0"
        width={2.4}
      />
      <G transform="translate(58 53) rotate(-24)">
        <Circle r={27} fill="#6C69A0" />
        <Stroke
          d="M-4-17Q8-20 17-17M-4-9Q10-13 22-9M-4-1Q12-5 24-1M-4 7Q12 3 23 7"
          color="#A9A6D4"
          width={1.8}
        />
        <Path d="M-10 14Q8 9 24.2 12A27 27 0 0 1-4 26.7Z" fill="#55537C" />
        <Stroke d="M7 15Q7 19 5.5 23M14 15Q14 17 13 20" color="#8E8BC0" width={1.8} />
        <Path d="M0-27A27 27 0 0 0 0 27Q8 0 0-27Z" fill="#8E8BC0" />
        <Stroke
          d="M-6-22Q0 0-6 22M-13-19Q-8 0-13 19M-19.5-13Q-17 0-19.5 13"
          color="#CBC8E8"
          width={1.8}
        />
      </G>
      <Sparkle x={102} y={30} radius={6} color="#D9AC55" />
      <Sparkle x={138} y={48} radius={4} color="#FFFFFF" />
    </G>
  );
}
