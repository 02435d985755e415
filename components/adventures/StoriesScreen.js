import { FlatList, StyleSheet, View } from 'react-native';
import { getCollectedStories } from '../../database/adventureRepository.js';
import { STORY_COUNT } from '../../domain/adventures.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { AdventureScene } from '../illustrations/adventures/AdventureScene.js';
import {
  Card,
  EmptyState,
  QueryView,
  RADII,
  SCROLL_CONTENT_STYLE,
  Screen,
  ScreenHeader,
  Typography,
} from '../ui/index.js';

export function StoriesScreen({ navigation }) {
  const storiesQuery = useDatabaseQuery(['collectedStories'], getCollectedStories);
  const stories = storiesQuery.data ?? [];

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Stories" onBack={navigation.goBack} />}
    >
      <FlatList
        data={stories}
        contentContainerStyle={[SCROLL_CONTENT_STYLE, styles.list]}
        ListHeaderComponent={
          stories.length > 0 ? (
            <Typography variant="overline">{`${stories.length} of ${STORY_COUNT} collected`}</Typography>
          ) : null
        }
        renderItem={({ item }) => (
          <StoryCard
            story={item}
            onPress={() => navigation.navigate('AdventureStory', { storyId: item.id })}
          />
        )}
        ListEmptyComponent={
          <QueryView query={storiesQuery}>
            {() => (
              <EmptyState
                title="No stories yet"
                message="She brings one home from every adventure. They’re kept here to read again."
                actionLabel="Plan an adventure"
                onAction={() => navigation.navigate('Adventure')}
              />
            )}
          </QueryView>
        }
      />
    </Screen>
  );
}

function StoryCard({ story, onPress }) {
  return (
    <Card
      label={story.title}
      accessibilityHint={story.locationName}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.thumbnail}>
        <AdventureScene locationId={story.locationId} width={96} height={72} />
      </View>
      <View style={styles.text}>
        <Typography variant="cardTitle">{story.title}</Typography>
        <Typography variant="secondary">{story.locationName}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 8 },
  thumbnail: { borderRadius: RADII.tile, overflow: 'hidden' },
  text: { flex: 1, paddingRight: 6 },
});
