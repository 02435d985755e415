import { StyleSheet, View } from 'react-native';
import TOPIC_GROUPS from '../../content/searchTopics.json' with { type: 'json' };
import { Chip, ChipGroup, Heading, ScrollContent } from '../ui/index.js';

export function SearchSuggestions({ onSelect }) {
  return (
    <ScrollContent>
      {TOPIC_GROUPS.map(({ title, topics }) => (
        <View key={title} style={styles.group}>
          <Heading variant="section">{title}</Heading>
          <ChipGroup>
            {topics.map((topic) => (
              <Chip key={topic} label={topic} onPress={() => onSelect(topic)} />
            ))}
          </ChipGroup>
        </View>
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  group: { gap: 12, marginTop: 10 },
});
