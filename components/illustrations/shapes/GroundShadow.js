import { memo } from 'react';
import { Ellipse } from 'react-native-svg';

/** The shadow under an object that stands at the bottom center of a 100×100 box. */
export const GroundShadow = memo(function GroundShadow({ radius }) {
  return <Ellipse cx={50} cy={95.5} rx={radius} ry={4} fill="#1C2B3A" opacity={0.12} />;
});
