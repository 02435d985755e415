import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Stroke } from '../../shapes/Stroke.js';

export const RainBoots = memo(function RainBoots() {
  return (
    <G>
      <GroundShadow radius={38} />
      <G transform="rotate(7 76 95)">
        <Stroke d="M76 94V16a6 6 0 0 0-12 0" color="#8A6A48" width={3} />
        <Path d="M64 32q6 4 12-2q6 6 12 2L78 88H74Z" fill="#5C9C93" />
        <Path d="M72 33l4-3l4 3L76 88Z" fill="#8FC2B7" />
        <Stroke d="M69 54q7 3 14 0" color="#FCF5E9" width={2.6} />
      </G>
      <Path d="M46 46H69L67 89H33q-2-12 14-15Z" fill="#D9A03C" />
      <Rect x={44} y={43} width={27} height={6} rx={3} fill="#B4513D" />
      <Rect x={32} y={87} width={36} height={5} rx={2} fill="#7A5537" />
      <Path d="M27 50H52L50 92H12q-2-14 16-16Z" fill="#F0C255" />
      <Rect x={25} y={47} width={29} height={6} rx={3} fill="#D4765F" />
      <Rect x={11} y={90} width={40} height={5.5} rx={2.5} fill="#8A6A48" />
      <Stroke d="M17 85q2-4 7-4.5" color="#FFF3D4" width={2.2} />
      <Flower x={39.5} y={66} radius={6.5} centerColor="#D4765F" />
    </G>
  );
});
