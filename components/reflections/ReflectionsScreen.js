import { StyleSheet, View } from 'react-native';
import { deleteReflection, getReflectionPage } from '../../database/reflectionRepository.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { useEntryDeletion } from '../../hooks/useEntryDeletion.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { DeleteButton } from '../entries/DeleteButton.js';
import { DeletionErrorNotice } from '../entries/DeletionErrorNotice.js';
import { ACTIVITIES } from '../home/activities.js';
import {
  Card,
  EmptyState,
  IconTile,
  PagedList,
  Screen,
  ScreenHeader,
  Typography,
} from '../ui/index.js';
import { REFLECTION_PROMPTS } from './reflectionPrompts.js';

export function ReflectionsScreen({ navigation }) {
  const reflectionsQuery = usePagedDatabaseQuery(['goalReflections'], getReflectionPage);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Reflections" onBack={navigation.goBack} />}
    >
      <PagedList
        query={reflectionsQuery}
        renderItem={({ item }) => <ReflectionCard reflection={item} />}
        emptyState={
          <EmptyState
            title="No reflections yet"
            message="After a goal, you can add a few words about how it went. They’re kept here."
            actionLabel="See today’s goals"
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
}

function ReflectionCard({ reflection: { id, kind, day, text } }) {
  const deletion = useEntryDeletion({ noun: 'reflection', deleteEntry: deleteReflection });
  const { icon, tone } = ACTIVITIES[kind];
  const dateLabel = formatLocalDate(day, 'medium');

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.prompt}>
          <Typography variant="overline">{dateLabel}</Typography>
          <Typography variant="secondary">{REFLECTION_PROMPTS[kind]}</Typography>
        </View>
        <DeleteButton
          variant="plain"
          deletion={deletion}
          entryId={id}
          label={`Delete reflection from ${dateLabel}`}
          style={styles.deleteButton}
        />
      </View>
      <Typography variant="reading">{text}</Typography>
      <DeletionErrorNotice deletion={deletion} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  prompt: { flex: 1, gap: 2 },
  deleteButton: { marginHorizontal: -10 },
});
