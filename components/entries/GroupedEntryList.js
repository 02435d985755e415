import { StyleSheet, View } from 'react-native';
import { getCreationDate } from '../../domain/entries.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { Heading, PagedList, RADII, Skeleton } from '../ui/index.js';

const formatMonth = (localDate) => formatLocalDate(localDate, 'month');

/**
 * A PagedList with a heading wherever formatGroupTitle(localDate) changes between entries.
 * entryHeight sizes the rows of its skeleton.
 */
export function GroupedEntryList({
  query,
  formatGroupTitle = formatMonth,
  renderEntry,
  entryHeight,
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
      skeleton={<GroupSkeleton entryHeight={entryHeight} />}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

function GroupSkeleton({ entryHeight }) {
  return (
    <View>
      <View aria-hidden style={[styles.groupTitle, styles.skeletonTitle]}>
        <Skeleton height={16} radius={RADII.pill} />
      </View>
      <Skeleton height={entryHeight} count={5} style={styles.content} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10 },
  groupTitle: { marginTop: 8, marginBottom: 10 },
  skeletonTitle: { width: '35%' },
});
