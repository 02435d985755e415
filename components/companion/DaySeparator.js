import { StyleSheet } from 'react-native';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { formatDayName } from '../../utils/formatting.js';
import { Heading } from '../ui/index.js';

export function DaySeparator({ localDate }) {
  const today = useLocalDate();
  return (
    <Heading variant="caption" align="center" style={styles.separator}>
      {formatDayName(localDate, today)}
    </Heading>
  );
}

const styles = StyleSheet.create({ separator: { marginTop: 4 } });
