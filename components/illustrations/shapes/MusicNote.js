import { memo } from 'react';
import { Ellipse, G } from 'react-native-svg';

import { Stroke } from './Stroke.js';

export const MusicNote = memo(function MusicNote({ x, y, color }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Stroke d="M2 0V-11L11-13V-2" color={color} width={1.7} />
      <Ellipse cx={0} cy={0} rx={2.9} ry={2.3} fill={color} />
      <Ellipse cx={9} cy={-2} rx={2.9} ry={2.3} fill={color} />
    </G>
  );
});
