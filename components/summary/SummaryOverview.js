import { keepPreviousData } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { getSummary } from '../../database/summaryRepository.js';
import { MAXIMUM_SUMMARY_RECORD_COUNT, SUMMARY_WEEK_COUNTS } from '../../domain/summary.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { formatCount } from '../../utils/formatting.js';
import { ReportPages } from '../illustrations/ReportPages.js';
import {
  Card,
  Heading,
  ListGroup,
  ListRow,
  QueryView,
  SPACING,
  SegmentedControl,
  Skeleton,
  Typography,
} from '../ui/index.js';

const PERIOD_OPTIONS = SUMMARY_WEEK_COUNTS.map((weekCount) => ({
  value: weekCount,
  label: `Last ${weekCount} weeks`,
}));

function SummaryContents({ summary: { gad7Results, sos, dailyMoods } }) {
  return (
    <ListGroup>
      <ListRow
        icon="bar-chart-2"
        tone="gold"
        title="GAD-7 scores and answers"
        subtitle={`${formatCount(gad7Results.length, 'check')}, starting with day 1`}
      />
      <ListRow
        icon="life-buoy"
        tone="red"
        title="SOS, and how you felt after"
        subtitle={formatCount(sos.sessionCount, 'session')}
      />
      <ListRow
        icon="trending-up"
        title="Mood trend"
        subtitle={`${formatCount(dailyMoods.length, 'day')} with a check-in`}
      />
    </ListGroup>
  );
}

export function SummaryOverview({ today, weekCount, selectedRecordCount, onWeekCountChange }) {
  const { isNarrow, hasLargeText } = useViewport();
  const summaryQuery = useDatabaseQuery(
    ['summary', today, weekCount],
    (database) => getSummary(database, { today, weekCount }),
    { placeholderData: keepPreviousData },
  );

  return (
    <View style={styles.stack}>
      <Card tone="gold" style={styles.introduction}>
        <View style={styles.text}>
          <Heading variant="section">For your doctor or therapist</Heading>
          <Typography variant="secondary" color="textPrimary">
            A short PDF, made on this phone. Your journal, notes and chats are never in it.
          </Typography>
        </View>
        {!hasLargeText && <ReportPages width={isNarrow ? 76 : 108} />}
      </Card>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={weekCount}
        onChange={onWeekCountChange}
      />
      <QueryView query={summaryQuery} skeleton={<Skeleton height={208} />}>
        {(summary) => <SummaryContents summary={summary} />}
      </QueryView>
      <View style={styles.recordsHeading}>
        <Heading variant="section">Add thought records</Heading>
        <Typography variant="secondary">
          {selectedRecordCount === 0
            ? `Only if you want to. Pick up to ${MAXIMUM_SUMMARY_RECORD_COUNT}.`
            : `${selectedRecordCount} of ${MAXIMUM_SUMMARY_RECORD_COUNT} picked. Every step is included, and long answers are shortened to fit.`}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.gap },
  introduction: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1, gap: 4 },
  recordsHeading: { marginTop: 6 },
});
