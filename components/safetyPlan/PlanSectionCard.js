import { StyleSheet, View } from 'react-native';
import { Card, Heading, IconTile } from '../ui/index.js';

export function PlanSectionCard({ section, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={section.icon} tone={section.tone} />
        <Heading variant="cardTitle" style={styles.title}>
          {section.title}
        </Heading>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
