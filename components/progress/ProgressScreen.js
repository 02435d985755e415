import { findScheduleEntry } from '../../domain/gad7Schedule.js';
import { useGad7Schedule } from '../../hooks/useGad7Schedule.js';
import { GAD7_START_LABELS } from '../gad7/gad7Labels.js';
import { AdvancedInsights } from '../insights/AdvancedInsights.js';
import { MoodTrendCard } from '../mood/MoodTrendCard.js';
import { ShareSummaryButton } from '../summary/ShareSummaryButton.js';
import { Button, QueryView, Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { Gad7ComparisonCard } from './Gad7ComparisonCard.js';
import { SosRecordCard } from './SosRecordCard.js';

export function ProgressScreen({ navigation }) {
  const { query, schedule, today } = useGad7Schedule();
  const dueEntry = findScheduleEntry(schedule, 'due');
  const checkpoint = dueEntry?.checkpoint ?? 'extra';

  return (
    <Screen
      header={
        <ScreenHeader
          title="Progress"
          onBack={navigation.goBack}
          trailing={<ShareSummaryButton />}
        />
      }
      action={
        query.isSuccess && (
          <Button
            variant={dueEntry ? 'primary' : 'secondary'}
            label={GAD7_START_LABELS[checkpoint]}
            onPress={() => navigation.navigate('Gad7Questionnaire', { checkpoint })}
          />
        )
      }
    >
      <QueryView
        query={query}
        errorMessage="Your checks didn’t load. Nothing is lost."
        skeleton={<Skeleton height={380} />}
      >
        {() => <Gad7ComparisonCard schedule={schedule} today={today} />}
      </QueryView>
      <SosRecordCard />
      <MoodTrendCard />
      <AdvancedInsights />
    </Screen>
  );
}
