import { useNavigation } from '@react-navigation/native';
import { getAdventureStory } from '../../domain/adventures.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { CoinReward } from '../rewards/CoinReward.js';
import { Badge, Button, Sheet } from '../ui/index.js';
import { AdventureBanner } from './AdventureBanner.js';
import { StoryText } from './StoryText.js';

const ERROR_MESSAGE = 'The coins weren’t collected, but she still has them. Please try again.';

export function AdventureResult({ pet, adventure, claimMutation }) {
  const navigation = useNavigation();
  const story = getAdventureStory(adventure);
  const isClaimed = claimMutation.isSuccess;
  useAnnouncement(`${adventure.coins} coins collected`, isClaimed);
  const action = isClaimed ? (
    <Button variant="secondary" label="Done" onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label={`Collect ${adventure.coins} coins`}
      isLoading={claimMutation.isPending}
      onPress={() => claimMutation.mutate(adventure)}
    />
  );
  const badge = isClaimed ? (
    <Badge tone="green" icon="check" label={`${adventure.coins} collected`} />
  ) : (
    <CoinReward coinCount={adventure.coins} />
  );

  return (
    <Sheet
      onClose={navigation.goBack}
      errorMessage={claimMutation.isError ? ERROR_MESSAGE : null}
      action={action}
    >
      <AdventureBanner
        locationId={story.locationId}
        breed={pet.breed}
        pose="happy"
        hasConfetti={isClaimed}
      />
      <StoryText story={story} petName={pet.name} overline={`${pet.name} is back`} badge={badge} />
    </Sheet>
  );
}
