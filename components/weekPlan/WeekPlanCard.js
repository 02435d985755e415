import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActivityRow } from '../home/ActivityRow.js';
import { Button, Divider, SectionCard } from '../ui/index.js';
import { WeekPlanProgress } from './WeekPlanProgress.js';

export function WeekPlanCard({ weekPlan }) {
  const navigation = useNavigation();
  const nextTask = weekPlan.tasks.find((task) => !task.isDone);
  return (
    <SectionCard
      title="Your first week"
      detail={`${weekPlan.doneCount} of ${weekPlan.tasks.length}`}
    >
      <WeekPlanProgress weekPlan={weekPlan} style={styles.progress} />
      {nextTask ? (
        <>
          <ActivityRow
            kind={nextTask.kind}
            title={nextTask.title}
            subtitle={nextTask.description}
          />
          <Divider />
          <Button
            isSmall
            variant="text"
            label="See all seven steps"
            onPress={() => navigation.navigate('WeekPlan')}
          />
        </>
      ) : (
        <Button
          isSmall
          icon="star"
          label="Celebrate"
          onPress={() => navigation.navigate('WeekPlanCelebration')}
          style={styles.celebrationButton}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: 12, marginBottom: 4 },
  celebrationButton: { marginVertical: 12 },
});
