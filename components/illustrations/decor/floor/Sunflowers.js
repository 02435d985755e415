import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { GroundShadow } from '../../shapes/GroundShadow.js';
import { Leaf } from '../../shapes/Leaf.js';
import { PawPrint } from '../../shapes/PawPrint.js';
import { Stroke } from '../../shapes/Stroke.js';

export const Sunflowers = memo(function Sunflowers() {
  return (
    <G>
      <GroundShadow radius={26} />
      <Stroke
        d="M49 66Q47 40 51 20M45 66Q40 48 29 37M54 66Q58 52 69 42"
        color="#4C7F66"
        width={2.4}
      />
      <Leaf x={48} y={60} angle={22} length={28} color="#7FB291" />
      <Leaf x={46} y={64} angle={-62} length={27} color="#5B9276" />
      <Flower x={51} y={19} radius={17} petalCount={12} color="#EDB94E" centerColor="#7A5537" />
      <Flower x={27} y={36} radius={14} petalCount={11} color="#E5A544" centerColor="#7A5537" />
      <Flower x={71} y={41} radius={13} petalCount={11} color="#F0C460" centerColor="#7A5537" />
      <Stroke d="M35 69C16 63 17 90 34 87" color="#6A8FB0" width={3.6} />
      <Path d="M64 82L80 66l3 3L66 92Z" fill="#6A8FB0" />
      <Ellipse cx={83} cy={66} rx={3} ry={6.5} fill="#D9AC55" transform="rotate(-42 83 66)" />
      <Path d="M35 64H64l3 29q0 3-3 3H35q-3 0-3-3Z" fill="#8BAECB" />
      <Rect x={33} y={61} width={33} height={5} rx={2.5} fill="#A9C4DA" />
      <Stroke d="M35 72H64M34 89H65" color="#DCE9F2" width={1.6} />
      <PawPrint x={49.5} y={80.5} color="#DCE9F2" />
    </G>
  );
});
