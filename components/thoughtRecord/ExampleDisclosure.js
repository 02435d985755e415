import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Card, Chip, FadeIn, LabeledText } from '../ui/index.js';

export function ExampleDisclosure({ example }) {
  const [isExpanded, setIsExpanded] = useState(false);
  // The example replaces the button that had the screen reader's focus.
  useAnnouncement(example, isExpanded);

  if (!isExpanded) {
    return (
      <Chip
        tone="gold"
        icon="help-circle"
        label="Show an example"
        onPress={() => setIsExpanded(true)}
        style={styles.button}
      />
    );
  }
  return (
    <FadeIn>
      <Card tone="gold">
        <LabeledText label="For example" labelColor="gold">
          {example}
        </LabeledText>
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'flex-start' } });
