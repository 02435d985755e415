import { memo } from 'react';
import { Circle, Ellipse, G } from 'react-native-svg';

export const PawPrint = memo(function PawPrint({ x, y, scale = 1, angle = 0, color, opacity }) {
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}
      fill={color}
      opacity={opacity}
    >
      <Ellipse cx={0} cy={2.4} rx={3.4} ry={2.7} />
      <Circle cx={-4.3} cy={-1} r={1.4} />
      <Circle cx={-1.6} cy={-3.5} r={1.4} />
      <Circle cx={1.6} cy={-3.5} r={1.4} />
      <Circle cx={4.3} cy={-1} r={1.4} />
    </G>
  );
});
