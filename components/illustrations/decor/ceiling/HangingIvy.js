import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

// [x, y, angle]
const LEAVES = [
  [33, 55, 70],
  [25, 61, 40],
  [29, 69, -35],
  [22, 75, 40],
  [27, 83, -30],
  [24, 89, 15],
  [67, 55, -70],
  [75, 61, -40],
  [72, 69, 30],
  [78, 75, -25],
  [41, 56, 150],
  [50, 55, 180],
  [59, 56, 210],
  [43, 57, 15],
  [57, 57, -20],
];

export const HangingIvy = memo(function HangingIvy() {
  return (
    <G>
      <Stroke d="M50 0V22L33 58M50 22V58M50 22L67 58" color="#B99B6E" width={1.6} />
      <Circle cx={50} cy={22} r={3} fill="#B98755" />
      <Path d="M31 56H69C69 86 31 86 31 56Z" fill="#D98F70" />
      <Stroke d="M33 59L41 71L50 60L59 71L67 59M41 71L50 79L59 71" color="#FCF0D8" width={1.4} />
      <Stroke d="M50 80l-3 12M50 80V94M50 80l3 12" color="#B99B6E" width={1.6} />
      <Circle cx={50} cy={80} r={2.6} fill="#B98755" />
      <Stroke
        d="M38 55C20 54 30 68 25 75S27 84 24 90M62 55C80 54 71 68 78 76"
        color="#4C7F66"
        width={1.4}
      />
      {LEAVES.map(([x, y, angle], index) => (
        <Path
          key={index}
          d="M0 0C-8-5-8 6 0 10C8 6 8-5 0 0Z"
          transform={`translate(${x} ${y}) rotate(${angle})`}
          fill={index % 2 === 0 ? '#5B9276' : '#86B796'}
        />
      ))}
    </G>
  );
});
