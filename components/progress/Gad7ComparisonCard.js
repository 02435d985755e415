import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { getLatestGad7Result } from '../../database/gad7Repository.js';
import { findScheduleEntry } from '../../domain/gad7Schedule.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { formatGad7ResultDate } from '../gad7/gad7Labels.js';
import { MissedCheckpointLink } from '../gad7/MissedCheckpointLink.js';
import { Card, Divider, Heading, ListRow, Typography } from '../ui/index.js';
import { CheckpointChart } from './CheckpointChart.js';
import { describeGad7Progress } from './progressLabels.js';

export function Gad7ComparisonCard({ schedule, today }) {
  const { headline, caption } = describeGad7Progress(schedule, today);
  const missedEntry = findScheduleEntry(schedule, 'missed');

  return (
    <Card style={styles.card}>
      <View style={styles.titles}>
        <Typography variant="overline">Anxiety · GAD-7</Typography>
        <Heading variant="section">{headline}</Heading>
        <Typography variant="secondary">{caption}</Typography>
      </View>
      <CheckpointChart schedule={schedule} />
      <View>
        {missedEntry && (
          <>
            <Divider />
            <MissedCheckpointLink checkpoint={missedEntry.checkpoint} />
          </>
        )}
        <Divider />
        <DetailLink />
      </View>
    </Card>
  );
}

/** The bars omit extra checks, so the link names one when it is the latest result. */
function DetailLink() {
  const navigation = useNavigation();
  const { data: result } = useDatabaseQuery(['latestGad7Result'], getLatestGad7Result);
  return (
    <ListRow
      title="See the details"
      subtitle={
        result?.checkpoint === 'extra'
          ? `Latest extra check: ${result.total} on ${formatGad7ResultDate(result)}`
          : undefined
      }
      onPress={() => navigation.navigate('Gad7Detail')}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: 14, paddingBottom: 0 }, titles: { gap: 3 } });
