import { ROOM_WIDTH, SLOT_LAYOUTS } from '../illustrations/room/roomLayout.js';

const PUPPY_BOUNDS = { x: 103, y: 196, width: 185, height: 185 };
const DECOR_BOX_SIZE = 100;
// A rug is foreshortened, so it covers only the middle band of its box.
const RUG_HEIGHT_RATIO = 0.34;

/** Converts bounds in room coordinates to a style for a room that is roomWidth wide. */
function getFrame({ x, y, width, height }, roomWidth) {
  const scale = roomWidth / ROOM_WIDTH;
  return {
    position: 'absolute',
    left: x * scale,
    top: y * scale,
    width: width * scale,
    height: height * scale,
  };
}

export function getPuppyFrame(roomWidth) {
  return getFrame(PUPPY_BOUNDS, roomWidth);
}

export function getSlotFrame(slot, roomWidth) {
  const { x, y, scale } = SLOT_LAYOUTS[slot];
  const width = DECOR_BOX_SIZE * scale;
  const height = slot === 'rug' ? width * RUG_HEIGHT_RATIO : width;
  return getFrame({ x, y: y + (width - height) / 2, width, height }, roomWidth);
}
