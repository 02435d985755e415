import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Icon, Typography } from '../ui/index.js';
import { BENEFITS } from './benefits.js';

const COLUMN_WIDTHS = ['54%', '45%'];

export function BenefitGrid() {
  const { hasLargeText, isNarrow } = useViewport();
  return (
    <View style={styles.grid}>
      {BENEFITS.map(({ title }, index) => (
        <View
          key={title}
          style={[styles.benefit, { width: hasLargeText ? '100%' : COLUMN_WIDTHS[index % 2] }]}
        >
          <Icon name="check" size={16} color="green" />
          <Typography
            variant={isNarrow ? 'caption' : 'secondary'}
            color="textPrimary"
            style={styles.title}
          >
            {title}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginBottom: 4 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
});
