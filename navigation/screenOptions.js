import { Animated, StyleSheet } from 'react-native';

function interpolateSlidingSheet({ current, layouts }) {
  const translateY = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.height, 0],
  });
  return {
    cardStyle: { transform: [{ translateY }] },
    overlayStyle: { opacity: current.progress },
  };
}

function interpolateFadingSheet({ current }) {
  return { cardStyle: { opacity: current.progress }, overlayStyle: { opacity: current.progress } };
}

export function getScreenOptions({ isMotionReduced }) {
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    ...(isMotionReduced && { animation: 'fade' }),
  };
}

/** A sheet is a stack screen, because a native Modal would cover the SOS button. */
export function getSheetOptions({ colors, isMotionReduced }) {
  return {
    presentation: 'transparentModal',
    gestureDirection: 'vertical',
    cardStyleInterpolator: isMotionReduced ? interpolateFadingSheet : interpolateSlidingSheet,
    cardOverlayEnabled: true,
    cardOverlay: ({ style }) => (
      <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, style]} />
    ),
  };
}
