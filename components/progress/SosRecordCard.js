import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getSosOutcomeCounts } from '../../database/sosRepository.js';
import { calculateBetterRate } from '../../domain/sos.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { formatBetterRecord } from '../sos/sosLabels.js';
import {
  Card,
  FractionRing,
  Icon,
  MAXIMUM_FONT_SCALES,
  QueryView,
  Skeleton,
  Typography,
} from '../ui/index.js';
import { describeMissingRate } from './sosRecordLabels.js';

export function SosRecordCard() {
  const query = useDatabaseQuery(['sosOutcomeCounts'], getSosOutcomeCounts);
  return (
    <QueryView
      query={query}
      errorMessage="Your SOS history didn’t load. Nothing is lost."
      skeleton={<Skeleton height={114} />}
    >
      {(counts) => <SosRecord counts={counts} />}
    </QueryView>
  );
}

function SosRecord({ counts }) {
  const navigation = useNavigation();
  const betterRate = calculateBetterRate(counts);
  const hasRate = betterRate !== null;
  const percentageText = hasRate ? `${Math.round(betterRate * 100)}%` : null;
  const message = hasRate ? formatBetterRecord(counts) : describeMissingRate(counts);

  return (
    <Card
      label="SOS history"
      accessibilityHint={hasRate ? `${percentageText}. ${message}` : message}
      onPress={() => navigation.navigate('SosHistory')}
      style={styles.card}
    >
      <FractionRing fraction={betterRate ?? 0} size={76} strokeWidth={9}>
        {hasRate ? (
          <Typography variant="cardTitle" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
            {percentageText}
          </Typography>
        ) : (
          <Icon name="heart" color="textSecondary" />
        )}
      </FractionRing>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Typography variant="overline" style={styles.title}>
            After SOS
          </Typography>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </View>
        <Typography variant={hasRate ? 'bodyStrong' : 'secondary'}>{message}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  text: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
