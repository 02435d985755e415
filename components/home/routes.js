import { QuestsSheet } from '../quests/QuestsSheet.js';
import { ReflectionSheet } from '../reflections/ReflectionSheet.js';
import { ReflectionsScreen } from '../reflections/ReflectionsScreen.js';
import { GiftSheet } from '../rewards/GiftSheet.js';
import { WeekPlanCelebrationSheet } from '../weekPlan/WeekPlanCelebrationSheet.js';
import { WeekPlanScreen } from '../weekPlan/WeekPlanScreen.js';

export const HOME_ROUTES = [
  { name: 'DailyGift', getComponent: () => GiftSheet, isSheet: true },
  { name: 'Quests', getComponent: () => QuestsSheet, isSheet: true },
  { name: 'GoalReflection', getComponent: () => ReflectionSheet, isSheet: true },
  { name: 'GoalReflections', getComponent: () => ReflectionsScreen },
  { name: 'WeekPlan', getComponent: () => WeekPlanScreen },
  { name: 'WeekPlanCelebration', getComponent: () => WeekPlanCelebrationSheet, isSheet: true },
];
