import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../shapes/Glow.js';
import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Star } from '../../shapes/Star.js';
import { Stroke } from '../../shapes/Stroke.js';

export const StarryTent = memo(function StarryTent() {
  return (
    <G>
      <GroundShadow radius={46} />
      <Stroke d="M43 3L56 26M57 3L44 26" color="#A07143" width={3} />
      <Path d="M46 16h8L93 92q1 3-3 3H10q-4 0-3-3Z" fill="#8F8BC0" />
      <Path d="M50 42L73 95H27Z" fill="#4A4772" />
      <Glow x={50} y={76} radius={19} />
      <Ellipse cx={50} cy={90} rx={19} ry={5.5} fill="#E5977F" />
      <Rect
        x={42}
        y={78}
        width={17}
        height={11}
        rx={5}
        fill="#FCE5A4"
        transform="rotate(-8 50 84)"
      />
      <Path
        d="M50 42Q46 72 28 95L21 82Q39 68 50 42ZM50 42Q54 72 72 95l7-13Q61 68 50 42Z"
        fill="#C9C5E8"
      />
      <Path d="M36 36l8 3l-6 7ZM56 39l8-3l-2 10Z" fill="#F0C977" />
      <Path d="M45.5 39.5h9L50 48Z" fill="#EBA793" />
      <Stroke d="M36 36Q50 43 64 36" color="#FCF5E9" width={1.2} />
      <Stroke d="M45 16H55" color="#D9AC55" width={3} />
      <Star x={50} y={28} radius={4} color="#FCE5A4" />
      <Star x={32} y={58} radius={3.4} color="#FCE5A4" />
      <Star x={69} y={59} radius={3} color="#FCE5A4" />
      <Star x={17} y={88} radius={3} color="#FCE5A4" />
      <Star x={83} y={88} radius={3.4} color="#FCE5A4" />
    </G>
  );
});
