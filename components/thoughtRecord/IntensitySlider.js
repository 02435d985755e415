import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { MAXIMUM_INTENSITY } from '../../domain/thoughtRecord.js';
import { Card, SIZES, Typography, useColors } from '../ui/index.js';

const STEP_SIZE = 5;
const DELTAS_BY_ACTION = { increment: STEP_SIZE, decrement: -STEP_SIZE };
const ACCESSIBILITY_ACTIONS = Object.keys(DELTAS_BY_ACTION).map((name) => ({ name }));

export function IntensitySlider({ label, value, trailing, onChange }) {
  const colors = useColors();

  function handleAccessibilityAction({ nativeEvent }) {
    const nextValue = value + DELTAS_BY_ACTION[nativeEvent.actionName];
    onChange(Math.min(MAXIMUM_INTENSITY, Math.max(0, nextValue)));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Typography aria-hidden variant="display" style={styles.value}>
          {value}
        </Typography>
        {trailing}
      </View>
      {/* iOS derives the adjustable trait from accessibilityRole, and none from role="slider". */}
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAXIMUM_INTENSITY}
        aria-valuenow={value}
        aria-valuetext={`${value} out of ${MAXIMUM_INTENSITY}`}
      >
        <View aria-hidden>
          <Slider
            value={value}
            maximumValue={MAXIMUM_INTENSITY}
            step={STEP_SIZE}
            tapToSeek
            thumbSize={28}
            thumbTintColor={colors.green}
            minimumTrackTintColor={colors.green}
            maximumTrackTintColor={colors.outline}
            onValueChange={(nextValue) => onChange(Math.round(nextValue))}
            style={styles.slider}
          />
        </View>
      </View>
      <View style={styles.row}>
        <Typography variant="secondary">Not at all</Typography>
        <Typography variant="secondary">The most ever</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  value: { fontSize: 52, lineHeight: 58 },
  slider: { height: SIZES.touchTarget },
});
