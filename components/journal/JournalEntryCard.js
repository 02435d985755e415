import { StyleSheet, View } from 'react-native';
import { getCreationDate, getCreationTimestamp } from '../../domain/entries.js';
import { getWallClockDate } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Card, MAXIMUM_FONT_SCALES, RADII, Typography, useStyles } from '../ui/index.js';

export function JournalEntryCard({ entry, onPress }) {
  const styles = useStyles(createStyles);
  const { title, excerpt } = entry;
  const localDate = getCreationDate(entry);
  return (
    <Card
      label={`${title || excerpt}, ${formatLocalDate(localDate, 'long')}`}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.dateTile}>
        <Typography
          variant="captionStrong"
          color="gold"
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}
        >
          {formatLocalDate(localDate, 'weekday')}
        </Typography>
        <Typography variant="cardTitle" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {getWallClockDate(getCreationTimestamp(entry)).getUTCDate()}
        </Typography>
      </View>
      <View style={styles.text}>
        {title !== '' && (
          <Typography variant="cardTitle" numberOfLines={2}>
            {title}
          </Typography>
        )}
        {excerpt !== '' && (
          <Typography variant={title ? 'secondary' : 'body'} numberOfLines={2}>
            {excerpt}
          </Typography>
        )}
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
    dateTile: {
      minWidth: 50,
      alignItems: 'center',
      paddingVertical: 8,
      borderRadius: RADII.tile,
      backgroundColor: colors.goldContainer,
    },
    text: { flex: 1, gap: 2 },
  });
