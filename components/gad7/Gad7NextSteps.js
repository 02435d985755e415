import { useNavigation } from '@react-navigation/native';
import { findHighestItemIndex } from '../../domain/gad7.js';
import { findNextDueDate } from '../../domain/gad7Schedule.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { ListGroup, ListRow } from '../ui/index.js';

// One suggestion for each item, in the order of GAD7_ITEM_LABELS.
const ITEM_SUGGESTIONS = [
  {
    icon: 'wind',
    title: 'Try slow breathing',
    subtitle: 'For the moments you feel on edge.',
    routeName: 'BreathingExercise',
    params: { exerciseId: 'paced' },
  },
  {
    icon: 'git-branch',
    title: 'Try the Worry Tree',
    subtitle: 'For a worry that keeps circling.',
    routeName: 'WorryTree',
  },
  {
    icon: 'git-branch',
    title: 'Try the Worry Tree',
    subtitle: 'Sort many worries, one at a time.',
    routeName: 'WorryTree',
  },
  {
    icon: 'wind',
    title: 'Try slow breathing',
    subtitle: 'For when it’s hard to unwind.',
    routeName: 'BreathingExercise',
    params: { exerciseId: 'paced' },
  },
  {
    icon: 'square',
    title: 'Try box breathing',
    subtitle: 'A steady count for a restless body.',
    routeName: 'BreathingExercise',
    params: { exerciseId: 'box' },
  },
  {
    icon: 'edit-3',
    title: 'Write it down',
    subtitle: 'Give what’s bothering you a page.',
    routeName: 'JournalEditor',
  },
  {
    icon: 'search',
    title: 'Try a thought record',
    subtitle: 'Take a fair look at what you fear.',
    routeName: 'ThoughtRecord',
  },
];

const DEFAULT_SUGGESTION = {
  icon: 'sun',
  title: 'Check in on your mood',
  subtitle: 'Calm days are worth noting too.',
  routeName: 'MoodCheckIn',
};

/** Suggests a tool for the item with the highest answer, and dates the next checkpoint. */
export function Gad7NextSteps({ answers, schedule }) {
  const navigation = useNavigation();
  const itemIndex = findHighestItemIndex(answers);
  const { routeName, params, ...rowProps } =
    itemIndex === null ? DEFAULT_SUGGESTION : ITEM_SUGGESTIONS[itemIndex];
  const nextDueDate = findNextDueDate(schedule);

  return (
    <ListGroup title="A next step">
      <ListRow {...rowProps} tone="purple" onPress={() => navigation.navigate(routeName, params)} />
      {nextDueDate && (
        <ListRow
          icon="calendar"
          title="We’ll look again together"
          subtitle={`Your next check opens on ${formatLocalDate(nextDueDate)}.`}
        />
      )}
    </ListGroup>
  );
}
