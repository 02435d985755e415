import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

export const HotAirBalloon = memo(function HotAirBalloon() {
  return (
    <G>
      <Stroke d="M50 0V20M40 70l3 13M60 70l-3 13" color="#B99B6E" width={1.2} />
      <Path d="M50 16C86 16 86 52 61 71H39C14 52 14 16 50 16Z" fill="#D4765F" />
      <Path d="M50 16C72 16 72 52 57 71H43C28 52 28 16 50 16Z" fill="#FFF7EC" />
      <Path d="M50 16C59 18 58 52 52.5 71h-5C42 52 41 18 50 16Z" fill="#5C9C93" />
      <Stroke d="M23 43q5 8 11 1q5 8 10 1q6 8 12 0q5 7 10-1q6 7 11-1" color="#D9AC55" width={1.8} />
      <Rect x={37} y={68} width={26} height={5} rx={2.5} fill="#D9AC55" />
      <Circle cx={50} cy={80.5} r={4.6} fill="#EDBB77" />
      <Ellipse cx={45.5} cy={80.5} rx={1.8} ry={3.2} fill="#B9774F" />
      <Ellipse cx={54.5} cy={80.5} rx={1.8} ry={3.2} fill="#B9774F" />
      <Stroke d="M48.3 79.5v.2M51.7 79.5v.2M50 81.3v.1" color="#2A2530" width={1.1} />
      <Path d="M41 85H59l-2 11H43Z" fill="#5C9C93" />
      <Stroke d="M43 91H57M47 86v9M53 86v9" color="#B7D2C7" width={1} />
      <Rect x={39} y={83} width={22} height={4} rx={2} fill="#3E746D" />
    </G>
  );
});
