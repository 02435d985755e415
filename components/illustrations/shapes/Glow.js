import { memo, useId } from 'react';
import { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';

export const Glow = memo(function Glow({ x, y, radius, color = '#FFE29A' }) {
  const gradientId = useId();
  return (
    <G>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={color} stopOpacity={0.75} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${gradientId})`} />
    </G>
  );
});
