import { StyleSheet, View } from 'react-native';
import { MAXIMUM_ENERGY } from '../../domain/goals.js';
import { Icon, MAXIMUM_FONT_SCALES, ProgressBar, Typography } from '../ui/index.js';

/** `children` is the text to the left of the energy value. */
export function EnergyMeter({ energy, children }) {
  return (
    <View style={styles.meter}>
      <View style={styles.row}>
        <View style={styles.title}>{children}</View>
        <Icon name="zap" size={15} color="gold" />
        <Typography
          aria-hidden
          variant="secondaryStrong"
          color="gold"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        >
          {energy}
        </Typography>
      </View>
      <ProgressBar
        label="Energy"
        value={energy}
        maximum={MAXIMUM_ENERGY}
        color="highlight"
        height={10}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  title: { flex: 1, marginRight: 8 },
});
