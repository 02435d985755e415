import { memo } from 'react';
import { Circle, G } from 'react-native-svg';

import { Cloud } from '../../shapes/Cloud.js';
import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Star } from '../../shapes/Star.js';
import { Stroke } from '../../shapes/Stroke.js';

export const MoonMobile = memo(function MoonMobile() {
  return (
    <G>
      <Stroke d="M50 0V58M15 40V60M31 33V76M69 33V50M85 40V70" color="#B99B6E" width={1.1} />
      <Stroke d="M13 41Q50 20 87 41" color="#B98755" width={3.2} />
      <Circle cx={50} cy={30} r={3.4} fill="#D4765F" />
      <CrescentMoon x={50} y={70} radius={15} color="#E9BE62" />
      <Star x={15} y={65} radius={9} color="#E5977F" />
      <Star x={31} y={82} radius={7} color="#7FB2A6" />
      <Star x={85} y={76} radius={8.5} color="#A9A4D6" />
      <Cloud x={59} y={51} scale={0.48} color="#94BBD6" />
      <Circle cx={31} cy={52} r={2} fill="#E9BE62" />
      <Circle cx={85} cy={56} r={2} fill="#7FB2A6" />
    </G>
  );
});
