import { memo } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Stroke } from '../../shapes/Stroke.js';

export const ToyBasket = memo(function ToyBasket() {
  return (
    <G>
      <GroundShadow radius={36} />
      <Circle cx={36} cy={53} r={14} fill="#C4614B" />
      <Stroke d="M24.5 49q11 2 19-6" color="#FCF5E9" width={3} />
      <G transform="rotate(24 62 50)">
        <Rect x={57} y={32} width={10} height={36} fill="#FFF7EC" />
        <Circle cx={56.5} cy={31} r={6.5} fill="#FFF7EC" />
        <Circle cx={67.5} cy={31} r={6.5} fill="#FFF7EC" />
      </G>
      <Path d="M18 62h64l-6 29q-1 4-5 4H29q-4 0-5-4Z" fill="#C99B62" />
      <Stroke
        d="M21.5 74h57M24 85h52M34 64l2 30M50 64v30M66 64l-2 30"
        color="#AD7E47"
        width={1.6}
      />
      <Rect x={14} y={57} width={72} height={9} rx={4.5} fill="#DDB47C" />
    </G>
  );
});
