import { StyleSheet, View } from 'react-native';
import { RADII } from './theme.js';
import { useColors } from './useTheme.js';

export function ProgressBar({ label, value, maximum, color = 'green', height = 6, style }) {
  const colors = useColors();
  const percentage = Math.min(100, (100 * value) / maximum);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      // The native props are integers, and their conversion throws on a fraction.
      aria-valuemax={Math.round(maximum)}
      aria-valuenow={Math.round(value)}
      style={[styles.track, { height, backgroundColor: colors.surfaceVariant }, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
