import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { Stroke } from '../../shapes/Stroke.js';

export const CuckooClock = memo(function CuckooClock() {
  return (
    <G>
      <Stroke d="M36 70V82M64 70V76M50 70V90" color="#B98B38" width={1.4} />
      <Ellipse cx={36} cy={87} rx={3.6} ry={7} fill="#8A6A48" />
      <Ellipse cx={64} cy={81} rx={3.6} ry={7} fill="#8A6A48" />
      <Circle cx={50} cy={92} r={6} fill="#D9AC55" />
      <Path d="M25 30L50 9L75 30V70H25Z" fill="#7FA79B" />
      <Stroke d="M18 34L50 7L82 34" color="#B4604A" width={7} />
      <Rect x={20} y={67} width={60} height={6} rx={3} fill="#B98755" />
      <Path d="M42 35V27a8 8 0 0 1 16 0v8Z" fill="#3B5A5A" />
      <Circle cx={50} cy={29} r={5.5} fill="#F0C977" />
      <Path d="M54.5 26.5l6 2l-6 2Z" fill="#D4765F" />
      <Circle cx={52} cy={27.5} r={1} fill="#2A2530" />
      <Rect x={39} y={33.5} width={22} height={2.5} rx={1.2} fill="#B98755" />
      <Circle cx={50} cy={52} r={13.5} fill="#FCF5E9" />
      <Stroke d="M50 41v1.5M50 61.5V63M39 52h1.5M59.5 52H61" color="#C99B62" width={1.4} />
      <Stroke d="M45 48L50 52L57 46" color="#35507A" width={1.9} />
      <Flower x={31} y={61} radius={3.5} />
      <Flower x={69} y={61} radius={3.5} />
    </G>
  );
});
