import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { GradientRect } from '../../shapes/GradientRect.js';
import { Leaf } from '../../shapes/Leaf.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';

export const Fireside = memo(function Fireside() {
  return (
    <G>
      <GradientRect width={350} height={200} topColor="#2A2133" bottomColor="#5A3838" />
      <Rect y={172} width={350} height={28} fill="#33222A" />
      {/* Fireplace */}
      <Rect x={94} y={52} width={162} height={120} fill="#8F5142" />
      <Stroke
        d="M104 68h14M128 66h12M212 66h12M234 70h12M102 90h10M238 94h10M102 118h8M240 124h8M102 148h8M240 154h8"
        color="#A9654F"
        width={6}
      />
      <Path d="M120 172v-52a55 46 0 0 1 110 0v52Z" fill="#24181F" />
      <Rect x={84} y={44} width={182} height={10} rx={3} fill="#C9975F" />
      <Rect x={84} y={170} width={182} height={10} rx={3} fill="#A9806A" />
      {/* Candles and books */}
      <Halo x={114} y={22} radius={18} />
      <Path d="M106 24h7v20h-7ZM119 32h7v12h-7Z" fill="#F1E2C2" />
      <Path d="M109.5 13q6 9 0 9t0-9ZM122.5 21q6 9 0 9t0-9Z" fill="#FCD581" />
      <Rect x={208} y={37} width={38} height={7} rx={1.5} fill="#5F8582" />
      <Rect x={213} y={30} width={30} height={7} rx={1.5} fill="#D9AC55" />
      {/* Fire */}
      <Halo x={175} y={138} radius={76} color="#FFB05C" />
      <Path
        d="M175 160c-38 0-38-28-24-46q2 10 8 12c-4-16 6-30 18-38c-2 16 14 22 14 36q6-4 7-13c16 20 14 49-23 49Z"
        fill="#E5793F"
      />
      <Path
        d="M175 160c-24 0-24-16-17-27q3 6 8 7c-2-12 3-21 10-27c0 12 18 20 17 33q-1 14-18 14Z"
        fill="#F5B04F"
      />
      <Path d="M175 160c-14 0-10-16 1-25c2 9 16 25-1 25Z" fill="#FCE9B0" />
      <Stroke d="M143 165l62-9" color="#5C3A2C" width={10} />
      <Stroke d="M146 156l61 9" color="#7A4E36" width={10} />
      <Circle cx={207} cy={165} r={3.5} fill="#D9A86C" />
      {/* Woodpile and plant */}
      <G fill="#C9975F" stroke="#6E4A36" strokeWidth={3}>
        <Circle cx={32} cy={168} r={9} />
        <Circle cx={53} cy={168} r={9} />
        <Circle cx={42.5} cy={150} r={9} />
      </G>
      <Leaf x={308} y={160} angle={-22} length={50} color="#4F7866" />
      <Leaf x={308} y={160} angle={26} length={46} color="#4F7866" />
      <Leaf x={308} y={160} angle={2} length={64} color="#628F76" />
      <Path d="M294 154h28l-4 25h-20Z" fill="#B98355" />
      <Ellipse cx={175} cy={196} rx={96} ry={11} fill="#7D4A45" />
    </G>
  );
});
