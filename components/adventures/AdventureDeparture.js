import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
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
import { EnergyMeter } from '../pet/EnergyMeter.js';
import { useRewardMutation } from '../rewards/useRewardMutation.js';
import { Button, Card, Heading, Notice, Sheet, Typography } from '../ui/index.js';
import { AdventureBanner } from './AdventureBanner.js';

const DESCRIPTION = `A trip takes ${ADVENTURE_ENERGY_COST} energy and ${ADVENTURE_DURATION_MINUTES / 60} hours. She brings back a story and ${ADVENTURE_COIN_RANGE.minimum} to ${ADVENTURE_COIN_RANGE.maximum} coins.`;

export function AdventureDeparture({ pet }) {
  const navigation = useNavigation();
  const { random } = useServices();
  const startMutation = useRewardMutation(startAdventure);
  const missingEnergy = getMissingEnergy(pet.energy);
  const isReady = missingEnergy === 0;
  const message = isReady
    ? DESCRIPTION
    : `${pet.name} needs ${missingEnergy} more energy. Each goal you finish gives her ${ENERGY_PER_GOAL}.`;

  return (
    <Sheet
      onClose={navigation.goBack}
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
      {startMutation.isError && (
        <Notice
          tone="red"
          message="She couldn’t set off, and no energy was used. Please try again."
        />
      )}
      <AdventureBanner
        locationId={DEPARTURE_LOCATION_ID}
        breed={pet.breed}
        pose={isReady ? 'eager' : 'idle'}
      />
      <View style={styles.text}>
        <Typography variant="overline">Adventure</Typography>
        <Heading>{isReady ? 'The trail is calling' : 'Gathering energy'}</Heading>
        <Typography color="textSecondary">{message}</Typography>
      </View>
      <Card>
        <EnergyMeter energy={pet.energy}>
          <Typography variant="secondaryStrong">Her energy</Typography>
        </EnergyMeter>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ text: { gap: 6, marginTop: 6 } });
