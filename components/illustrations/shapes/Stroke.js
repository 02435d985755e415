import { memo } from 'react';
import { Path } from 'react-native-svg';

/** An unfilled path with round caps and joins. */
export const Stroke = memo(function Stroke({ color, width, ...pathProps }) {
  return (
    <Path
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
      {...pathProps}
    />
  );
});
