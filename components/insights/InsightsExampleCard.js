import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Heading, Icon, RADII, SPACING, Typography, useStyles } from '../ui/index.js';
import { HourChart } from './HourChart.js';
import { TagRow } from './TagRow.js';

const EXAMPLE_TAGS = [
  { key: 'Outdoors', count: 9, value: 4.3 },
  { key: 'Caffeine', count: 7, value: 2.4 },
];
const EXAMPLE_COUNTS_BY_HOUR = [
  1, 0, 1, 1, 0, 0, 0, 1, 2, 1, 0, 0, 1, 0, 1, 0, 1, 2, 2, 3, 4, 5, 3, 1,
];
const DESCRIPTION =
  'Premium shows what goes with your moods, when SOS comes up and how each skill has felt.';

export function InsightsExampleCard() {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  return (
    <Card
      label="Unlock advanced insights"
      accessibilityHint={DESCRIPTION}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}
    >
      <View style={styles.header}>
        <Typography variant="overline">Advanced insights</Typography>
        <Heading variant="section">See your own patterns</Heading>
        <Typography variant="secondary">{DESCRIPTION}</Typography>
      </View>
      <View style={styles.example}>
        <Badge tone="gold" label="Example, not your data" style={styles.badge} />
        <View aria-hidden style={styles.charts}>
          {EXAMPLE_TAGS.map((group) => (
            <TagRow key={group.key} group={group} />
          ))}
          <HourChart countsByHour={EXAMPLE_COUNTS_BY_HOUR} peakDayPart="evening" height={56} />
        </View>
      </View>
      <View style={styles.action}>
        <Icon name="lock" size={16} color="green" />
        <Typography variant="bodyStrong" color="green" style={styles.actionLabel}>
          Unlock advanced insights
        </Typography>
        <Icon name="chevron-right" size={18} color="green" />
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: SPACING.gap },
    header: { gap: 2 },
    example: {
      gap: 12,
      padding: SPACING.gap,
      borderRadius: RADII.field,
      backgroundColor: colors.background,
    },
    badge: { alignSelf: 'flex-start', maxWidth: '100%' },
    charts: { gap: 12 },
    action: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    actionLabel: { flex: 1 },
  });
