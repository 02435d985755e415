import { memo } from 'react';
import { Circle, Ellipse, G } from 'react-native-svg';

export const Flower = memo(function Flower({
  x,
  y,
  radius,
  petalCount = 5,
  color = '#FFF7EC',
  centerColor = '#D9AC55',
}) {
  const petalAngles = Array.from({ length: petalCount }, (_, index) => (index * 360) / petalCount);
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / 10})`}>
      {petalAngles.map((angle) => (
        <Ellipse
          key={angle}
          cx={0}
          cy={-6}
          rx={0.6 + 15 / petalCount}
          ry={4}
          fill={color}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle cx={0} cy={0} r={3.6} fill={centerColor} />
    </G>
  );
});
