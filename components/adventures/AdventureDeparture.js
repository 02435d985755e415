import { useNavigation } from '@react-navigation/native';
import { useServices } from '../../contexts/ServicesContext.js';
import { startAdventure } from '../../database/adventureRepository.js';
import {
  ADVENTURE_COIN_RANGE,
  ADVENTURE_DURATION_MINUTES,
  ADVENTURE_ENERGY_COST,
  DEPARTURE_LOCATION_ID,
  getMissingEnergy,
} from '../../domain/adventures.js';
import { ENERGY_PER_GOAL } from '../../domain/goals.js';
import { useRewardMutation } from '../../hooks/useRewardMutation.js';
import { EnergyMeter } from '../pet/EnergyMeter.js';
import { Button, Card, Sheet, SheetIntro, Typography } from '../ui/index.js';
import { AdventureBanner } from './AdventureBanner.js';

const ERROR_MESSAGE = 'She couldn’t set off, and no energy was used. Please try again.';
const DESCRIPTION = `A trip takes ${ADVENTURE_ENERGY_COST} energy and ${ADVENTURE_DURATION_MINUTES / 60} hours. She brings back a story and ${ADVENTURE_COIN_RANGE.minimum} to ${ADVENTURE_COIN_RANGE.maximum} coins.`;

function formatMissingEnergy(pet, goals) {
  const nextStep = goals.every((goal) => goal.isDone)
    ? 'Today’s goals are done, and new ones arrive tomorrow.'
    : `Each goal you finish gives her ${ENERGY_PER_GOAL}.`;
  return `${pet.name} needs ${getMissingEnergy(pet.energy)} more energy. ${nextStep}`;
}

export function AdventureDeparture({ pet, goals }) {
  const navigation = useNavigation();
  const { random } = useServices();
  const startMutation = useRewardMutation(startAdventure);
  const isReady = getMissingEnergy(pet.energy) === 0;
  const message = isReady ? DESCRIPTION : formatMissingEnergy(pet, goals);

  return (
    <Sheet
      onClose={navigation.goBack}
      errorMessage={startMutation.isError ? ERROR_MESSAGE : null}
      action={
        <Button
          label="Start adventure"
          accessibilityHint={message}
          isDisabled={!isReady}
          isLoading={startMutation.isPending}
          onPress={() =>
            startMutation.mutate({ id: random.createId(), getRandomFraction: random.getFraction })
          }
        />
      }
    >
      <AdventureBanner
        locationId={DEPARTURE_LOCATION_ID}
        breed={pet.breed}
        pose={isReady ? 'eager' : 'idle'}
      />
      <SheetIntro
        overline="Adventure"
        title={isReady ? 'The trail is calling' : 'Gathering energy'}
        message={message}
      />
      <Card>
        <EnergyMeter energy={pet.energy}>
          <Typography variant="secondaryStrong">Her energy</Typography>
        </EnergyMeter>
      </Card>
    </Sheet>
  );
}
