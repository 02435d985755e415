import { JournalEditorScreen } from '../journal/JournalEditorScreen.js';
import { JournalListScreen } from '../journal/JournalListScreen.js';
import { MoodCheckInScreen } from '../mood/MoodCheckInScreen.js';
import { MoodHistoryScreen } from '../mood/MoodHistoryScreen.js';
import { SafetyPlanEditorScreen } from '../safetyPlan/SafetyPlanEditorScreen.js';
import { SafetyPlanItemSheet } from '../safetyPlan/SafetyPlanItemSheet.js';
import { SafetyPlanScreen } from '../safetyPlan/SafetyPlanScreen.js';
import { ThoughtRecordDetailScreen } from '../thoughtRecord/ThoughtRecordDetailScreen.js';
import { ThoughtRecordListScreen } from '../thoughtRecord/ThoughtRecordListScreen.js';
import { ThoughtRecordScreen } from '../thoughtRecord/ThoughtRecordScreen.js';
import { WorryListScreen } from '../worry/WorryListScreen.js';
import { WorryTreeScreen } from '../worry/WorryTreeScreen.js';

export const TOOLS_ROUTES = [
  { name: 'MoodCheckIn', component: MoodCheckInScreen },
  { name: 'MoodHistory', component: MoodHistoryScreen },
  // The default 50-point edge of the back swipe would overlap a slider's thumb at 0.
  {
    name: 'ThoughtRecord',
    component: ThoughtRecordScreen,
    options: { gestureResponseDistance: 20 },
  },
  { name: 'ThoughtRecordList', component: ThoughtRecordListScreen },
  { name: 'ThoughtRecordDetail', component: ThoughtRecordDetailScreen },
  { name: 'WorryTree', component: WorryTreeScreen },
  { name: 'WorryList', component: WorryListScreen },
  { name: 'JournalEditor', component: JournalEditorScreen },
  { name: 'JournalList', component: JournalListScreen },
  { name: 'SafetyPlan', component: SafetyPlanScreen },
  { name: 'SafetyPlanEditor', component: SafetyPlanEditorScreen },
  { name: 'SafetyPlanItem', component: SafetyPlanItemSheet, isSheet: true },
];
