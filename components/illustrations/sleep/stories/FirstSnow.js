import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { GradientRect } from '../../shapes/GradientRect.js';
import { PawPrint } from '../../shapes/PawPrint.js';
import { PineTree } from '../../shapes/PineTree.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Snowfall } from '../Snowfall.js';

export const FirstSnow = memo(function FirstSnow() {
  return (
    <G>
      <GradientRect width={350} height={160} topColor="#27345A" bottomColor="#8B94BC" />
      <Path d="M0 118Q70 84 160 118T350 104V200H0Z" fill="#9CA8CB" />
      <Path d="M0 146Q120 124 350 144V200H0Z" fill="#C3CDE4" />
      <PineTree x={30} y={98} height={52} color="#35566A" hasSnow />
      <PineTree x={98} y={88} height={56} color="#2C4A5E" hasSnow />
      <PineTree x={258} y={104} height={42} color="#35566A" hasSnow />
      <PineTree x={316} y={88} height={62} color="#2C4A5E" hasSnow />
      {/* Barn */}
      <Path d="M144 152v-48l14-28l30-16l30 16l14 28v48Z" fill="#A34A3E" />
      <Stroke d="M140 107l16-32l32-17l32 17l16 32" color="#F3F6FB" width={7} />
      <Circle cx={188} cy={88} r={7} fill="#FCE09A" stroke="#F1E2C2" strokeWidth={2} />
      <Rect x={168} y={112} width={40} height={40} fill="#7F382F" />
      <Rect x={188} y={112} width={20} height={40} fill="#FCE09A" />
      <Stroke d="M168 152v-40h40v40M188 112v40l-20-40M168 152l20-40" color="#F1E2C2" width={2} />
      <Path d="M0 164Q110 148 190 151T350 160V200H0Z" fill="#E1E7F3" />
      <Path d="M188 151h20l34 36h-62Z" fill="#FCE09A" opacity={0.45} />
      <Stroke
        d="M276 172v-18M298 174v-18M320 176v-18M342 178v-18M270 160l80 7"
        color="#6E5A58"
        width={3}
      />
      <Stroke d="M275 153h2M297 155h2M319 157h2M341 159h2" color="#FFFFFF" width={4} />
      {/* Dog */}
      <Ellipse cx={128} cy={183} rx={24} ry={3} fill="#BCC8E2" />
      <Stroke d="M116 179q-12 1-13-10" color="#CF9450" width={5} />
      <Path d="M113 182q-2-17 12-27h13q3 10 0 23q5 0 4 4Z" fill="#E2AE68" />
      <Circle cx={133} cy={149} r={9.5} fill="#E2AE68" />
      <Stroke d="M139 149l6-2.5" color="#F6E3C0" width={7.5} />
      <Ellipse cx={127} cy={152} rx={4} ry={7.5} fill="#BF8143" />
      <Circle cx={147.5} cy={144} r={1.8} fill="#2A2530" />
      <Circle cx={136} cy={145} r={1.1} fill="#2A2530" />
      <Stroke d="M120 171q9 0 8 10" color="#CF9450" width={1.4} />
      <PawPrint x={92} y={188} scale={0.6} angle={75} color="#BCC8E2" />
      <PawPrint x={72} y={184} scale={0.6} angle={85} color="#BCC8E2" />
      <PawPrint x={52} y={190} scale={0.6} angle={75} color="#BCC8E2" />
      <Snowfall />
    </G>
  );
});
