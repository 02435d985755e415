import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from './theme.js';
import { useColors } from './useTheme.js';

/** Loading placeholder: `count` blocks with the dimensions of the final content. */
export function Skeleton({ height = 88, count = 1, radius = RADII.card, style }) {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.stack, style]}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={{ height, borderRadius: radius, backgroundColor: colors.surfaceVariant }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.gap } });
