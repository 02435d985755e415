import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Stroke } from '../../shapes/Stroke.js';

export const PlushElephant = memo(function PlushElephant() {
  return (
    <G>
      <GroundShadow radius={33} />
      <Ellipse cx={50} cy={74} rx={22} ry={21} fill="#8FA6C4" />
      <Ellipse cx={50} cy={78} rx={12} ry={13} fill="#C5D4E6" />
      <Ellipse cx={22} cy={37} rx={16} ry={19} fill="#8FA6C4" />
      <Ellipse cx={78} cy={37} rx={16} ry={19} fill="#8FA6C4" />
      <Ellipse cx={23} cy={38} rx={10} ry={13} fill="#EFC0B6" />
      <Ellipse cx={77} cy={38} rx={10} ry={13} fill="#EFC0B6" />
      <Stroke d="M32 64l-5 11M68 64l5 11" color="#A3B8D2" width={10} />
      <Path d="M50 61l-12-5v12ZM50 61l12-5v12Z" fill="#C4614B" />
      <Circle cx={50} cy={62} r={3} fill="#D4765F" />
      <Ellipse cx={50} cy={38} rx={22} ry={20} fill="#A3B8D2" />
      <Stroke d="M50 41v6q1 9 10 6" color="#8099BA" width={8} />
      <Circle cx={41} cy={36} r={2.2} fill="#2A2530" />
      <Circle cx={59} cy={36} r={2.2} fill="#2A2530" />
      <Ellipse cx={36} cy={43} rx={3.6} ry={2.4} fill="#EFB0A6" />
      <Ellipse cx={64} cy={43} rx={3.6} ry={2.4} fill="#EFB0A6" />
      <Stroke d="M50 19V29M48 22h4M48 26h4" color="#7189AB" width={1.1} />
      <Circle cx={30} cy={86} r={10} fill="#A3B8D2" />
      <Circle cx={70} cy={86} r={10} fill="#A3B8D2" />
      <Circle cx={29} cy={87} r={5.8} fill="#EFC0B6" />
      <Circle cx={71} cy={87} r={5.8} fill="#EFC0B6" />
    </G>
  );
});
