import { StyleSheet, View } from 'react-native';
import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { deleteReflection, getReflectionPage } from '../../database/reflectionRepository.js';
import { useDatabaseMutation, usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { ACTIVITIES } from '../home/activities.js';
import {
  Card,
  EmptyState,
  IconButton,
  IconTile,
  Notice,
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
  const requestConfirmation = useConfirmation();
  const deleteMutation = useDatabaseMutation(deleteReflection);
  const { icon, tone } = ACTIVITIES[kind];
  const dateLabel = formatLocalDate(day, 'medium');

  async function handleDelete() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this reflection?',
      message: 'It can’t be brought back.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate({ id });
    }
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.prompt}>
          <Typography variant="overline">{dateLabel}</Typography>
          <Typography variant="secondary">{REFLECTION_PROMPTS[kind]}</Typography>
        </View>
        <IconButton
          variant="plain"
          icon="trash-2"
          iconSize={17}
          label={`Delete reflection from ${dateLabel}`}
          onPress={handleDelete}
          style={styles.deleteButton}
        />
      </View>
      <Typography variant="reading">{text}</Typography>
      {deleteMutation.isError && (
        <Notice tone="red" message="This wasn’t deleted. Please try again." />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: 16 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  prompt: { flex: 1, gap: 2 },
  deleteButton: { marginHorizontal: -10 },
});
