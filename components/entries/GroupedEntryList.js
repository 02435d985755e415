import { StyleSheet, View } from 'react-native';
import { getCreationDate } from '../../domain/entries.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Heading, PagedList } from '../ui/index.js';

const formatMonth = (localDate) => formatLocalDate(localDate, 'month');

/** A PagedList with a heading wherever formatGroupTitle(localDate) changes between entries. */
export function GroupedEntryList({
  query,
  formatGroupTitle = formatMonth,
  renderEntry,
  ...listProps
}) {
  const getGroupTitle = (entry) => formatGroupTitle(getCreationDate(entry));

  function renderItem({ item: entry, index }) {
    const groupTitle = getGroupTitle(entry);
    const isFirstInGroup = index === 0 || groupTitle !== getGroupTitle(query.data[index - 1]);
    return (
      <View>
        {isFirstInGroup && (
          <Heading variant="overline" style={styles.groupTitle}>
            {groupTitle}
          </Heading>
        )}
        {renderEntry(entry)}
      </View>
    );
  }

  return (
    <PagedList
      query={query}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  groupTitle: { marginTop: 8, marginBottom: 10 },
});
