import { useWindowDimensions } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_FONT_SCALES } from './theme.js';

const MINIMUM_HEIGHT_PER_FONT_SCALE = 400;

/** Returns false where large text fills a short screen, and artwork would displace a control. */
export function useHasArtworkSpace() {
  const { height } = useViewport();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALES.text);
  return height >= fontScale * MINIMUM_HEIGHT_PER_FONT_SCALE;
}
