import { useViewport } from '../../contexts/ViewportContext.js';

const WIDTH_TO_SCREEN_HEIGHT_RATIO = 0.44;

/** The width of the room on Home. On a short screen it shrinks, to keep the first goal in view. */
export function useRoomWidth() {
  const { width, height, isExpanded } = useViewport();
  return isExpanded ? width : Math.min(width, WIDTH_TO_SCREEN_HEIGHT_RATIO * height);
}
