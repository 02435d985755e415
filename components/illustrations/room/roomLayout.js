export const ROOM_WIDTH = 390;
export const ROOM_HEIGHT = 430;

/** The origin and scale of each slot's 100×100 box in room coordinates, in paint order. */
export const SLOT_LAYOUTS = {
  wall: { x: 34, y: 128, scale: 0.8 },
  shelf: { x: 282, y: 140, scale: 0.96 },
  ceiling: { x: 189, y: 0, scale: 1 },
  rug: { x: 75, y: 240, scale: 2.4 },
  floorLeft: { x: 0, y: 226, scale: 1.14 },
  floorRight: { x: 288, y: 252, scale: 0.96 },
};
