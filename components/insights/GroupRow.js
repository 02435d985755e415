import { StyleSheet, View } from 'react-native';
import { RADII, Typography, useStyles } from '../ui/index.js';

const MISSING_VALUE_TEXT = 'Too few to say';

/** One group with a bar. valueText is null for a group below the minimum size. */
export function GroupRow({ leading, name, sampleText, valueText, unitText, fraction }) {
  const styles = useStyles(createStyles);
  const hasValue = valueText !== null;
  const resultText = hasValue ? `${valueText} ${unitText}` : MISSING_VALUE_TEXT;
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, ${sampleText}: ${resultText}`}
      style={styles.row}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.labels}>
          <View style={styles.names}>
            <Typography variant="secondaryStrong" style={styles.name}>
              {name}
            </Typography>
            <Typography variant="caption">{sampleText}</Typography>
          </View>
          <Typography variant={hasValue ? 'secondaryStrong' : 'caption'}>
            {valueText ?? MISSING_VALUE_TEXT}
          </Typography>
        </View>
        <View style={styles.track}>
          {hasValue && <View style={[styles.fill, { width: `${100 * fraction}%` }]} />}
        </View>
      </View>
    </View>
  );
}

const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'baseline',
  columnGap: 7,
};

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    content: { flex: 1, gap: 5 },
    labels: { ...WRAPPING_ROW, justifyContent: 'space-between' },
    names: { ...WRAPPING_ROW, flexShrink: 1 },
    name: { maxWidth: '100%' },
    track: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.surfaceVariant },
    fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.green },
  });
