import { StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';
import { GAD7_BANDS, MAXIMUM_GAD7_SCORE } from '../../domain/gad7.js';
import { useColors } from '../ui/index.js';
import { ChartLabel } from './ChartLabel.js';
import { CheckpointColumn } from './CheckpointColumn.js';

const PLOT_HEIGHT = 156;
const AXIS_WIDTH = 22;
// Half of a tick label extends past the plot, and the Svg would clip it.
const VERTICAL_PADDING = 8;
const TICK_SCORES = [...GAD7_BANDS.map((band) => band.minimumScore), MAXIMUM_GAD7_SCORE];

export function CheckpointChart({ schedule }) {
  return (
    <View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height={PLOT_HEIGHT + 2 * VERTICAL_PADDING}>
          {TICK_SCORES.map((score) => (
            <GridLine key={score} score={score} />
          ))}
        </Svg>
      </View>
      <View style={styles.columns}>
        {schedule.map((entry) => (
          <CheckpointColumn key={entry.checkpoint} entry={entry} plotHeight={PLOT_HEIGHT} />
        ))}
      </View>
    </View>
  );
}

function GridLine({ score }) {
  const colors = useColors();
  const y = VERTICAL_PADDING + PLOT_HEIGHT * (1 - score / MAXIMUM_GAD7_SCORE);
  return (
    <G>
      <ChartLabel x={AXIS_WIDTH - 8} y={y + 4} textAnchor="end" text={String(score)} />
      <Line
        x1={AXIS_WIDTH}
        x2="100%"
        y1={y}
        y2={y}
        stroke={colors.outline}
        strokeDasharray={score === 0 ? undefined : '2 4'}
      />
    </G>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', paddingLeft: AXIS_WIDTH, paddingTop: VERTICAL_PADDING },
});
