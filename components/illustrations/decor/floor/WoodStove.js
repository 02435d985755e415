import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../shapes/Glow.js';
import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Stroke } from '../../shapes/Stroke.js';

export const WoodStove = memo(function WoodStove() {
  return (
    <G>
      <GroundShadow radius={36} />
      <Stroke d="M28 84q0 6-4 10M72 84q0 6 4 10" color="#414B5C" width={5} />
      <Stroke d="M40 23C39 7 61 7 60 23" color="#8A6A48" width={2.4} />
      <Path d="M61 28l7-9l5-1l-7 17Z" fill="#B4513D" />
      <Circle cx={50} cy={17.5} r={2.4} fill="#D9AC55" />
      <Path d="M35 38C32 13 68 13 65 38Z" fill="#CF6B54" />
      <Stroke d="M40 30q0-4 3-6" color="#F7D9C4" width={1.8} />
      <Stroke d="M75 14c-2-5 6-5 4-11" color="#BDB2A6" width={1.8} />
      <Rect x={21} y={41} width={58} height={46} rx={8} fill="#5B687C" />
      <Rect x={16} y={37} width={68} height={7} rx={3.5} fill="#748297" />
      <Rect x={18} y={82} width={64} height={6} rx={3} fill="#748297" />
      <Path
        d="M31 77V62q0-12 19-12t19 12V77Z"
        fill="#56302E"
        stroke="#D9AC55"
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Glow x={50} y={64} radius={15} color="#FFB866" />
      <Path
        d="M40 74Q35 66 42 60q0 4 3 4Q45 57 51 53q0 6 5 10q2-1 2-4Q66 67 60 74Z"
        fill="#EE8E48"
      />
      <Path d="M45 74Q43 68 50 63Q57 69 55 74Z" fill="#FCE09A" />
      <Stroke d="M38 74H62" color="#8A5A38" width={3.6} />
      <Stroke d="M74 61v8" color="#D9AC55" width={2.6} />
    </G>
  );
});
