import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MINIMUM_IMPORTANT_CHANGE, getGad7Band } from '../../domain/gad7.js';
import { Card, Heading, Icon, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import { GAD7_BAND_LABELS, GAD7_CHECKPOINT_LABELS, formatGad7Change } from './gad7Labels.js';
import { Gad7ScoreTile } from './Gad7ScoreTile.js';

const EXPLANATIONS = {
  lower: 'A change this size usually matters. Notice what’s been helping, and keep it close.',
  same: `A difference under ${MINIMUM_IMPORTANT_CHANGE} points is within ordinary ups and downs. Change often takes longer to show, and checking in still counts.`,
  higher:
    'This isn’t a failure. Sleep, stress and life events all move this number, and noticing it is how you look after yourself.',
};

export function Gad7ChangeCard({ baselineResult, result, change }) {
  return (
    <Card style={styles.card}>
      <Heading variant="cardTitle">{formatGad7Change(change)}</Heading>
      <View style={styles.comparison}>
        <ComparedScore result={baselineResult} />
        <Icon name="arrow-right" size={18} color="textSecondary" />
        <ComparedScore result={result} />
      </View>
      <Typography variant="secondary">{EXPLANATIONS[change.direction]}</Typography>
    </Card>
  );
}

function ComparedScore({ result }) {
  const { isNarrow, hasLargeText } = useViewport();
  return (
    <View accessible style={isNarrow || hasLargeText ? styles.stackedScore : styles.score}>
      <Gad7ScoreTile totalScore={result.total} />
      <View>
        <Typography variant="secondaryStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {GAD7_CHECKPOINT_LABELS[result.checkpoint]}
        </Typography>
        <Typography variant="caption" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}>
          {GAD7_BAND_LABELS[getGad7Band(result.total)]}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  comparison: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  score: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  stackedScore: { gap: 6 },
});
