import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { PawPrint } from '../../shapes/PawPrint.js';
import { Stroke } from '../../shapes/Stroke.js';

export const PawPennant = memo(function PawPennant() {
  return (
    <G>
      <Stroke d="M23 21L50 5L77 21" color="#A07143" width={1.6} />
      <Circle cx={50} cy={5} r={2.8} fill="#D9AC55" />
      <Path d="M23 21H77V67L50 86L23 67Z" fill="#C4614B" />
      <Stroke
        d="M28 30V64.5L50 80L72 64.5V30"
        color="#F7D9C4"
        width={1.3}
        strokeDasharray="2.5 3.5"
      />
      <PawPrint x={50} y={49} scale={2.7} color="#FCF5E9" />
      <Rect x={15} y={18} width={70} height={6} rx={3} fill="#B98755" />
      <Path d="M48 88h4l3 10H45Z" fill="#E5C37E" />
      <Circle cx={50} cy={87} r={3} fill="#D9AC55" />
    </G>
  );
});
