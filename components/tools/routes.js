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
  { name: 'MoodCheckIn', getComponent: () => MoodCheckInScreen },
  { name: 'MoodHistory', getComponent: () => MoodHistoryScreen },
  // The default 50-point edge of the back swipe would overlap a slider's thumb at 0.
  {
    name: 'ThoughtRecord',
    getComponent: () => ThoughtRecordScreen,
    options: { gestureResponseDistance: 20 },
  },
  { name: 'ThoughtRecordList', getComponent: () => ThoughtRecordListScreen },
  { name: 'ThoughtRecordDetail', getComponent: () => ThoughtRecordDetailScreen },
  { name: 'WorryTree', getComponent: () => WorryTreeScreen },
  { name: 'WorryList', getComponent: () => WorryListScreen },
  { name: 'JournalEditor', getComponent: () => JournalEditorScreen },
  { name: 'JournalList', getComponent: () => JournalListScreen },
  { name: 'SafetyPlan', getComponent: () => SafetyPlanScreen },
  { name: 'SafetyPlanEditor', getComponent: () => SafetyPlanEditorScreen },
  { name: 'SafetyPlanItem', getComponent: () => SafetyPlanItemSheet, isSheet: true },
];
