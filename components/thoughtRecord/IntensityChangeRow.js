import { StyleSheet, View } from 'react-native';
import { Badge, Typography } from '../ui/index.js';
import { describeIntensityChange } from './intensityChange.js';

export function IntensityChangeRow({ record }) {
  const { badge, reassurance } = describeIntensityChange(record);
  return (
    <>
      <View style={styles.row}>
        <View style={styles.emotion}>
          <Typography variant="bodyStrong">{record.emotion}</Typography>
          <Typography variant="secondary">{`From ${record.intensityBefore} to ${record.intensityAfter}`}</Typography>
        </View>
        <Badge {...badge} />
      </View>
      {reassurance && <Typography variant="secondary">{reassurance}</Typography>}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: 8,
  },
  emotion: { flexShrink: 1 },
});
