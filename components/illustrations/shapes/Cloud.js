import { memo } from 'react';
import { Path } from 'react-native-svg';

export const Cloud = memo(function Cloud({ x, y, scale, color = '#FFFFFF' }) {
  return (
    <Path
      d="M0 14a8 8 0 0 1 8-9a12 12 0 0 1 22-3a9 9 0 0 1 13 5a5 5 0 0 1 0 10H4a4 4 0 0 1-4-3Z"
      transform={`translate(${x} ${y}) scale(${scale})`}
      fill={color}
      opacity={0.9}
    />
  );
});
