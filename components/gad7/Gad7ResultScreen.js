import { getGad7Comparison } from '../../database/gad7Repository.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { useGad7Schedule } from '../../hooks/useGad7Schedule.js';
import { Button, QueryView, Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { Gad7NextSteps } from './Gad7NextSteps.js';
import { Gad7ResultView } from './Gad7ResultView.js';

const SKELETON = (
  <>
    <Skeleton height={94} />
    <Skeleton height={290} />
  </>
);

export function Gad7ResultScreen({ navigation, route }) {
  const { resultId } = route.params;
  const { query: scheduleQuery } = useGad7Schedule();
  const comparisonQuery = useDatabaseQuery(['gad7Comparison', resultId], (database) =>
    getGad7Comparison(database, resultId),
  );

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      action={<Button label="See my progress" onPress={() => navigation.popTo('Progress')} />}
    >
      <QueryView query={comparisonQuery} skeleton={SKELETON}>
        {(comparison) => (
          <QueryView query={scheduleQuery} skeleton={SKELETON}>
            {(schedule) => <ResultContent comparison={comparison} schedule={schedule} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function ResultContent({ comparison, schedule }) {
  const { checkpoint, answers } = comparison.result;
  const isLate = schedule.some(
    (entry) => entry.checkpoint === checkpoint && entry.status === 'late',
  );
  return (
    <Gad7ResultView comparison={comparison} isLate={isLate}>
      <Gad7NextSteps answers={answers} schedule={schedule} />
    </Gad7ResultView>
  );
}
