import { getStory } from '../../domain/adventures.js';
import { HomeStateGate } from '../home/HomeStateGate.js';
import { Button, Sheet } from '../ui/index.js';
import { AdventureBanner } from './AdventureBanner.js';
import { StoryText } from './StoryText.js';

export function StorySheet({ navigation, route }) {
  const story = getStory(route.params.storyId);
  return (
    <HomeStateGate>
      {({ pet }) => (
        <Sheet
          onClose={navigation.goBack}
          action={<Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />}
        >
          <AdventureBanner locationId={story.locationId} breed={pet.breed} pose="eager" />
          <StoryText story={story} petName={pet.name} overline={story.locationName} />
        </Sheet>
      )}
    </HomeStateGate>
  );
}
