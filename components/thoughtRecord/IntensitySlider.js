import { StyleSheet, View } from 'react-native';
import { MAXIMUM_INTENSITY } from '../../domain/thoughtRecord.js';
import { Card, Typography } from '../ui/index.js';
import { StyledSlider } from './StyledSlider.js';

const STEP_SIZE = 5;
const DELTAS_BY_ACTION = { increment: STEP_SIZE, decrement: -STEP_SIZE };
const ACCESSIBILITY_ACTIONS = Object.keys(DELTAS_BY_ACTION).map((name) => ({ name }));

export function IntensitySlider({ label, value, trailing, onChange }) {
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
        <StyledSlider
          value={value}
          maximumValue={MAXIMUM_INTENSITY}
          step={STEP_SIZE}
          onValueChange={(nextValue) => onChange(Math.round(nextValue))}
        />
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
});
