import { ScrollView, StyleSheet } from 'react-native';
import PROMPTS from '../../content/journalPrompts.json' with { type: 'json' };
import { Chip, SPACING } from '../ui/index.js';

export function JournalPrompts({ selectedPrompt, onSelect }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Prompts"
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {PROMPTS.map((prompt) => (
        <Chip
          key={prompt}
          role="radio"
          tone="gold"
          icon="feather"
          label={prompt}
          isSelected={prompt === selectedPrompt}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.screen },
  content: { gap: 8, paddingHorizontal: SPACING.screen },
});
