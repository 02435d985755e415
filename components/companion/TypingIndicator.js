import { Animated, StyleSheet, View } from 'react-native';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useOscillation } from '../../hooks/useOscillation.js';
import { useStyles } from '../ui/index.js';
import { Bubble } from './Bubble.js';

const PERIOD_MS = 1800;

// Each dot is opaque at its own point of the oscillation.
const PEAKS = [0, 0.5, 1];
const DIM_OPACITY = 0.35;

export function TypingIndicator() {
  const styles = useStyles(createStyles);
  const progress = useOscillation({ periodMs: PERIOD_MS, isRunning: useIsScreenVisible() });
  const interpolateOpacity = (peak) =>
    progress.interpolate({
      inputRange: PEAKS,
      outputRange: PEAKS.map((value) => (value === peak ? 1 : DIM_OPACITY)),
    });

  return (
    <Bubble label="The companion is typing">
      <View style={styles.dots}>
        {PEAKS.map((peak) => (
          <Animated.View key={peak} style={[styles.dot, { opacity: interpolateOpacity(peak) }]} />
        ))}
      </View>
    </Bubble>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dots: { height: 23, flexDirection: 'row', alignItems: 'center', gap: 6 },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.textSecondary },
  });
