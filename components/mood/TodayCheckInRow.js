import { StyleSheet, View } from 'react-native';
import { getLatestMoodCheckIn } from '../../database/moodRepository.js';
import { getCreationTimestamp } from '../../domain/entries.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { formatLocalTime } from '../../utils/formatting.js';
import { Icon, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import { MOOD_LABELS } from './moodLabels.js';

/** Renders nothing without a check-in today, or after a failed query, which the history reports. */
export function TodayCheckInRow() {
  const today = useLocalDate();
  const { data: checkIn } = useDatabaseQuery(['latestMoodCheckIn', today], (database) =>
    getLatestMoodCheckIn(database, today),
  );
  if (!checkIn) {
    return null;
  }
  const time = formatLocalTime(getCreationTimestamp(checkIn));
  return (
    <View style={styles.row}>
      <Icon name="check" size={15} color="green" />
      <Typography
        variant="secondary"
        maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
        style={styles.text}
      >
        {`Checked in at ${time} · ${MOOD_LABELS[checkIn.score]}`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 7, marginTop: 8, marginBottom: -4 },
  text: { flex: 1 },
});
