import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDailyMoodAverages } from '../../database/moodRepository.js';
import { calculateMeanMood } from '../../domain/moodTrend.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { addCalendarDays } from '../../utils/dates.js';
import {
  Card,
  EmptyState,
  Heading,
  QueryView,
  SPACING,
  SegmentedControl,
  Skeleton,
  Typography,
} from '../ui/index.js';
import { MoodHistoryLink } from './MoodHistoryLink.js';
import { MOOD_LABELS } from './moodLabels.js';
import { MoodTrendChart } from './MoodTrendChart.js';

const DAY_COUNTS = [7, 30, 90];
const DEFAULT_DAY_COUNT = 30;
const MINIMUM_DAY_COUNT = 2;
const RANGE_OPTIONS = DAY_COUNTS.map((dayCount) => ({
  value: dayCount,
  label: `${dayCount} days`,
}));

const getStartDate = (endDate, dayCount) => addCalendarDays(endDate, 1 - dayCount);

export function MoodTrendCard() {
  const navigation = useNavigation();
  const endDate = useLocalDate();
  const query = useDatabaseQuery(['dailyMoodAverages', endDate], (database) =>
    getDailyMoodAverages(database, {
      startDate: getStartDate(endDate, DAY_COUNTS.at(-1)),
      endDate,
    }),
  );

  return (
    <QueryView
      query={query}
      errorMessage="Your moods didn’t load. Nothing is lost."
      skeleton={<Skeleton height={336} />}
    >
      {(dailyAverages) => (
        <Card>
          {dailyAverages.length >= MINIMUM_DAY_COUNT ? (
            <MoodTrend dailyAverages={dailyAverages} endDate={endDate} />
          ) : (
            <EmptyState
              title={dailyAverages.length === 0 ? 'No moods here yet' : 'One day so far'}
              message="Check in on two days to see your trend."
              actionLabel="Check in now"
              onAction={() => navigation.navigate('MoodCheckIn')}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

function MoodTrend({ dailyAverages, endDate }) {
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const startDate = getStartDate(endDate, dayCount);
  const visibleAverages = dailyAverages.filter(({ localDate }) => localDate >= startDate);
  const isEmpty = visibleAverages.length === 0;

  return (
    <View style={styles.trend}>
      <View>
        <View style={styles.header}>
          <Typography
            variant="overline"
            style={styles.overline}
          >{`Mood · ${dayCount} days`}</Typography>
          <MoodHistoryLink />
        </View>
        <Heading variant="section">
          {isEmpty
            ? 'No check-ins lately'
            : `${MOOD_LABELS[Math.round(calculateMeanMood(visibleAverages))]} on average`}
        </Heading>
        <Typography variant="secondary">
          {isEmpty
            ? 'A longer range shows your earlier ones.'
            : 'Each dot is a day you checked in.'}
        </Typography>
      </View>
      <MoodTrendChart dailyAverages={visibleAverages} startDate={startDate} dayCount={dayCount} />
      <SegmentedControl
        label="Mood range"
        options={RANGE_OPTIONS}
        value={dayCount}
        onChange={setDayCount}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: SPACING.gap },
  header: { flexDirection: 'row', alignItems: 'center', marginTop: -14, marginBottom: -10 },
  overline: { flex: 1 },
});
