import { StyleSheet, View } from 'react-native';
import { getMoodCheckInPage } from '../../database/moodRepository.js';
import { getCreationTimestamp } from '../../domain/entries.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { formatDayName, formatLocalTime } from '../../utils/formatting.js';
import { GroupedEntryList } from '../entries/GroupedEntryList.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { Button, Card, EmptyState, Screen, ScreenHeader, Typography } from '../ui/index.js';
import { MOOD_LABELS } from './moodLabels.js';

export function MoodHistoryScreen({ navigation }) {
  const today = useLocalDate();
  const query = usePagedDatabaseQuery(['moodCheckIns'], getMoodCheckInPage);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Mood history" onBack={navigation.goBack} />}
      action={<Button label="Check in now" onPress={() => navigation.navigate('MoodCheckIn')} />}
    >
      <GroupedEntryList
        query={query}
        formatGroupTitle={(localDate) => formatDayName(localDate, today)}
        renderEntry={(checkIn) => (
          <CheckInCard
            checkIn={checkIn}
            onPress={() => navigation.navigate('MoodCheckIn', { checkInId: checkIn.id })}
          />
        )}
        entryHeight={74}
        emptyState={
          <EmptyState
            title="No check-ins yet"
            message="It takes two taps, and every kind of day is welcome here."
          />
        }
      />
    </Screen>
  );
}

function CheckInCard({ checkIn, onPress }) {
  const { score, tags, note } = checkIn;
  const time = formatLocalTime(getCreationTimestamp(checkIn));
  return (
    <Card
      label={[MOOD_LABELS[score], time, ...tags].join(', ')}
      accessibilityHint={note}
      onPress={onPress}
      style={styles.card}
    >
      <MoodFace score={score} size={44} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="bodyStrong">{MOOD_LABELS[score]}</Typography>
          <Typography variant="secondary">{time}</Typography>
        </View>
        {tags.length > 0 && (
          <Typography variant="secondary" color="green">
            {tags.join(' · ')}
          </Typography>
        )}
        {note !== '' && (
          <Typography variant="secondary" numberOfLines={2}>
            {note}
          </Typography>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingVertical: 14, paddingLeft: 14 },
  text: { flex: 1, justifyContent: 'center' },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
