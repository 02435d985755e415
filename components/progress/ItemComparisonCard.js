import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useViewport } from '../../contexts/ViewportContext.js';
import { compareGad7Answers } from '../../domain/gad7.js';
import { getComparedResults } from '../../domain/gad7Schedule.js';
import { useGad7Schedule } from '../../hooks/useGad7Schedule.js';
import { GAD7_ANSWER_LABELS, GAD7_ITEM_LABELS } from '../gad7/gad7Labels.js';
import { Card, Divider, Heading, QueryView, Skeleton, Typography } from '../ui/index.js';
import { ItemComparisonHeader, ItemComparisonRow } from './ItemComparisonRow.js';
import { describeItemChanges } from './progressLabels.js';

export function ItemComparisonCard() {
  const { query } = useGad7Schedule();
  const { isNarrow, hasLargeText } = useViewport();
  const isStacked = isNarrow || hasLargeText;
  return (
    <QueryView
      query={query}
      errorMessage="Your answers didn’t load. Nothing is lost."
      skeleton={<Skeleton height={640} />}
    >
      {(schedule) => (
        <Card>
          <Heading variant="section">Question by question</Heading>
          <Typography variant="secondary">{describeItemChanges(schedule)}</Typography>
          <ItemTable schedule={schedule} isStacked={isStacked} />
          <AnswerLegend isStacked={isStacked} />
        </Card>
      )}
    </QueryView>
  );
}

function ItemTable({ schedule, isStacked }) {
  const { baselineResult, followUpResult } = getComparedResults(schedule);
  const directions =
    baselineResult && followUpResult
      ? compareGad7Answers(baselineResult.answers, followUpResult.answers)
      : [];

  return (
    <View style={styles.table}>
      {!isStacked && <ItemComparisonHeader schedule={schedule} />}
      <Divider />
      {GAD7_ITEM_LABELS.map((itemLabel, itemIndex) => (
        <Fragment key={itemLabel}>
          <ItemComparisonRow
            schedule={schedule}
            itemIndex={itemIndex}
            direction={directions[itemIndex]}
            isStacked={isStacked}
          />
          <Divider />
        </Fragment>
      ))}
    </View>
  );
}

function AnswerLegend({ isStacked }) {
  return (
    <View aria-hidden style={styles.legend}>
      {GAD7_ANSWER_LABELS.map((answerLabel, answer) => (
        <View key={answerLabel} style={[styles.legendItem, { width: isStacked ? '100%' : '50%' }]}>
          <Typography variant="captionStrong">{answer}</Typography>
          <Typography variant="caption" style={styles.legendLabel}>
            {answerLabel}
          </Typography>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  legendItem: { flexDirection: 'row', gap: 5, paddingRight: 4 },
  legendLabel: { flexShrink: 1 },
});
