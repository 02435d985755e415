import { StyleSheet } from 'react-native';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { addCalendarDays } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Heading } from '../ui/index.js';

const getYear = (localDate) => localDate.slice(0, 4);

function formatDay(localDate, today) {
  if (localDate === today) {
    return 'Today';
  }
  if (localDate === addCalendarDays(today, -1)) {
    return 'Yesterday';
  }
  return formatLocalDate(localDate, getYear(localDate) === getYear(today) ? 'long' : 'medium');
}

export function DaySeparator({ localDate }) {
  const today = useLocalDate();
  return (
    <Heading variant="caption" align="center" style={styles.separator}>
      {formatDay(localDate, today)}
    </Heading>
  );
}

const styles = StyleSheet.create({ separator: { marginTop: 4 } });
