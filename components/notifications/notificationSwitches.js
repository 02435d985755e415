import { INSIGHT_HOUR } from '../../domain/notifications.js';
import { formatTimeOfDay } from '../../utils/formatting.js';

export const REMINDER_SWITCHES = [
  {
    settingName: 'isInsightNotificationEnabled',
    icon: 'sunrise',
    tone: 'gold',
    title: 'Morning insight',
    subtitle: `Daily at ${formatTimeOfDay({ hour: INSIGHT_HOUR })}`,
  },
  {
    settingName: 'isAdventureNotificationEnabled',
    icon: 'map',
    tone: 'green',
    title: 'Adventure news',
    subtitle: 'When she’s back with a story',
  },
  {
    settingName: 'isWorryNotificationEnabled',
    icon: 'git-branch',
    tone: 'red',
    title: 'Worry plans',
    subtitle: 'At the time you picked',
  },
  {
    settingName: 'isGad7NotificationEnabled',
    icon: 'calendar',
    tone: 'purple',
    title: 'Day 7 and day 30',
    subtitle: 'When your next check opens',
  },
];

export const PRACTICE_SWITCH = {
  settingName: 'isPracticeNotificationEnabled',
  icon: 'wind',
  tone: 'green',
  title: 'Daily SOS practice',
  subtitle: 'A minute of slow breathing',
};
