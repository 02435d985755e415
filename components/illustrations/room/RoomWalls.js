import { memo } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { Stroke } from '../shapes/Stroke.js';
import { ROOM_WIDTH } from './roomLayout.js';

const STRIPE_INTERVAL = 40;

function createStripesPath({ x, width }) {
  return Array.from(
    { length: Math.ceil(width / STRIPE_INTERVAL) },
    (_, index) => `M${x + 6 + index * STRIPE_INTERVAL} 0h18v262h-18Z`,
  ).join('');
}

/** Extends past both sides of the room by `margin`, in room coordinates. */
export const RoomWalls = memo(function RoomWalls({ palette, margin }) {
  const span = { x: -margin, width: ROOM_WIDTH + 2 * margin };
  const seamsPath = [340, 366, 398].map((y) => `M${span.x} ${y}h${span.width}`).join('');
  return (
    <G>
      <Rect {...span} height={320} fill={palette.wall} />
      <Path d={createStripesPath(span)} fill={palette.stripe} />
      <Rect {...span} y={262} height={58} fill={palette.wainscot} />
      <Rect {...span} y={258} height={6} fill={palette.trim} />
      <Rect {...span} y={310} height={11} fill={palette.trim} />
      <Rect {...span} y={320} height={110} fill={palette.floor} />
      <Stroke
        d={`${seamsPath}M70 321l-5 19M250 321l3 19M340 340l8 26M24 366l-12 32M370 366l12 32`}
        color={palette.floorSeam}
        width={1.5}
      />
    </G>
  );
});
