import { StyleSheet, View } from 'react-native';
import { getLocalDate } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { ListGroup, Typography } from '../ui/index.js';
import { ENTRY_TABLE_LABELS } from './importLabels.js';

export function EntryCountsCard({ exportData: { exportedAt, tables } }) {
  const rows = Object.entries(ENTRY_TABLE_LABELS)
    .map(([tableName, label]) => ({ label, entryCount: tables[tableName].length }))
    .filter((row) => row.entryCount > 0);

  return (
    <ListGroup title={`Exported ${formatLocalDate(getLocalDate(exportedAt), 'medium')}`}>
      {rows.map(({ label, entryCount }) => (
        <View key={label} accessible style={styles.row}>
          <Typography style={styles.label}>{label}</Typography>
          <Typography variant="cardTitle">{entryCount.toLocaleString()}</Typography>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  label: { flex: 1 },
});
