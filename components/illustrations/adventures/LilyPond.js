import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { Cloud } from '../shapes/Cloud.js';
import { Duck } from '../shapes/Duck.js';
import { Flower } from '../shapes/Flower.js';
import { GradientRect } from '../shapes/GradientRect.js';
import { LilyPad } from '../shapes/LilyPad.js';
import { Stroke } from '../shapes/Stroke.js';

export const LilyPond = memo(function LilyPond() {
  return (
    <G>
      <GradientRect width={350} height={130} topColor="#D5CDE9" bottomColor="#FDE6D2" />
      <Circle cx={112} cy={82} r={24} fill="#FFF2C9" />
      <Cloud x={30} y={36} scale={0.9} />
      <Cloud x={166} y={26} scale={0.7} />
      <Path d="M0 100Q50 76 120 98T350 88V130H0Z" fill="#B2CDB0" />
      <GradientRect y={114} width={350} height={86} topColor="#B5DADB" bottomColor="#78B0C2" />
      <Path d="M240 122q40-22 110-20v28q-60 4-110-8Z" fill="#8FBB97" />
      <Path d="M308 120q8-34 0-70h14q-2 40 8 72Z" fill="#8A6A48" />
      <Path d="M252 62C246 4 340-8 350 24V66Q300 46 252 62Z" fill="#6FA384" />
      <Stroke d="M256 56q-4 20-2 38M280 50q-4 24-2 50M344 50q3 24 2 48" color="#6FA384" width={9} />
      <Stroke
        d="M274 32q-10 26-7 54M296 24q-8 30-5 62M310 28q-4 20-4 42M326 26q8 28 7 58"
        color="#8DBB9B"
        width={7}
      />
      <Duck x={62} y={134} scale={1} color="#FFFAF1" />
      <Duck x={90} y={136} scale={0.55} color="#F7D774" />
      <Duck x={109} y={134} scale={0.55} color="#F7D774" />
      <LilyPad x={272} y={152} radius={19} aspectRatio={3} />
      <LilyPad x={318} y={170} radius={16} aspectRatio={3} />
      <LilyPad x={68} y={162} radius={14} aspectRatio={3} />
      <Path d="M268 151q-12-1-13-11q8 0 13 6q5-6 13-6q-1 10-13 11Z" fill="#EFA9A6" />
      <Path d="M268 151q-10-8 0-18q10 10 0 18Z" fill="#FBD5CE" />
      <Path d="M0 184Q60 186 110 172T240 174T350 192V200H0Z" fill="#83B391" />
      <Stroke
        d="M16 190V140M28 190q0-24 4-38M22 190q-6-24-16-30M34 190q2-14 10-20"
        color="#4F876C"
        width={2}
      />
      <Stroke d="M16 132v14M33 146l-2 12" color="#8A5A38" width={5.5} />
      <Flower x={88} y={190} radius={4.5} />
      <Flower x={262} y={191} radius={4.5} />
    </G>
  );
});
