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
      {/* Pond and far bank */}
      <GradientRect y={114} width={350} height={86} topColor="#B5DADB" bottomColor="#78B0C2" />
      <Path d="M240 122q40-22 110-20v28q-60 4-110-8Z" fill="#8FBB97" />
      {/* Willow */}
      <Path d="M298 120q10-30 2-70h14q-3 42 8 70q-12 4-24 0Z" fill="#8A6A48" />
      <Path
        d="M256 56C254 4 350 0 354 50V92q-5 10-9-4q-6 16-11-4q-6 8-9-14q-6 4-8-10q-10 8-20 0q-2 24-9 18q-4 24-11 8q-5 22-10 4q-11 14-11-34Z"
        fill="#5B9276"
      />
      <Path
        d="M262 46C268 6 340 4 348 44q2 30-7 18q-4 16-10-6q-6 12-11-8q-7 12-12-4q-6 18-12 4q-4 22-11 6q-5 24-11 6q-14 18-12-14Z"
        fill="#7FB291"
      />
      <Stroke
        d="M288 26Q274 38 270 60M298 24q-7 10-8 26M314 22q3 8 2 20M325 25q10 12 11 30"
        color="#B5D6B4"
        width={2.2}
        strokeDasharray="3 5"
      />
      <Stroke
        d="M261 70v38M272 74v36M283 68v32M339 72v32"
        color="#6FA384"
        width={2.6}
        strokeDasharray="3 5"
      />
      {/* Ducks and lilies */}
      <Duck x={62} y={134} scale={1} color="#FFFAF1" />
      <Duck x={90} y={136} scale={0.55} color="#F7D774" />
      <Duck x={109} y={134} scale={0.55} color="#F7D774" />
      <LilyPad x={272} y={152} radius={19} aspectRatio={3} />
      <LilyPad x={318} y={170} radius={16} aspectRatio={3} />
      <LilyPad x={68} y={162} radius={14} aspectRatio={3} />
      <Path d="M268 151q-12-1-13-11q8 0 13 6q5-6 13-6q-1 10-13 11Z" fill="#EFA9A6" />
      <Path d="M268 151q-10-8 0-18q10 10 0 18Z" fill="#FBD5CE" />
      {/* Near bank and cattails */}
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
