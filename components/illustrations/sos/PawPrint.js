import { Circle, Ellipse, G } from 'react-native-svg';

/** About 12 units wide, centered on the origin. */
export function PawPrint(groupProps) {
  return (
    <G {...groupProps}>
      <Ellipse cy={2.4} rx={3.4} ry={2.7} />
      <Circle cx={-4.3} cy={-1} r={1.4} />
      <Circle cx={-1.6} cy={-3.5} r={1.4} />
      <Circle cx={1.6} cy={-3.5} r={1.4} />
      <Circle cx={4.3} cy={-1} r={1.4} />
    </G>
  );
}
