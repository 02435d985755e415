import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { ENERGY_PER_GOAL } from '../../domain/goals.js';
import { Button, Divider, SectionCard } from '../ui/index.js';
import { ACTIVITIES } from './activities.js';
import { ActivityRow } from './ActivityRow.js';

const ENERGY_LABEL = `+${ENERGY_PER_GOAL} energy`;

function formatGoalSubtitle({ isDone, hasReflection }) {
  if (!isDone) {
    return ENERGY_LABEL;
  }
  return hasReflection ? 'Done · reflection saved' : `Done · ${ENERGY_LABEL}`;
}

export function GoalsCard({ goals, reflectedGoalKinds }) {
  const navigation = useNavigation();
  const doneGoals = goals.filter((goal) => goal.isDone);
  const unreflectedGoal = doneGoals.findLast((goal) => !reflectedGoalKinds.includes(goal.kind));

  return (
    <SectionCard title="Today’s goals" detail={`${doneGoals.length} of ${goals.length}`}>
      {goals.map(({ kind, isDone }, index) => (
        <Fragment key={kind}>
          {index > 0 && <Divider />}
          <ActivityRow
            kind={kind}
            title={ACTIVITIES[kind].goalTitle}
            subtitle={formatGoalSubtitle({
              isDone,
              hasReflection: reflectedGoalKinds.includes(kind),
            })}
            isDone={isDone}
          />
          {kind === unreflectedGoal?.kind && (
            <Button
              isSmall
              variant="tonal"
              icon="feather"
              label="Add a reflection"
              accessibilityHint="Optional"
              onPress={() => navigation.navigate('GoalReflection', { kind })}
              style={styles.reflectionButton}
            />
          )}
        </Fragment>
      ))}
    </SectionCard>
  );
}

const styles = StyleSheet.create({ reflectionButton: { marginBottom: 12 } });
