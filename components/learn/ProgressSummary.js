import { StyleSheet, View } from 'react-native';
import { ProgressBar, Typography } from '../ui/index.js';
import { formatProgress } from './lessonLabels.js';

export function ProgressSummary({ label, progress }) {
  return (
    <View style={styles.row}>
      <ProgressBar
        label={label}
        value={progress.completedCount}
        maximum={progress.lessonCount}
        style={styles.bar}
      />
      <Typography variant="secondaryStrong" color="green">
        {formatProgress(progress)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, marginTop: 2 },
  bar: { flex: 1 },
});
