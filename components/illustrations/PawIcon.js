import { memo } from 'react';
import Svg from 'react-native-svg';
import { PawPrint } from './shapes/PawPrint.js';

export const PawIcon = memo(function PawIcon({ size, color }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <PawPrint x={12} y={12} scale={2.2} color={color} />
    </Svg>
  );
});
