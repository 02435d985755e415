import { StyleSheet, View } from 'react-native';
import { Card } from './Card.js';
import { Heading, Typography } from './Typography.js';

/** A card of rows under an overline, with `detail` at the end of the overline's row. */
export function SectionCard({ title, detail, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Heading variant="overline">{title}</Heading>
        <Typography variant="secondary">{detail}</Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 16, paddingTop: 14, paddingBottom: 4, gap: 0 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
