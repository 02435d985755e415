import { StyleSheet, View } from 'react-native';
import { getCreationDate } from '../../domain/entries.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { OptionCard, SelectionMark, Typography } from '../ui/index.js';

const DISABLED_REASON = 'Remove another to add this';

export function RecordOption({ record, isSelected, isDisabled, onPress }) {
  const dateLabel = formatLocalDate(getCreationDate(record), 'medium');
  const caption = `${dateLabel} · ${isDisabled ? DISABLED_REASON : record.emotion}`;
  return (
    <OptionCard
      role="checkbox"
      label={record.thought}
      accessibilityHint={caption}
      isSelected={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
    >
      <View style={styles.text}>
        <Typography variant="caption">{caption}</Typography>
        <Typography
          variant="bodyStrong"
          color={isDisabled ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
        >
          {record.thought}
        </Typography>
      </View>
      <SelectionMark isSelected={isSelected} />
    </OptionCard>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2, paddingVertical: 4 } });
