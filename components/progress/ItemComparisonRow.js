import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { MAXIMUM_GAD7_ANSWER, compareGad7Answers } from '../../domain/gad7.js';
import { getComparedResults } from '../../domain/gad7Schedule.js';
import {
  GAD7_ANSWER_LABELS,
  GAD7_CHECKPOINT_LABELS,
  GAD7_ITEM_LABELS,
} from '../gad7/gad7Labels.js';
import { Icon, MAXIMUM_FONT_SCALES, Typography } from '../ui/index.js';
import { FractionRing } from './FractionRing.js';

const TRENDS = {
  lower: { label: 'Less often', icon: 'arrow-down', color: 'green' },
  same: { label: 'No change', icon: 'minus', color: 'textSecondary' },
  higher: { label: 'More often', icon: 'arrow-up', color: 'gold' },
};

function getItemTrend(schedule, itemIndex) {
  const { baselineResult, followUpResult } = getComparedResults(schedule);
  if (!baselineResult || !followUpResult) {
    return null;
  }
  const direction = compareGad7Answers(
    baselineResult.answers[itemIndex],
    followUpResult.answers[itemIndex],
  );
  return TRENDS[direction];
}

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

export function ItemComparisonRow({ schedule, itemIndex }) {
  const { isNarrow, hasLargeText } = useViewport();
  const isStacked = isNarrow || hasLargeText;
  const trend = getItemTrend(schedule, itemIndex);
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
              >
                {trend.label}
              </Typography>
            </View>
          )}
        </View>
        {schedule.map(({ checkpoint, result }) => (
          <AnswerCell key={checkpoint} answer={result ? result.answers[itemIndex] : null} />
        ))}
      </View>
    </View>
  );
}

function AnswerCell({ answer }) {
  return (
    <View style={styles.cell}>
      {answer === null ? (
        <Icon name="minus" size={13} color="outlineStrong" />
      ) : (
        <FractionRing
          fraction={answer / MAXIMUM_GAD7_ANSWER}
          size={34}
          strokeWidth={4}
          color="highlight"
        >
          <Typography variant="secondaryStrong" maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.fixed}>
            {answer}
          </Typography>
        </FractionRing>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', justifyContent: 'flex-end', paddingVertical: 8 },
  item: { gap: 6, paddingVertical: 11 },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, paddingRight: 6 },
  trend: { flexDirection: 'row', alignItems: 'center', gap: 4, marginTop: 2 },
  cell: { width: 45, alignItems: 'center' },
});
