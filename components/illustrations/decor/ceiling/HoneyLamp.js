import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { Glow } from '../../shapes/Glow.js';
import { Stroke } from '../../shapes/Stroke.js';

export const HoneyLamp = memo(function HoneyLamp() {
  return (
    <G>
      <Glow x={50} y={73} radius={27} />
      <Stroke d="M50 0V46" color="#8A6A48" width={2} />
      <Circle cx={50} cy={73} r={7} fill="#FFF3CF" />
      <Path d="M24 72C24 54 36 45 50 45C64 45 76 54 76 72Z" fill="#D9AC55" />
      <Stroke d="M38 71.5Q38 52 50 45Q62 52 62 71.5M50 45V71.5" color="#B98B38" width={1.4} />
      <Rect x={45} y={40} width={10} height={7} rx={2} fill="#8A6A48" />
    </G>
  );
});
