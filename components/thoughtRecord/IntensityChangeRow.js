import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { Badge, Typography } from '../ui/index.js';
import { describeIntensityChange } from './intensityChange.js';

export function IntensityChangeRow({ record }) {
  const { badge, reassurance } = describeIntensityChange(record);
  const { isNarrow } = useViewport();
  const range = `${record.intensityBefore} to ${record.intensityAfter}`;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.emotion}>
          <Typography variant="bodyStrong">{record.emotion}</Typography>
          <Typography variant="secondary">{isNarrow ? range : `From ${range}`}</Typography>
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
    gap: 8,
  },
  emotion: { flexShrink: 1 },
});
