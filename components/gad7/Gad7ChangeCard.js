import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { compareGad7Scores, getGad7Band } from '../../domain/gad7.js';
import { Card, Heading, Icon, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import {
  GAD7_BAND_LABELS,
  GAD7_CHECKPOINT_LABELS,
  formatGad7Change,
  formatGad7ResultDate,
} from './gad7Labels.js';
import { Gad7ScoreTile, SCORE_TILE_SIZE } from './Gad7ScoreTile.js';

export function Gad7ChangeCard({ comparison, explanation }) {
  const { baselineResult, previousResult, result } = comparison;
  const comparedResults = [baselineResult, previousResult, result].filter(Boolean);

  return (
    <Card style={styles.card}>
      <Heading variant="cardTitle" align="center">
        {formatGad7Change(compareGad7Scores(baselineResult.total, result.total))}
      </Heading>
      <View style={styles.scores}>
        {comparedResults.map((comparedResult, index) => (
          <Fragment key={comparedResult.id}>
            {index > 0 && (
              <View style={styles.arrow}>
                <Icon name="arrow-right" size={18} color="textSecondary" />
              </View>
            )}
            <ComparedScore result={comparedResult} />
          </Fragment>
        ))}
      </View>
      <Typography variant="secondary" align="center">
        {explanation}
      </Typography>
    </Card>
  );
}

function ComparedScore({ result }) {
  const { checkpoint, total } = result;
  const label =
    checkpoint === 'extra' ? formatGad7ResultDate(result) : GAD7_CHECKPOINT_LABELS[checkpoint];
  const bandLabel = GAD7_BAND_LABELS[getGad7Band(total)];
  const textProps = { align: 'center', maxFontSizeMultiplier: MAXIMUM_FONT_SCALES.fixed };

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${total}, ${bandLabel}`}
      style={styles.score}
    >
      <Gad7ScoreTile totalScore={total} />
      <View>
        <Typography variant="secondaryStrong" {...textProps}>
          {label}
        </Typography>
        <Typography variant="caption" {...textProps}>
          {bandLabel}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  scores: { flexDirection: 'row', justifyContent: 'center' },
  score: { flex: 1, maxWidth: 88, alignItems: 'center', gap: 6 },
  arrow: { height: SCORE_TILE_SIZE, justifyContent: 'center' },
});
