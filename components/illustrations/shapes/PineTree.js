import { memo } from 'react';
import { G, Path } from 'react-native-svg';

/** (`x`, `y`) is the top of the tree. */
export const PineTree = memo(function PineTree({ x, y, height, color, hasSnow = false }) {
  return (
    <G
      transform={`translate(${x} ${y}) scale(${height / 50})`}
      strokeWidth={2}
      strokeLinejoin="round"
    >
      <Path
        d="M0 0l10 18h-4l8.5 15H10l8.5 17h-37L-10 33h-4.5L-6 18h-4Z"
        fill={color}
        stroke={color}
      />
      {hasSnow && <Path d="M0 0l7 13l-4-2l-3 3l-3-3l-4 2Z" fill="#E9EEF7" stroke="#E9EEF7" />}
    </G>
  );
});
