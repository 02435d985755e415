import { useViewport } from '../../contexts/ViewportContext.js';
import { ROOM_WIDTH } from '../illustrations/room/roomLayout.js';
import { RADII } from '../ui/index.js';

const WIDTH_TO_SCREEN_HEIGHT_RATIO = 0.43;

/**
 * On a short screen roomWidth shrinks, to keep the first goal in view. panelStyle overlaps the floor
 * in proportion to roomWidth, so that the panel never covers the rug.
 */
export function useRoomLayout() {
  const { width, height, isExpanded } = useViewport();
  const roomWidth = isExpanded ? width : Math.min(width, WIDTH_TO_SCREEN_HEIGHT_RATIO * height);
  const overlap = Math.round((RADII.sheet * roomWidth) / ROOM_WIDTH);
  return {
    roomWidth,
    panelStyle: {
      marginTop: -overlap,
      borderTopLeftRadius: overlap,
      borderTopRightRadius: overlap,
    },
  };
}
