import { memo } from 'react';
import { Path } from 'react-native-svg';

export const Star = memo(function Star({ x, y, radius, color }) {
  return (
    <Path
      d="M0-9L2.8-3.8L8.6-2.8L4.5 1.5L5.3 7.3L0 4.7L-5.3 7.3L-4.5 1.5L-8.6-2.8L-2.8-3.8Z"
      transform={`translate(${x} ${y}) scale(${radius / 10})`}
      fill={color}
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
});
