import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { GradientRect } from '../shapes/GradientRect.js';
import { Stroke } from '../shapes/Stroke.js';
import { Toadstool } from '../shapes/Toadstool.js';

export const WhisperWoods = memo(function WhisperWoods() {
  return (
    <G>
      <GradientRect width={350} height={200} topColor="#F8E2B8" bottomColor="#FBF2DC" />
      {/* Distant trees */}
      <Stroke
        d="M72 20V150M124 10V150M176 10V150M226 10V150M278 20V150"
        color="#E3CBA0"
        width={9}
      />
      <Path d="M160 30h26l66 120H122Z" fill="#FFFBEA" opacity={0.55} />
      <Path
        d="M0 0H350V50q-24 22-52 4q-26 16-50-6q-30 12-52-8q-26 14-50 0q-24 22-52 8Q60 74 0 56Z"
        fill="#EFC984"
      />
      <Path
        d="M0 136q26-26 56-8q30-18 58 2q60-12 116 0q28-22 58-6q34-18 62 6V200H0Z"
        fill="#C5C88F"
      />
      {/* Ground and trail */}
      <Path d="M0 160Q170 134 350 160V200H0Z" fill="#9DB07C" />
      <Path d="M110 200Q150 166 168 147h18Q200 170 246 200Z" fill="#E6CC9C" />
      {/* Near trees */}
      <Path
        d="M20 30H52Q47 140 62 168q1 5-14 2q-12 7-26 0q-17 3-16-2Q25 140 20 30ZM300 30h26q-3 110 12 134q1 5-12 2q-12 6-24 0q-15 3-14-2Q303 140 300 30Z"
        fill="#96683F"
      />
      <Stroke d="M48 84Q72 78 84 50M302 97Q280 90 256 90" color="#96683F" width={7} />
      <Path d="M0 0H126q6 24-16 30q-2 28-32 24Q58 72 36 56Q14 66 0 54Z" fill="#D98853" />
      <Path d="M350 0H232q-6 24 18 28q4 26 34 22q22 20 44 4q12 6 22 2Z" fill="#E5A45C" />
      <Path
        d="M0 0H82q0 22-24 22Q44 44 22 32Q8 38 0 32ZM350 0H284q2 20 24 18q16 22 42 12Z"
        fill="#C4694A"
      />
      <Ellipse cx={35} cy={112} rx={7} ry={11} fill="#5F402A" />
      {/* Owl */}
      <Path d="M263 64l6 3h8l6-3v15q0 10-10 10t-10-10Z" fill="#8A7A78" />
      <Circle cx={269} cy={73} r={4} fill="#FFF7EC" />
      <Circle cx={277} cy={73} r={4} fill="#FFF7EC" />
      <Stroke d="M269 73h.1M277 73h.1" color="#2A2530" width={2.8} />
      <Path d="M271 77h4l-2 4Z" fill="#E9BE62" />
      {/* Toadstools and leaves */}
      <Toadstool x={78} y={184} scale={1.2} />
      <Toadstool x={58} y={191} scale={0.8} />
      <Toadstool x={284} y={186} scale={1} />
      <Path
        d="M100 92q10-4 10 7q-10 3-10-7ZM240 118q-9-3-9 7q9 2 9-7ZM310 188q7-8 14 0q-7 6-14 0ZM18 188q7-8 14 0q-7 6-14 0ZM248 172q6-7 12 0q-6 5-12 0Z"
        fill="#D98853"
      />
    </G>
  );
});
