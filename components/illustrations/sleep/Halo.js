import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

/** Three translucent concentric circles, drawn behind a light source. */
export const Halo = memo(function Halo({ x, y, radius, color = '#FCE5B8' }) {
  return (
    <G fill={color} fillOpacity={0.07}>
      <Circle cx={x} cy={y} r={radius} />
      <Circle cx={x} cy={y} r={radius * 0.78} />
      <Circle cx={x} cy={y} r={radius * 0.58} />
    </G>
  );
});
