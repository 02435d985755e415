import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { GroundShadow } from '../../shapes/GroundShadow.js';
import { PawPrint } from '../../shapes/PawPrint.js';
import { Stroke } from '../../shapes/Stroke.js';

export const CozyArmchair = memo(function CozyArmchair() {
  return (
    <G>
      <GroundShadow radius={40} />
      <Stroke d="M24 84l-3 10M76 84l3 10" color="#8A6A48" width={4.5} />
      <Path d="M20 70V40Q20 20 50 20T80 40V70Z" fill="#4F8A82" />
      <Stroke d="M36 35v.1M50 33v.1M43 44v.1M57 44v.1" color="#3E746D" width={3} />
      <Path d="M59 20Q70 21 76 27V54H59Z" fill="#EBA793" />
      <Stroke
        d="M60 45H75M60 49H75M61 55v3M65.5 55v3M70 55v3M74.5 55v3"
        color="#FCF0D8"
        width={1.5}
      />
      <Rect x={18} y={72} width={64} height={15} rx={5} fill="#3E746D" />
      <Rect x={23} y={65} width={54} height={13} rx={6} fill="#78ADA3" />
      <Path d="M30 46Q42 47 52 43Q52 55 56 65Q44 65 33 68Q33 56 30 46Z" fill="#EDC46E" />
      <PawPrint x={43} y={56} scale={1.1} angle={-8} color="#FFF7EC" />
      <Path
        d="M9 60a8.5 8.5 0 0 1 17 0V86H19q-6 0-6-6V67Q9 65 9 60ZM91 60a8.5 8.5 0 0 0-17 0V86h7q6 0 6-6V67Q91 65 91 60Z"
        fill="#5F9C92"
      />
    </G>
  );
});
