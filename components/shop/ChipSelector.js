import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, SPACING } from '../ui/index.js';

/** A radio group that scrolls horizontally. `options` is an array of { value, label }. */
export function ChipSelector({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingHorizontal: SPACING.screen, paddingBottom: 12 },
});
