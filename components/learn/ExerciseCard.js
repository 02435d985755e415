import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSosActions } from '../../contexts/SosContext.js';
import { openRoute } from '../../utils/navigation.js';
import { Card, Divider, Heading, ListRow, Typography } from '../ui/index.js';

// A tool without a routeName is an SOS skill.
const TOOL_LINKS = {
  grounding: { title: 'Practice grounding', icon: 'eye', tone: 'green' },
  journal: {
    title: 'Open your journal',
    icon: 'edit-3',
    tone: 'gold',
    routeName: 'JournalEditor',
    createParams: ({ text }) => ({ exerciseText: text }),
  },
  moodCheckIn: {
    title: 'Check in with your mood',
    icon: 'smile',
    tone: 'gold',
    routeName: 'MoodCheckIn',
  },
  pacedBreathing: {
    title: 'Start slow breathing',
    icon: 'wind',
    tone: 'green',
    routeName: 'BreathingExercise',
    createParams: () => ({ exerciseId: 'paced' }),
  },
  safetyPlan: {
    title: 'Open your safety plan',
    icon: 'shield',
    tone: 'red',
    routeName: 'SafetyPlan',
  },
  sleepLibrary: {
    title: 'Open the sleep library',
    icon: 'moon',
    tone: 'purple',
    routeName: 'SleepLibrary',
    createParams: ({ sleepKind = 'story' }) => ({ kind: sleepKind }),
  },
  stop: { title: 'Practice STOP', icon: 'pause-circle', tone: 'green' },
  thoughtRecord: {
    title: 'Start a thought record',
    icon: 'search',
    tone: 'purple',
    routeName: 'ThoughtRecord',
  },
  tipp: { title: 'Practice TIPP', icon: 'droplet', tone: 'green' },
  worryTree: {
    title: 'Open the Worry Tree',
    icon: 'git-branch',
    tone: 'green',
    routeName: 'WorryTree',
  },
};

export function ExerciseCard({ exercise }) {
  return (
    <Card>
      <Heading variant="overline" color="green">
        Try it now
      </Heading>
      <Typography variant="reading">{exercise.text}</Typography>
      {exercise.tool !== null && <ToolLink exercise={exercise} />}
    </Card>
  );
}

function ToolLink({ exercise }) {
  const navigation = useNavigation();
  const { openSkillPractice } = useSosActions();
  const { routeName, createParams, ...rowProps } = TOOL_LINKS[exercise.tool];

  function openTool() {
    if (routeName) {
      openRoute(navigation, routeName, createParams?.(exercise));
    } else {
      openSkillPractice(exercise.tool);
    }
  }

  return (
    <View style={styles.link}>
      <Divider />
      <ListRow {...rowProps} onPress={openTool} />
    </View>
  );
}

const styles = StyleSheet.create({ link: { gap: 3, marginTop: 8, marginBottom: -13 } });
