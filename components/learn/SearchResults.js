import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { createSearchIndex, searchLessons } from '../../domain/lessonSearch.js';
import { detectSelfHarm } from '../../domain/selfHarm.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { formatCount } from '../../utils/formatting.js';
import { ImmediateStepsCard } from '../safetyPlan/ImmediateStepsCard.js';
import { SafetyPlanRow } from '../safetyPlan/SafetyPlanRow.js';
import {
  Card,
  EmptyState,
  ListGroup,
  SCROLL_CONTENT_STYLE,
  ScrollContent,
  Typography,
} from '../ui/index.js';
import { LessonPreviewRow } from './LessonPreviewRow.js';
import { SearchCrisisCard } from './SearchCrisisCard.js';

export function SearchResults({ library, searchText, onClear }) {
  const searchIndex = useMemo(() => createSearchIndex(library.lessons), [library.lessons]);

  // The matches are omitted, because most of them would lead to the paywall.
  if (detectSelfHarm(searchText)) {
    return (
      <ScrollContent>
        <SearchCrisisCard />
        <ListGroup>
          <SafetyPlanRow />
        </ListGroup>
        <ImmediateStepsCard />
      </ScrollContent>
    );
  }

  const lessons = searchLessons(searchIndex, searchText);
  return (
    <FlatList
      data={lessons}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <Card style={styles.result}>
          <LessonPreviewRow lesson={item} library={library} />
        </Card>
      )}
      ListHeaderComponent={lessons.length > 0 ? <ResultCount lessonCount={lessons.length} /> : null}
      ListEmptyComponent={
        <EmptyState
          title="No lessons match"
          message="Try a shorter or different word."
          actionLabel="Browse topics"
          onAction={onClear}
        />
      }
    />
  );
}

function ResultCount({ lessonCount }) {
  const countText = formatCount(lessonCount, 'lesson');
  useAnnouncement(countText);
  return (
    <Typography variant="overline" style={styles.count}>
      {countText}
    </Typography>
  );
}

const styles = StyleSheet.create({
  list: { ...SCROLL_CONTENT_STYLE, gap: 8 },
  count: { marginTop: 4 },
  result: { paddingVertical: 0, paddingLeft: 11, paddingRight: 16 },
});
