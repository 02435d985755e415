import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Leaf } from '../../shapes/Leaf.js';

export const RubberPlant = memo(function RubberPlant() {
  return (
    <G>
      <GroundShadow radius={22} />
      <Leaf x={50} y={72} angle={-48} length={44} color="#5B9276" />
      <Leaf x={50} y={72} angle={46} length={46} color="#5B9276" />
      <Leaf x={50} y={72} angle={-22} length={60} color="#7FB291" />
      <Leaf x={50} y={72} angle={22} length={62} color="#6FA384" />
      <Leaf x={50} y={72} angle={0} length={70} color="#4F876C" />
      <Path d="M35 72h30l-4 22q-.5 2-3 2H42q-2.5 0-3-2Z" fill="#C97B5D" />
      <Rect x={32} y={67} width={36} height={8} rx={3} fill="#D98F70" />
    </G>
  );
});
