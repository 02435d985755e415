import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ADVENTURE_DURATION_MINUTES, getAdventureStory } from '../../domain/adventures.js';
import { Button, Card, ProgressBar, Sheet, SheetIntro, Typography } from '../ui/index.js';
import { AdventureBanner } from './AdventureBanner.js';
import { useReturnTime } from './useReturnTime.js';

function formatRemainingTime(remainingMinutes) {
  const hourCount = Math.floor(remainingMinutes / 60);
  const minuteCount = remainingMinutes % 60;
  const parts = [hourCount > 0 && `${hourCount} h`, minuteCount > 0 && `${minuteCount} min`];
  return `${parts.filter(Boolean).join(' ')} left`;
}

export function AdventureCountdown({ pet, adventure, remainingMinutes }) {
  const navigation = useNavigation();
  const returnTime = useReturnTime(adventure);
  const { locationId, locationName } = getAdventureStory(adventure);
  return (
    <Sheet
      onClose={navigation.goBack}
      action={
        <Button variant="secondary" label="See you soon" onPress={() => navigation.goBack()} />
      }
    >
      <AdventureBanner locationId={locationId} breed={pet.breed} pose="curious" />
      <SheetIntro
        overline={`${pet.name} is exploring`}
        title={locationName}
        message="No need to wait here. Her story and coins will keep until you’re back."
      />
      <Card style={styles.countdown}>
        <View style={styles.row}>
          <Typography variant="cardTitle">{formatRemainingTime(remainingMinutes)}</Typography>
          <Typography variant="secondary">{`Back at ${returnTime}`}</Typography>
        </View>
        <ProgressBar
          label="Adventure progress"
          value={Math.max(0, ADVENTURE_DURATION_MINUTES - remainingMinutes)}
          maximum={ADVENTURE_DURATION_MINUTES}
          height={10}
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  countdown: { gap: 8 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
