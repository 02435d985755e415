import { memo } from 'react';
import { Path } from 'react-native-svg';

export const CrescentMoon = memo(function CrescentMoon({ x, y, radius, color = '#F6E7BC' }) {
  return (
    <Path
      d="M4-20A20 20 0 1 0 20 6A16 16 0 0 1 4-20Z"
      transform={`translate(${x} ${y}) scale(${radius / 20})`}
      fill={color}
    />
  );
});
