import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SPACING } from '../ui/index.js';
import { useOpenScreen } from './useOpenScreen.js';

const EXERCISE_SHORTCUTS = [
  { label: 'Thought Record', icon: 'search', tone: 'purple', routeName: 'ThoughtRecord' },
  {
    label: 'Breathe',
    icon: 'wind',
    tone: 'green',
    routeName: 'BreathingExercise',
    params: { exerciseId: 'paced' },
  },
  { label: 'Worry Tree', icon: 'git-branch', tone: 'gold', routeName: 'WorryTree' },
];

const CRISIS_SHORTCUTS = [
  { label: 'Crisis lines', icon: 'phone-call', tone: 'red', routeName: 'Crisis' },
  { label: 'My safety plan', icon: 'shield', tone: 'green', routeName: 'SafetyPlan' },
];

export function ToolShortcuts({ isCrisis }) {
  const openScreen = useOpenScreen();
  const shortcuts = isCrisis ? CRISIS_SHORTCUTS : EXERCISE_SHORTCUTS;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {shortcuts.map(({ routeName, params, ...chipProps }) => (
        <Chip key={routeName} {...chipProps} onPress={() => openScreen(routeName, params)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.screen },
  content: { gap: 8, paddingHorizontal: SPACING.screen },
});
