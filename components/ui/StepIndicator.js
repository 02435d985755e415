import { StyleSheet, View } from 'react-native';
import { MAXIMUM_FONT_SCALES, RADII } from './theme.js';
import { Typography } from './Typography.js';
import { useColors } from './useTheme.js';

export function StepIndicator({
  stepIndex,
  stepCount,
  color = 'green',
  isCountVisible = true,
  style,
}) {
  const colors = useColors();
  const countText = `${stepIndex + 1} of ${stepCount}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${countText}`}
      style={[styles.row, style]}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: colors[index <= stepIndex ? color : 'outline'] },
          ]}
        />
      ))}
      {isCountVisible && (
        <Typography
          variant="secondary"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
          style={styles.count}
        >
          {countText}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  segment: { flex: 1, height: 5, borderRadius: RADII.pill },
  count: { marginLeft: 7 },
});
