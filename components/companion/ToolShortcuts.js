import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SPACING } from '../ui/index.js';
import { useOpenScreen } from './useOpenScreen.js';

const SHORTCUTS = [
  { label: 'Thought Record', icon: 'edit-3', tone: 'purple', routeName: 'ThoughtRecord' },
  {
    label: 'Breathe',
    icon: 'wind',
    tone: 'green',
    routeName: 'BreathingExercise',
    params: { exerciseId: 'paced' },
  },
  { label: 'Worry Tree', icon: 'git-branch', tone: 'gold', routeName: 'WorryTree' },
];

export function ToolShortcuts() {
  const openScreen = useOpenScreen();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {SHORTCUTS.map(({ routeName, params, ...chipProps }) => (
        <Chip key={routeName} {...chipProps} onPress={() => openScreen(routeName, params)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.screen },
  content: { gap: 8, paddingHorizontal: SPACING.screen },
});
