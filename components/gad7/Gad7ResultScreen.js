import { getGad7Result } from '../../database/gad7Repository.js';
import { getComparedResults } from '../../domain/gad7Schedule.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { Button, QueryView, Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { Gad7NextSteps } from './Gad7NextSteps.js';
import { Gad7ResultView } from './Gad7ResultView.js';
import { useGad7Schedule } from './useGad7Schedule.js';

const SKELETON = (
  <>
    <Skeleton height={94} />
    <Skeleton height={290} />
  </>
);

export function Gad7ResultScreen({ navigation, route }) {
  const { resultId } = route.params;
  const resultQuery = useDatabaseQuery(['gad7Result', resultId], (database) =>
    getGad7Result(database, resultId),
  );

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      action={<Button label="See my progress" onPress={() => navigation.popTo('Progress')} />}
    >
      <QueryView query={resultQuery} skeleton={SKELETON}>
        {(result) => <StoredResult result={result} />}
      </QueryView>
    </Screen>
  );
}

function StoredResult({ result }) {
  const { query, schedule } = useGad7Schedule();
  const { baselineResult } = getComparedResults(schedule);
  const entry = schedule.find(({ checkpoint }) => checkpoint === result.checkpoint);

  return (
    <QueryView query={query} skeleton={SKELETON}>
      {() => (
        <Gad7ResultView
          result={result}
          baselineResult={result.checkpoint === 'day1' ? null : baselineResult}
          isLate={entry?.status === 'late'}
        >
          <Gad7NextSteps answers={result.answers} schedule={schedule} />
        </Gad7ResultView>
      )}
    </QueryView>
  );
}
