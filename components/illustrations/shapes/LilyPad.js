import { memo } from 'react';
import { Path } from 'react-native-svg';

export const LilyPad = memo(function LilyPad({ x, y, radius, aspectRatio = 1 }) {
  return (
    <Path
      d="M0 0L9.4-3.4A10 10 0 1 0 9.4 3.4Z"
      transform={`translate(${x} ${y}) scale(${radius / 10} ${radius / 10 / aspectRatio})`}
      fill="#5B9A76"
    />
  );
});
