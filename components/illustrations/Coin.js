import { memo } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { PawPrint } from './shapes/PawPrint.js';

export const Coin = memo(function Coin({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20">
      <Circle cx={10} cy={10} r={10} fill="#D9AC55" />
      <PawPrint x={10} y={10} color="#FFF3D4" />
    </Svg>
  );
});
