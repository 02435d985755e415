import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { Leaf } from '../../shapes/Leaf.js';
import { LilyPad } from '../../shapes/LilyPad.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

export const GlassGarden = memo(function GlassGarden() {
  return (
    <G>
      <NightSky topColor="#14283A" bottomColor="#3C6670" />
      <CrescentMoon x={240} y={46} radius={12} />
      <Halo x={175} y={118} radius={104} color="#DDF0C0" />
      <Path
        d="M0 170V122a26 26 0 0 1 44-4a24 24 0 0 1 36 24v28ZM270 170v-30a24 24 0 0 1 34-26a28 28 0 0 1 46 0v56Z"
        fill="#21434B"
      />
      {/* Glass */}
      <Path d="M84 164v-30q0-26 30-26h122q30 0 30 26v30Z" fill="#93B891" />
      <Path d="M133 164V92a42 42 0 0 1 84 0v72Z" fill="#D5D596" />
      {/* Palm, lemon tree and fern */}
      <Stroke d="M172 162q6-30 3-62" color="#8A6A45" width={4} />
      <Path
        d="M175 100q-22-18-37 8q18-10 37-8q-24 2-26 26q10-18 26-26q16 8 26 26q-2-24-26-26q19-2 37 8q-15-26-37-8q8-16 25-18q-20-10-25 18q-5-28-25-18q17 2 25 18Z"
        fill="#3F7F62"
      />
      <Stroke d="M109 160v-18" color="#8A6A45" width={2.5} />
      <Circle cx={109} cy={136} r={14} fill="#3F7F62" />
      <Stroke d="M103 131h.1M114 130h.1M110 142h.1" color="#F6D765" width={4.5} />
      <Leaf x={241} y={166} angle={-28} length={38} color="#3F7F62" />
      <Leaf x={241} y={166} angle={28} length={38} color="#3F7F62" />
      <Leaf x={241} y={166} angle={0} length={48} color="#559672" />
      {/* Frame */}
      <Stroke
        d="M154 162V92q0-32 21-42q21 10 21 42v70M140 70h70M84 134h49M217 134h49M100 111v51M117 108v54M233 108v54M250 111v51"
        color="#FBF8EA"
        width={1}
        opacity={0.85}
      />
      <Stroke
        d="M84 162v-28q0-26 30-26h19M266 162v-28q0-26-30-26h-19M133 162V92a42 42 0 0 1 84 0v70M131 92h88M175 49V36"
        color="#FBF8EA"
        width={2.4}
      />
      <Path d="M166 51a9 8 0 0 1 18 0Z" fill="#FBF8EA" />
      <Rect y={164} width={350} height={36} fill="#17323B" />
      <Rect x={80} y={159} width={190} height={7} rx={2} fill="#C9CDBA" />
      {/* Pool and water lily */}
      <Ellipse cx={175} cy={184} rx={74} ry={11} fill="#35626A" />
      <LilyPad x={136} y={184} radius={12} aspectRatio={3} />
      <LilyPad x={214} y={185} radius={10} aspectRatio={3} />
      <Path d="M175 189q-15 1-19-9q11-1 19 9q8-10 19-9q-4 10-19 9Z" fill="#DCD9E8" />
      <Path d="M175 189q-12-4-11-15q5 1 7 5q1-6 4-9q3 3 4 9q2-4 7-5q1 11-11 15Z" fill="#FFFFFF" />
    </G>
  );
});
