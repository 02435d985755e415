import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gad7MissedRow } from '../gad7/Gad7MissedRow.js';
import { Gad7Prompt } from '../gad7/Gad7Prompt.js';
import { SpecialQuestCard } from '../quests/SpecialQuestCard.js';
import { ListGroup, ListRow, SPACING } from '../ui/index.js';
import { WeekPlanCard } from '../weekPlan/WeekPlanCard.js';
import { DailyInsightCard } from './DailyInsightCard.js';
import { GoalsCard } from './GoalsCard.js';
import { HomeActions } from './HomeActions.js';

export function HomeSections({ homeState, gad7Schedule }) {
  // False on the first render, so the first frame does not wait for the off-screen sections.
  const hasRendered = useDeferredValue(true, false);
  return (
    <View style={styles.sections}>
      <Gad7Prompt schedule={gad7Schedule} />
      <HomeActions homeState={homeState} />
      <GoalsCard goals={homeState.goals} reflectedGoalKinds={homeState.reflectedGoalKinds} />
      {hasRendered && <DeferredSections homeState={homeState} />}
    </View>
  );
}

function DeferredSections({ homeState: { localDate, pet, weekPlan, questBoard } }) {
  const navigation = useNavigation();
  return (
    <>
      <DailyInsightCard localDate={localDate} />
      {weekPlan && <WeekPlanCard weekPlan={weekPlan} />}
      <SpecialQuestCard quests={questBoard.quests} localDate={localDate} />
      <Gad7MissedRow />
      <ListGroup>
        <ListRow
          icon="map"
          tone="green"
          title="Stories"
          subtitle={`Where ${pet.name} has been`}
          onPress={() => navigation.navigate('AdventureStories')}
        />
        <ListRow
          icon="feather"
          tone="purple"
          title="Reflections"
          subtitle="What you noticed along the way"
          onPress={() => navigation.navigate('GoalReflections')}
        />
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  sections: { gap: 12, paddingHorizontal: SPACING.screen, paddingVertical: 12 },
});
