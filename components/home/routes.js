import { QuestsSheet } from '../quests/QuestsSheet.js';
import { ReflectionSheet } from '../reflections/ReflectionSheet.js';
import { ReflectionsScreen } from '../reflections/ReflectionsScreen.js';
import { GiftSheet } from '../rewards/GiftSheet.js';
import { WeekPlanCelebrationSheet } from '../weekPlan/WeekPlanCelebrationSheet.js';
import { WeekPlanScreen } from '../weekPlan/WeekPlanScreen.js';

export const HOME_ROUTES = [
  { name: 'DailyGift', component: GiftSheet, isSheet: true },
  { name: 'Quests', component: QuestsSheet, isSheet: true },
  { name: 'GoalReflection', component: ReflectionSheet, isSheet: true },
  { name: 'GoalReflections', component: ReflectionsScreen },
  { name: 'WeekPlan', component: WeekPlanScreen },
  { name: 'WeekPlanCelebration', component: WeekPlanCelebrationSheet, isSheet: true },
];
