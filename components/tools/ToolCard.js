import { StyleSheet } from 'react-native';
import { Card, Typography } from '../ui/index.js';

export function ToolCard({ title, subtitle, tone, artwork, onPress, style }) {
  return (
    <Card
      tone={tone}
      label={title}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.card, style]}
    >
      {artwork}
      <Typography variant="cardTitle">{title}</Typography>
      <Typography variant="secondary">{subtitle}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 14, paddingBottom: 16, paddingLeft: 16, paddingRight: 10 },
});
