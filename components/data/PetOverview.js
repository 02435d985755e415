import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { getStreakCount } from '../../domain/streak.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { formatCount } from '../../utils/formatting.js';
import { Puppy } from '../illustrations/puppy/Puppy.js';
import { Typography } from '../ui/index.js';

export function describeProfile(profile, today) {
  const coinsLabel = formatCount(profile.coins, 'coin');
  const streakCount = getStreakCount(profile, today);
  return streakCount > 0 ? `${coinsLabel}, ${streakCount}-day streak` : coinsLabel;
}

export function PetOverview({ caption, pet, profile, style }) {
  const today = useLocalDate();
  const { isNarrow } = useViewport();
  return (
    <View style={[styles.row, style]}>
      <Puppy breed={pet.breed} size={isNarrow ? 52 : 72} />
      <View style={styles.text}>
        <Typography variant="captionStrong" color="textSecondary">
          {caption}
        </Typography>
        <Typography variant="cardTitle">{pet.name}</Typography>
        <Typography variant="secondary">{describeProfile(profile, today)}</Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
