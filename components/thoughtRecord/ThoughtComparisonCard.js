import { StyleSheet } from 'react-native';
import { Card, Divider, LabeledText } from '../ui/index.js';

export function ThoughtComparisonCard({ record }) {
  return (
    <Card style={styles.card}>
      <LabeledText label="You thought" color="textSecondary">
        {record.thought}
      </LabeledText>
      <Divider />
      <LabeledText
        label="A fairer view"
        labelColor="green"
        variant="cardTitle"
        style={styles.balancedThought}
      >
        {record.balancedThought}
      </LabeledText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 13 },
  balancedThought: { fontSize: 19, lineHeight: 27 },
});
