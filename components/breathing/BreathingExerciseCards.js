import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import exercises from '../../content/breathingExercises.json' with { type: 'json' };
import { useViewport } from '../../contexts/ViewportContext.js';
import { Card, IconTile, ListGroup, ListRow, Typography } from '../ui/index.js';

const CARDS = [
  { exerciseId: 'box', icon: 'square', tone: 'green' },
  { exerciseId: 'fourSevenEight', icon: 'circle', tone: 'purple' },
];

export function BreathingExerciseCards() {
  const navigation = useNavigation();
  const { hasLargeText, isNarrow } = useViewport();
  const openExercise = (exerciseId) => navigation.navigate('BreathingExercise', { exerciseId });

  return (
    <View style={styles.section}>
      <View style={[styles.cards, !hasLargeText && styles.cardRow]}>
        {CARDS.map(({ exerciseId, icon, tone }) => (
          <Card
            key={exerciseId}
            label={exercises[exerciseId].title}
            onPress={() => openExercise(exerciseId)}
            style={[styles.card, !hasLargeText && styles.cardInRow]}
          >
            <IconTile icon={icon} tone={tone} />
            <View>
              <Typography variant="cardTitle" style={isNarrow && styles.narrowTitle}>
                {exercises[exerciseId].title}
              </Typography>
              <Typography variant="secondary">{exercises[exerciseId].summary}</Typography>
            </View>
          </Card>
        ))}
      </View>
      <ListGroup>
        <ListRow
          icon="wind"
          tone="gold"
          title={exercises.paced.title}
          subtitle={exercises.paced.summary}
          onPress={() => openExercise('paced')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 12 },
  cards: { gap: 12 },
  cardRow: { flexDirection: 'row' },
  cardInRow: { flex: 1 },
  card: { gap: 10, padding: 14 },
  narrowTitle: { fontSize: 15, lineHeight: 21 },
});
