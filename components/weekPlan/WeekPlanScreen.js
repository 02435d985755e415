import { getWeekPlan } from '../../database/weekPlanRepository.js';
import { WEEK_PLAN_REWARD_COINS } from '../../domain/weekPlan.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { ActivityRow } from '../home/ActivityRow.js';
import {
  Button,
  ListGroup,
  QueryView,
  Screen,
  ScreenHeader,
  Skeleton,
  Typography,
} from '../ui/index.js';
import { WeekPlanProgress } from './WeekPlanProgress.js';

const SKELETON = (
  <>
    <Skeleton height={43} />
    <Skeleton height={474} />
  </>
);

export function WeekPlanScreen({ navigation }) {
  const weekPlanQuery = useDatabaseQuery(['weekPlan'], getWeekPlan);
  return (
    <Screen
      header={<ScreenHeader title="Your first week" onBack={navigation.goBack} />}
      action={
        weekPlanQuery.data?.isComplete && (
          <Button
            icon="star"
            label="Celebrate"
            onPress={() => navigation.replace('WeekPlanCelebration')}
          />
        )
      }
    >
      <Typography color="textSecondary">
        {`Seven small steps, in any order and with no deadline. ${WEEK_PLAN_REWARD_COINS} coins wait at the end.`}
      </Typography>
      <QueryView query={weekPlanQuery} skeleton={SKELETON}>
        {(weekPlan) => (
          <>
            <WeekPlanProgress weekPlan={weekPlan} />
            <ListGroup>
              {weekPlan.tasks.map(({ kind, title, description, isDone }) => (
                <ActivityRow
                  key={kind}
                  kind={kind}
                  title={title}
                  subtitle={isDone ? 'Done' : description}
                  isDone={isDone}
                />
              ))}
            </ListGroup>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
