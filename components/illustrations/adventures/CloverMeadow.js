import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Cloud } from '../shapes/Cloud.js';
import { Flower } from '../shapes/Flower.js';
import { GradientRect } from '../shapes/GradientRect.js';
import { PineTree } from '../shapes/PineTree.js';
import { Stroke } from '../shapes/Stroke.js';

export const CloverMeadow = memo(function CloverMeadow() {
  return (
    <G>
      <GradientRect width={350} height={200} topColor="#BFDDE8" bottomColor="#FBEFD5" />
      <Circle cx={280} cy={52} r={22} fill="#FCE09A" />
      <Cloud x={36} y={34} scale={1.2} />
      <Cloud x={190} y={22} scale={0.8} />
      {/* Mountains and hills */}
      <Path d="M0 130L60 78L104 116L150 84L244 150H0Z" fill="#A6BFCB" />
      <Path d="M0 140Q90 104 190 134T350 118V200H0Z" fill="#A9CBA6" />
      <PineTree x={292} y={92} height={52} color="#5B9276" />
      <PineTree x={322} y={74} height={68} color="#4F876C" />
      <PineTree x={30} y={100} height={46} color="#5B9276" />
      {/* Foreground */}
      <Path d="M0 168Q120 138 350 164V200H0Z" fill="#83B391" />
      <Path d="M120 200Q170 170 232 154l12 1Q206 176 200 200Z" fill="#F0DDB6" />
      <Flower x={40} y={182} radius={5} />
      <Flower x={72} y={171} radius={4} />
      <Flower x={94} y={189} radius={4.5} color="#F6C3BC" />
      <Flower x={262} y={184} radius={5} />
      <Flower x={298} y={174} radius={4} color="#F6C3BC" />
      <Flower x={326} y={189} radius={5} />
      <Stroke
        d="M17 190l-2-5M20 190l2-6M57 193l-2-5M60 193l2-6M283 193l-2-5M286 193l2-6"
        color="#5B9276"
        width={1.4}
      />
      {/* Butterfly */}
      <G transform="translate(86 142) rotate(20)">
        <Path d="M0 0C-4-12-15-6-8 0Q-4 2 0 0Q4 2 8 0C15-6 4-12 0 0Z" fill="#E5977F" />
        <Path d="M0 0C-11 0-6 11 0 2C6 11 11 0 0 0Z" fill="#F6C3BC" />
        <Stroke d="M0 4V-3l-2-4M0-3l2-4" color="#7A5537" width={1.2} />
      </G>
    </G>
  );
});
