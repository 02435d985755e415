import { memo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { GroundShadow } from '../shapes/GroundShadow.js';
import { PawPrint } from '../shapes/PawPrint.js';

export const GiftBase = memo(function GiftBase({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <GroundShadow radius={34} />
      <Path d="M23 54H77V90q0 5-5 5H28q-5 0-5-5Z" fill="#DE8A70" />
      <Rect x={23} y={53} width={54} height={7} rx={1} fill="#C4614B" />
      <Rect x={44} y={53} width={12} height={42} fill="#EDC46E" />
      <Rect x={44} y={53} width={12} height={7} fill="#D9AC55" />
      <PawPrint x={33} y={70} scale={0.8} angle={-15} color="#FBE3D4" />
      <PawPrint x={35} y={86} scale={0.65} angle={15} color="#FBE3D4" />
      <PawPrint x={65} y={69} scale={0.65} angle={-10} color="#FBE3D4" />
      <PawPrint x={67} y={84} scale={0.8} angle={18} color="#FBE3D4" />
    </Svg>
  );
});
