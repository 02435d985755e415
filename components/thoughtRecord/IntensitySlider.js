import { StyleSheet, View } from 'react-native';
import { MAXIMUM_INTENSITY } from '../../domain/thoughtRecord.js';
import { clampValue } from '../../utils/math.js';
import { AdjustableView, Card, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import { StyledSlider } from './StyledSlider.js';

const STEP_SIZE = 5;

export function IntensitySlider({ label, value, trailing, onChange }) {
  function adjustValue(direction) {
    onChange(clampValue(value + direction * STEP_SIZE, 0, MAXIMUM_INTENSITY));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Typography aria-hidden variant="display" style={styles.value}>
          {value}
        </Typography>
        {trailing}
      </View>
      <AdjustableView
        label={label}
        value={value}
        maximum={MAXIMUM_INTENSITY}
        valueText={`${value} out of ${MAXIMUM_INTENSITY}`}
        onAdjust={adjustValue}
      >
        <StyledSlider
          value={value}
          maximumValue={MAXIMUM_INTENSITY}
          step={STEP_SIZE}
          onValueChange={(nextValue) => onChange(Math.round(nextValue))}
        />
      </AdjustableView>
      <View style={styles.row}>
        <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          Not at all
        </Typography>
        <Typography variant="secondary" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          The most ever
        </Typography>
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
