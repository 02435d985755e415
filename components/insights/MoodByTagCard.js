import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { MINIMUM_GROUP_SIZE } from '../../domain/advancedInsights.js';
import { MOOD_SCORES } from '../../domain/mood.js';
import { formatCount } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { Button } from '../ui/index.js';
import { formatNames } from './formatNames.js';
import { InsightCard } from './InsightCard.js';
import { TagRow } from './TagRow.js';

export function MoodByTagCard({ sampleSize, groups, highestKeys }) {
  const navigation = useNavigation();
  const hasAverage = groups.some(({ value }) => value !== null);
  return (
    <InsightCard
      topic="Mood by tag"
      title={
        highestKeys.length > 0
          ? `Brightest with ${formatNames(highestKeys)}`
          : 'What goes with your moods'
      }
      description={
        hasAverage
          ? `Average mood out of 5, from your last ${formatCount(sampleSize, 'tagged check-in')}.`
          : `Use the same tag on ${MINIMUM_GROUP_SIZE} check-ins, and its average mood appears here.`
      }
    >
      {groups.map((group) => (
        <TagRow key={group.key} group={group} />
      ))}
      {groups.length === 0 && (
        <View style={styles.faces}>
          {MOOD_SCORES.map((score) => (
            <MoodFace key={score} score={score} />
          ))}
        </View>
      )}
      {!hasAverage && (
        <Button
          isSmall
          variant="tonal"
          label="Check in with tags"
          onPress={() => navigation.navigate('MoodCheckIn')}
        />
      )}
    </InsightCard>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', justifyContent: 'space-evenly', paddingVertical: 4 },
});
