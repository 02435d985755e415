import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import { DRAWINGS_BY_DECOR_ID } from '../decor/decorDrawings.js';
import { ScaledSvg } from '../ScaledSvg.js';
import { ROOM_HEIGHT, ROOM_WIDTH, SLOT_LAYOUTS } from './roomLayout.js';
import { RoomWalls } from './RoomWalls.js';
import { RoomWindow } from './RoomWindow.js';

const LIGHT_PALETTE = {
  wall: '#F3E4CF',
  stripe: '#EFDDC4',
  wainscot: '#E6CFB0',
  trim: '#FBF3E6',
  floor: '#DDB78A',
  floorSeam: '#CFA674',
  windowFrame: '#FFFAF1',
  curtain: '#DE9F86',
  sunlightOpacity: 0.25,
};

const DARK_PALETTE = {
  wall: '#2C3A55',
  stripe: '#31405C',
  wainscot: '#243149',
  trim: '#3D4D6B',
  floor: '#4A4150',
  floorSeam: '#3F3745',
  windowFrame: '#556585',
  curtain: '#5C5A80',
  sunlightOpacity: 0.08,
};

// Rugs are drawn from above. This foreshortens them about the center of their box.
const RUG_PERSPECTIVE_TRANSFORM = 'translate(0 50) scale(1 0.4) translate(0 -50)';

function SlotDecor({ slot, decorId }) {
  const { x, y, scale } = SLOT_LAYOUTS[slot];
  const Drawing = DRAWINGS_BY_DECOR_ID[decorId];
  const slotTransform = `translate(${x} ${y}) scale(${scale})`;
  return (
    <G transform={slot === 'rug' ? `${slotTransform} ${RUG_PERSPECTIVE_TRANSFORM}` : slotTransform}>
      <Drawing />
    </G>
  );
}

/**
 * `timeOfDay` is 'day', 'dusk' or 'night'. A slot with no id in `decorIdsBySlot` stays empty. The
 * room is centered on a wall and a floor that are wallWidth wide.
 */
export const Room = memo(function Room({
  width,
  wallWidth = width,
  timeOfDay,
  hasDarkWalls,
  decorIdsBySlot,
}) {
  const palette = hasDarkWalls ? DARK_PALETTE : LIGHT_PALETTE;
  const occupiedSlots = Object.keys(SLOT_LAYOUTS).filter((slot) => decorIdsBySlot[slot]);
  const viewWidth = ROOM_WIDTH * (wallWidth / width);
  const margin = (viewWidth - ROOM_WIDTH) / 2;
  return (
    <ScaledSvg width={wallWidth} viewWidth={viewWidth} viewHeight={ROOM_HEIGHT}>
      <G transform={`translate(${margin} 0)`}>
        <RoomWalls palette={palette} margin={margin} />
        {timeOfDay !== 'night' && (
          <Path d="M140 320H250L300 430H90Z" fill="#FFF6DF" opacity={palette.sunlightOpacity} />
        )}
        <RoomWindow timeOfDay={timeOfDay} palette={palette} />
        {occupiedSlots.map((slot) => (
          <SlotDecor key={slot} slot={slot} decorId={decorIdsBySlot[slot]} />
        ))}
      </G>
    </ScaledSvg>
  );
});
