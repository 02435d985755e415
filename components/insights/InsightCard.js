import { StyleSheet, View } from 'react-native';
import { Card, Heading, SPACING, Typography } from '../ui/index.js';

export function InsightCard({ topic, title, description, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Typography variant="overline">{topic}</Typography>
        <Heading variant="section">{title}</Heading>
        <Typography variant="secondary">{description}</Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.gap }, header: { gap: 2 } });
