import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Leaf } from '../../shapes/Leaf.js';
import { Stroke } from '../../shapes/Stroke.js';
import { Halo } from '../Halo.js';
import { NightSky } from '../NightSky.js';

const TUBES = [
  { x: 144, length: 84 },
  { x: 163, length: 72 },
  { x: 186, length: 62 },
  { x: 205, length: 50 },
];
const VINE_LEAVES = [
  { x: 52, angle: 205, length: 34 },
  { x: 66, angle: 165, length: 40 },
  { x: 86, angle: 190, length: 42 },
  { x: 92, angle: 140, length: 36 },
  { x: 256, angle: 215, length: 34 },
  { x: 262, angle: 172, length: 42 },
  { x: 288, angle: 160, length: 34 },
];

export const PorchChimes = memo(function PorchChimes() {
  return (
    <G>
      <NightSky topColor="#3D3A68" bottomColor="#E0A79C" />
      <Halo x={175} y={96} radius={84} />
      <Path d="M0 164Q70 138 160 166T350 152V200H0Z" fill="#8A6F92" />
      <Path d="M0 186Q120 164 350 184V200H0Z" fill="#5E5079" />
      {/* Porch and vine */}
      <Path d="M0 0H350V200H334V40Q330 14 300 12H50Q20 14 16 40V200H0Z" fill="#2E2846" />
      {VINE_LEAVES.map(({ x, angle, length }) => (
        <Leaf key={x} x={x} y={4} angle={angle} length={length} color="#5F9483" />
      ))}
      {/* Chimes */}
      <Stroke d="M175 12v12l-36 18M175 24l36 18M175 24v100q0 18 8 30" color="#F1E2C2" width={1} />
      {TUBES.map(({ x, length }) => (
        <G key={x} transform={`translate(${x} 44) rotate(-3)`}>
          <Stroke d="M0 0v14" color="#F1E2C2" width={1} />
          <Rect x={-4.5} y={12} width={9} height={length} rx={3} fill="#EBC677" />
          <Stroke d={`M-1.5 17v${length - 10}`} color="#FFF4D6" width={1.6} />
        </G>
      ))}
      <Rect x={133} y={40} width={84} height={8} rx={4} fill="#6E4A44" />
      <Ellipse cx={177} cy={98} rx={11} ry={4} fill="#6E4A44" />
      <Path d="M182 152c16 6 20 24 10 27s-16-12-10-27Z" fill="#F7EBD3" />
      <Stroke
        d="M120 78q-7 16 0 32M108 72q-10 22 0 44M236 72q7 16 0 32M248 66q10 22 0 44"
        color="#FFF4D6"
        width={2}
        opacity={0.4}
      />
    </G>
  );
});
