import { StyleSheet, View } from 'react-native';
import { MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';

/** Takes the free height, and centers the phase's countdown over the artwork in `children`. */
export function GuideFrame({ guide, isSmall = false, children }) {
  const { phaseLabel, phase } = guide;
  return (
    <View
      accessible
      role="img"
      aria-label={`Breathing guide: ${phaseLabel}`}
      style={[styles.frame, isSmall && styles.smallFrame]}
    >
      {children}
      <Typography
        variant={isSmall ? 'title' : 'display'}
        color="ink"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        style={!isSmall && styles.count}
      >
        {phase.remainingSeconds}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    maxHeight: 340,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  smallFrame: { minHeight: 96 },
  count: { fontSize: 52, lineHeight: 62 },
});
