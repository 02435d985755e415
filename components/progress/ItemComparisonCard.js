import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAD7_ANSWER_LABELS, GAD7_ITEM_LABELS } from '../gad7/gad7Labels.js';
import { useGad7Schedule } from '../gad7/useGad7Schedule.js';
import { Card, Divider, Heading, QueryView, Skeleton, Typography } from '../ui/index.js';
import { ItemComparisonHeader, ItemComparisonRow } from './ItemComparisonRow.js';

export function ItemComparisonCard() {
  const { query } = useGad7Schedule();
  return (
    <QueryView query={query} skeleton={<Skeleton height={640} />}>
      {(schedule) => (
        <Card style={styles.card}>
          <Heading variant="section">Question by question</Heading>
          <View aria-hidden style={styles.legend}>
            {GAD7_ANSWER_LABELS.map((answerLabel, answer) => (
              <Typography key={answerLabel} variant="caption" style={styles.legendItem}>
                <Typography variant="captionStrong">{answer}</Typography> {answerLabel}
              </Typography>
            ))}
          </View>
          <View>
            <ItemComparisonHeader schedule={schedule} />
            {GAD7_ITEM_LABELS.map((itemLabel, itemIndex) => (
              <Fragment key={itemLabel}>
                <Divider />
                <ItemComparisonRow schedule={schedule} itemIndex={itemIndex} />
              </Fragment>
            ))}
          </View>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2 },
  legendItem: { minWidth: '50%', paddingRight: 8 },
});
