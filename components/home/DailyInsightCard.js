import { StyleSheet, View } from 'react-native';
import { getDailyInsight } from '../../domain/insights.js';
import { useContent } from '../../hooks/useContent.js';
import { Card, Heading, Icon, Typography } from '../ui/index.js';

export function DailyInsightCard({ localDate }) {
  const { insights } = useContent();
  return (
    <Card tone="gold">
      <View style={styles.header}>
        <Heading variant="overline" color="gold" style={styles.title}>
          Daily insight
        </Heading>
        <Icon name="sunrise" size={18} color="gold" />
      </View>
      <Typography variant="cardTitle">{getDailyInsight(localDate, insights).text}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
