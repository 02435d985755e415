import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../shapes/Stroke.js';

const STRIPES_PATH = Array.from(
  { length: 10 },
  (_, index) => `M${6 + index * 40} 0h18v262h-18Z`,
).join('');

export const RoomWalls = memo(function RoomWalls({ palette }) {
  return (
    <G>
      <Rect width={390} height={320} fill={palette.wall} />
      <Path d={STRIPES_PATH} fill={palette.stripe} />
      <Rect y={262} width={390} height={58} fill={palette.wainscot} />
      <Rect y={258} width={390} height={6} fill={palette.trim} />
      <Rect y={310} width={390} height={11} fill={palette.trim} />
      <Rect y={320} width={390} height={110} fill={palette.floor} />
      <Stroke
        d="M0 340H390M0 366H390M0 398H390M70 321l-5 19M250 321l3 19M340 340l8 26M24 366l-12 32M370 366l12 32"
        color={palette.floorSeam}
        width={1.5}
      />
    </G>
  );
});
