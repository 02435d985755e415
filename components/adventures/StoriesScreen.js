import { FlatList, StyleSheet, View } from 'react-native';
import { useSettings } from '../../contexts/SettingsContext.js';
import { useViewport } from '../../contexts/ViewportContext.js';
import { getCollectedStories } from '../../database/adventureRepository.js';
import { DEPARTURE_LOCATION_ID, STORY_COUNT } from '../../domain/adventures.js';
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
import { AdventureBanner } from './AdventureBanner.js';

export function StoriesScreen({ navigation }) {
  const { breed } = useSettings().settings;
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
                artwork={
                  <View style={styles.emptyArtwork}>
                    <AdventureBanner
                      locationId={DEPARTURE_LOCATION_ID}
                      breed={breed}
                      pose="eager"
                    />
                  </View>
                }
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
  const { hasLargeText } = useViewport();
  return (
    <Card
      label={story.title}
      accessibilityHint={story.locationName}
      onPress={onPress}
      style={hasLargeText ? styles.stackedCard : styles.card}
    >
      <View style={styles.thumbnail}>
        <AdventureScene locationId={story.locationId} width={96} height={72} />
      </View>
      <View style={!hasLargeText && styles.text}>
        <Typography variant="cardTitle">{story.title}</Typography>
        <Typography variant="secondary">{story.locationName}</Typography>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  emptyArtwork: { marginBottom: 16 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 8 },
  stackedCard: { alignItems: 'flex-start', gap: 8 },
  thumbnail: { borderRadius: RADII.tile, overflow: 'hidden' },
  text: { flex: 1, paddingRight: 6 },
});
