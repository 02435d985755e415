import { StyleSheet, View } from 'react-native';
import { getGad7ScoreHistory } from '../../database/gad7Repository.js';
import { useDatabaseQuery } from '../../hooks/useDatabase.js';
import { Card, Heading, QueryView, RADII, Skeleton, Typography, useColors } from '../ui/index.js';
import { describeScoreHistory } from './progressLabels.js';
import { ScoreHistoryChart } from './ScoreHistoryChart.js';

/** Requires at least one stored result. */
export function ScoreHistoryCard() {
  const query = useDatabaseQuery(['gad7ScoreHistory'], getGad7ScoreHistory);
  return (
    <QueryView
      query={query}
      errorMessage="Your scores over time didn’t load. Nothing is lost."
      skeleton={<Skeleton height={360} />}
    >
      {(results) => (
        <Card>
          <Heading variant="section">Over time</Heading>
          <Typography variant="secondary">{describeScoreHistory(results)}</Typography>
          <ScoreHistoryChart results={results} />
          <View aria-hidden style={styles.legend}>
            <LegendItem label="Day 1, 7 and 30" />
            <LegendItem label="Extra check" isExtra />
          </View>
        </Card>
      )}
    </QueryView>
  );
}

function LegendItem({ label, isExtra = false }) {
  const { primary, surface } = useColors();
  return (
    <View style={styles.legendItem}>
      <View
        style={[
          styles.legendMarker,
          { borderColor: primary, backgroundColor: isExtra ? surface : primary },
        ]}
      />
      <Typography variant="caption">{label}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 18 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendMarker: { width: 10, height: 10, borderWidth: 2, borderRadius: RADII.pill },
});
