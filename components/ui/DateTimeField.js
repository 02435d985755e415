import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { formatLocalDate, formatTimeOfDay } from '../../utils/formatting.js';
import { Badge } from './Badge.js';
import { ListRow } from './ListRow.js';
import { useIsDarkScheme } from './useTheme.js';

// The picker takes a Date also in time mode. This date has no DST transition.
const REFERENCE_DATE = '2001-01-15';

const CONVERTERS_BY_MODE = {
  date: {
    parseValue: (localDate) => parseISO(localDate),
    serializeDate: (date) => lightFormat(date, 'yyyy-MM-dd'),
    formatValue: (localDate) => formatLocalDate(localDate, 'medium'),
  },
  time: {
    parseValue: (time) => parseISO(`${REFERENCE_DATE}T${time}`),
    serializeDate: (date) => lightFormat(date, 'HH:mm'),
    formatValue(time) {
      const [hour, minute] = time.split(':').map(Number);
      return formatTimeOfDay({ hour, minute });
    },
  },
};

/**
 * A ListGroup row that opens the platform picker. `value` is 'YYYY-MM-DD' in mode 'date' and
 * 'HH:mm' in mode 'time', and onChange receives the same format. minimumDate is 'YYYY-MM-DD'.
 */
export function DateTimeField({ label, mode, value, minimumDate, onChange, ...rowProps }) {
  const isDarkScheme = useIsDarkScheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { parseValue, serializeDate, formatValue } = CONVERTERS_BY_MODE[mode];
  const pickerProps = {
    mode,
    value: parseValue(value),
    minimumDate: minimumDate && parseISO(minimumDate),
    onValueChange: (event, date) => onChange(serializeDate(date)),
  };

  function handlePress() {
    Keyboard.dismiss();
    // Android has only a dialog, which its declarative component reopens on every render.
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(pickerProps);
    } else {
      setIsExpanded(!isExpanded);
    }
  }

  return (
    <View>
      <ListRow
        title={label}
        label={`${label}, ${formatValue(value)}`}
        trailing={<Badge tone="green" label={formatValue(value)} />}
        onPress={handlePress}
        {...rowProps}
      />
      {isExpanded && (
        <DateTimePicker
          accessibilityLabel={label}
          display="spinner"
          themeVariant={isDarkScheme ? 'dark' : 'light'}
          style={styles.picker}
          {...pickerProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
