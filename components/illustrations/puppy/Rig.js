import { Animated, StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';

const RIG_SIZE = 240;

/** One static SVG layer that fills the rig. */
export function RigLayer({ transform, children }) {
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${RIG_SIZE} ${RIG_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <G transform={transform}>{children}</G>
    </Svg>
  );
}

/**
 * Applies an animated `transform` to its layers around `pivot`, in rig coordinates. The native
 * driver animates views and not SVG attributes, so each moving part is a view.
 */
export function RigJoint({ size, pivot, transform, children }) {
  const [offsetX, offsetY] = pivot.map((coordinate) => (coordinate / RIG_SIZE - 0.5) * size);
  const pivotedTransform = [
    { translateX: offsetX },
    { translateY: offsetY },
    ...transform,
    { translateX: -offsetX },
    { translateY: -offsetY },
  ];
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: pivotedTransform }]}>
      {children}
    </Animated.View>
  );
}

export const MIRROR_TRANSFORM = `translate(${RIG_SIZE} 0) scale(-1 1)`;

/** Draws its children and their reflection in the vertical axis of the rig. */
export function MirroredPair({ children }) {
  return (
    <>
      {children}
      <G transform={MIRROR_TRANSFORM}>{children}</G>
    </>
  );
}
