import { StyleSheet, View } from 'react-native';
import { MAXIMUM_GAD7_ANSWER } from '../../domain/gad7.js';
import {
  GAD7_ANSWER_LABELS,
  GAD7_CHECKPOINT_LABELS,
  GAD7_ITEM_LABELS,
} from '../gad7/gad7Labels.js';
import { FractionRing, Icon, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';

const RING_SIZE = 34;

const TRENDS = {
  lower: { label: 'Less often', icon: 'arrow-down', color: 'green' },
  same: { label: 'No change', icon: 'minus', color: 'textSecondary' },
  higher: { label: 'More often', icon: 'arrow-up', color: 'gold' },
};

function getAccessibleName(schedule, itemIndex) {
  const answerDescriptions = schedule
    .filter(({ result }) => result)
    .map(({ checkpoint, result }) => {
      const answerLabel = GAD7_ANSWER_LABELS[result.answers[itemIndex]];
      return `${GAD7_CHECKPOINT_LABELS[checkpoint]}: ${answerLabel}`;
    });
  return [GAD7_ITEM_LABELS[itemIndex], ...answerDescriptions].join('. ');
}

export function ItemComparisonHeader({ schedule }) {
  return (
    <View aria-hidden style={styles.header}>
      {schedule.map(({ checkpoint }) => (
        <View key={checkpoint} style={styles.cell}>
          <Typography variant="captionStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
            {GAD7_CHECKPOINT_LABELS[checkpoint]}
          </Typography>
        </View>
      ))}
    </View>
  );
}

/** `direction` is a key of TRENDS, or undefined. With isStacked, each cell names its checkpoint. */
export function ItemComparisonRow({ schedule, itemIndex, direction, isStacked }) {
  const trend = TRENDS[direction];
  const label = (
    <Typography variant="secondary" color="textPrimary">
      {GAD7_ITEM_LABELS[itemIndex]}
    </Typography>
  );

  return (
    <View
      accessible
      role="img"
      aria-label={getAccessibleName(schedule, itemIndex)}
      style={styles.item}
    >
      {isStacked && label}
      <View style={styles.row}>
        <View style={styles.text}>
          {!isStacked && label}
          {trend && (
            <View style={styles.trend}>
              <Icon name={trend.icon} size={13} color={trend.color} />
              <Typography
                variant="captionStrong"
                color={trend.color}
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
                style={styles.trendLabel}
              >
                {trend.label}
              </Typography>
            </View>
          )}
        </View>
        {schedule.map(({ checkpoint, result }) => (
          <View key={checkpoint} style={styles.cell}>
            <AnswerRing answer={result ? result.answers[itemIndex] : null} />
            {isStacked && (
              <Typography variant="caption" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
                {GAD7_CHECKPOINT_LABELS[checkpoint]}
              </Typography>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

function AnswerRing({ answer }) {
  if (answer === null) {
    return (
      <View style={styles.missingAnswer}>
        <Icon name="minus" size={13} color="outlineStrong" />
      </View>
    );
  }
  return (
    <FractionRing
      fraction={answer / MAXIMUM_GAD7_ANSWER}
      size={RING_SIZE}
      strokeWidth={4}
      color="highlight"
    >
      <Typography variant="secondaryStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
        {answer}
      </Typography>
    </FractionRing>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingBottom: 8 },
  item: { gap: 6, paddingVertical: 11 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingRight: 6 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  trendLabel: { flexShrink: 1 },
  cell: { width: 48, alignItems: 'center', gap: 2 },
  missingAnswer: { height: RING_SIZE, justifyContent: 'center' },
});
