import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

export const GUIDE_SIZE = 320;

const VIEW_BOX = `${-GUIDE_SIZE / 2} ${-GUIDE_SIZE / 2} ${GUIDE_SIZE} ${GUIDE_SIZE}`;

/** An SVG layer that fills its parent, with the origin at its center. */
export function GuideLayer({ children }) {
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
