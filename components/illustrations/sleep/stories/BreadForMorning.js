import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { CrescentMoon } from '../../shapes/CrescentMoon.js';
import { GradientRect } from '../../shapes/GradientRect.js';
import { Sparkle } from '../../shapes/Sparkle.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';

const WHEAT_ANGLES = [-18, 0, 18];

export const BreadForMorning = memo(function BreadForMorning() {
  return (
    <G>
      <GradientRect width={350} height={160} topColor="#4A3140" bottomColor="#9A5F4A" />
      <Halo x={175} y={130} radius={130} />
      {/* Window */}
      <Circle cx={175} cy={62} r={42} fill="#24335C" stroke="#D9B07C" strokeWidth={5} />
      <CrescentMoon x={192} y={44} radius={10} />
      <Sparkle x={156} y={46} radius={3.5} />
      <Sparkle x={152} y={76} radius={2} />
      <Sparkle x={196} y={78} radius={2.5} />
      <Stroke d="M175 21v82M134 62h82" color="#D9B07C" width={2.5} />
      {/* Shelf and utensils */}
      <Rect x={14} y={50} width={18} height={24} rx={4} fill="#D8C3A0" />
      <Rect x={38} y={57} width={22} height={17} rx={4} fill="#7F9C94" />
      <Stroke d="M16 49h14M41 56h16M6 76h62" color="#3B2630" width={4} />
      <Stroke d="M286 42h52" color="#3B2630" width={3} />
      <Stroke d="M298 42v28M324 42v54" color="#C9975F" width={3} />
      <Ellipse cx={298} cy={76} rx={6} ry={9} fill="#C9975F" />
      <Rect x={319} y={53} width={10} height={34} rx={3} fill="#D9B07C" />
      {/* Table */}
      <Rect y={152} width={350} height={30} fill="#B98355" />
      <Rect y={180} width={350} height={20} fill="#5C3A32" />
      <Ellipse cx={175} cy={166} rx={88} ry={7} fill="#5C3A32" opacity={0.22} />
      {/* Jug of wheat */}
      {WHEAT_ANGLES.map((angle) => (
        <G key={angle} transform={`translate(106 134) rotate(${angle})`}>
          <Stroke d="M0 0v-48" color="#E5C37E" width={1.2} />
          <Stroke d="M-3-30l3 4l3-4M-3-36l3 4l3-4M-3-42l3 4l3-4" color="#E5C37E" width={2.6} />
        </G>
      ))}
      <Stroke d="M96 132q-14 2-3 18" color="#5F8582" width={3.5} />
      <Path d="M95 124h23l-3 9q10 12 4 27q-2 4-13 4t-13-4q-6-15 4-27Z" fill="#749B95" />
      {/* Loaves */}
      <Path d="M208 160c-3-32 56-32 53 0q0 5-26 5t-27-5Z" fill="#C9853F" />
      <Stroke d="M228 142l16 10M245 142l-16 10" color="#F3D9A4" width={3} />
      <Path d="M128 161c-4-56 96-56 92 0q0 8-46 8t-46-8Z" fill="#E2A55A" />
      <Path d="M128 156q46 12 92 0v5q0 8-46 8t-46-8Z" fill="#CE8C45" />
      <Stroke
        d="M148 144q2-9 10-15M168 146q2-12 11-20M189 147q2-9 8-15"
        color="#FBE9C0"
        width={4.5}
      />
      <Stroke
        d="M118 172h.1M126 175h.1M228 173h.1M238 171h.1M246 174h.1"
        color="#FFF7EC"
        width={1.8}
      />
    </G>
  );
});
