import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Stroke } from '../../shapes/Stroke.js';

export const PaperLanterns = memo(function PaperLanterns() {
  return (
    <G>
      <Stroke d="M36 0V44M73 0V32" color="#A07143" width={1.4} />
      <Ellipse cx={73} cy={47} rx={14} ry={16} fill="#F0C977" />
      <Stroke
        d="M63 37q10 3 20 0M60 44q13 3 26 0M60 51q13 3 26 0M64 58q9 2 18 0"
        color="#D9AC55"
        width={1.1}
      />
      <Stroke d="M69 31h8M69 63h8" color="#8A6A48" width={3.5} />
      <Stroke d="M73 66v8" color="#C4614B" width={1.8} />
      <Ellipse cx={36} cy={61} rx={22} ry={19} fill="#E08A72" />
      <Ellipse cx={36} cy={61} rx={14} ry={19} fill="#EBA793" />
      <Ellipse cx={36} cy={61} rx={5.5} ry={19} fill="#F6C9B0" />
      <Stroke d="M30 42H42M30 80H42" color="#8A6A48" width={4} />
      <Path d="M35 82h2l3 13H32Z" fill="#D9AC55" />
      <Circle cx={36} cy={85} r={2.4} fill="#C4614B" />
    </G>
  );
});
