import { memo } from 'react';
import { Path } from 'react-native-svg';

export const Sparkle = memo(function Sparkle({ x, y, radius, color = '#F4E3B5' }) {
  return (
    <Path
      d="M0-10Q0 0 10 0Q0 0 0 10Q0 0-10 0Q0 0 0-10Z"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={color}
    />
  );
});
