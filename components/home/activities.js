import { openRoute } from '../../utils/navigation.js';

/** How each activity kind appears, and the route that starts it. */
export const ACTIVITIES = {
  checkin: {
    goalTitle: 'Check in with your mood',
    icon: 'smile',
    tone: 'gold',
    routeName: 'MoodCheckIn',
  },
  breathe: {
    goalTitle: 'Breathe for one minute',
    icon: 'wind',
    tone: 'green',
    routeName: 'BreathingExercise',
    params: { exerciseId: 'paced' },
  },
  lesson: {
    goalTitle: 'Read one short lesson',
    icon: 'book-open',
    tone: 'purple',
    routeName: 'Tabs',
    params: { screen: 'Learn' },
  },
  journal: {
    goalTitle: 'Write in your journal',
    icon: 'edit-3',
    tone: 'red',
    routeName: 'JournalEditor',
  },
  thought: {
    goalTitle: 'Untangle one thought',
    icon: 'search',
    tone: 'red',
    routeName: 'ThoughtRecord',
  },
  worry: {
    goalTitle: 'Sort out one worry',
    icon: 'git-branch',
    tone: 'red',
    routeName: 'WorryTree',
  },
  adventure: { icon: 'compass', tone: 'green', routeName: 'Adventure' },
  purchase: { icon: 'shopping-bag', tone: 'gold', routeName: 'Shop' },
};

export function openActivity(navigation, kind) {
  const { routeName, params } = ACTIVITIES[kind];
  openRoute(navigation, routeName, params);
}
