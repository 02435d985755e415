import { memo } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { Flower } from '../../shapes/Flower.js';
import { Koi } from '../../shapes/Koi.js';
import { LilyPad } from '../../shapes/LilyPad.js';

export const KoiPondRug = memo(function KoiPondRug() {
  return (
    <G>
      <Path d="M1 52C0 28 22 17 44 20S99 14 99 48C99 76 76 82 54 80S2 84 1 52Z" fill="#C3DCDD" />
      <Path d="M5 52C4 32 24 21 44 24S95 19 95 48C95 72 75 78 54 76S6 80 5 52Z" fill="#6CA3BE" />
      <Ellipse cx={50} cy={50} rx={17} ry={11} fill="none" stroke="#A5CDDC" strokeWidth={1.1} />
      <Ellipse cx={50} cy={50} rx={9} ry={5.5} fill="none" stroke="#A5CDDC" strokeWidth={1.1} />
      <Koi x={23} y={60} angle={215} color="#F09E58" patchColor="#FFF1DE" />
      <Koi x={78} y={56} angle={125} color="#FFF7EC" patchColor="#DE7355" />
      <LilyPad x={28} y={36} radius={8} />
      <LilyPad x={68} y={32} radius={6} />
      <LilyPad x={54} y={69} radius={5} />
      <Flower x={25} y={35} radius={5.5} petalCount={7} color="#F6C3BC" />
    </G>
  );
});
