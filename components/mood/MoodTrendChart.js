import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { MOOD_SCORES, splitAtMissingDays } from '../../domain/mood.js';
import { addCalendarDays, countCalendarDays } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { MAXIMUM_FONT_SCALES, Typography, useColors } from '../ui/index.js';
import { MOOD_LABELS } from './moodLabels.js';

const PLOT_HEIGHT = 132;
const PLOT_INSET = 5;
const FACE_SIZE = 18;
const SCORE_SPACING = (PLOT_HEIGHT - FACE_SIZE) / (MOOD_SCORES.length - 1);
// Up to this many days, every point has a marker. Above it, only a point with no line has one.
const MARKER_DAY_LIMIT = 7;

const getY = (score) => PLOT_HEIGHT - FACE_SIZE / 2 - (score - 1) * SCORE_SPACING;

// Horizontal tangents keep the curve between the scores of its two days.
function buildCurvePath(points) {
  const curves = points.slice(1).map((point, index) => {
    const previousPoint = points[index];
    const middleX = (previousPoint.x + point.x) / 2;
    return `C${middleX} ${previousPoint.y} ${middleX} ${point.y} ${point.x} ${point.y}`;
  });
  return `M${points[0].x} ${points[0].y}${curves.join('')}`;
}

function formatChartSummary(dailyAverages) {
  if (dailyAverages.length === 0) {
    return 'Mood chart with no check-ins';
  }
  const formatDay = ({ localDate, averageScore }) =>
    `${MOOD_LABELS[Math.round(averageScore)]} on ${formatLocalDate(localDate)}`;
  return `Mood chart, from ${formatDay(dailyAverages[0])} to ${formatDay(dailyAverages.at(-1))}`;
}

/** Plots dayCount days from startDate. The line breaks at a day with no check-in. */
export function MoodTrendChart({ dailyAverages, startDate, dayCount }) {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const daySpacing = (plotWidth - 2 * PLOT_INSET) / (dayCount - 1);
  const getPoint = ({ localDate, averageScore }) => ({
    localDate,
    x: PLOT_INSET + countCalendarDays(startDate, localDate) * daySpacing,
    y: getY(averageScore),
  });
  const middleDate = addCalendarDays(startDate, Math.floor(dayCount / 2));
  const dateLabels = [formatLocalDate(startDate), formatLocalDate(middleDate), 'Today'];

  return (
    <View accessible role="img" aria-label={formatChartSummary(dailyAverages)} style={styles.chart}>
      <View style={styles.scoreAxis}>
        {MOOD_SCORES.map((score) => (
          <MoodFace key={score} score={score} size={FACE_SIZE} />
        ))}
      </View>
      <View onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)} style={styles.plot}>
        <Svg width={plotWidth} height={PLOT_HEIGHT}>
          {MOOD_SCORES.map(getY).map((y) => (
            <Line
              key={y}
              x2={plotWidth}
              y1={y}
              y2={y}
              stroke={colors.outline}
              strokeDasharray="3 4"
            />
          ))}
          {splitAtMissingDays(dailyAverages).map((days) => (
            <Segment
              key={days[0].localDate}
              points={days.map(getPoint)}
              hasMarkers={days.length === 1 || dayCount <= MARKER_DAY_LIMIT}
            />
          ))}
        </Svg>
        <View style={styles.dateAxis}>
          {dateLabels.map((label) => (
            <Typography
              key={label}
              variant="caption"
              maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
            >
              {label}
            </Typography>
          ))}
        </View>
      </View>
    </View>
  );
}

function Segment({ points, hasMarkers }) {
  const colors = useColors();
  const curvePath = buildCurvePath(points);
  return (
    <G>
      <Path d={`${curvePath}V${PLOT_HEIGHT}H${points[0].x}Z`} fill={colors.green} opacity={0.15} />
      <Path
        d={curvePath}
        fill="none"
        stroke={colors.green}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      {hasMarkers &&
        points.map(({ localDate, x, y }) => (
          <Circle key={localDate} cx={x} cy={y} r={3.5} fill={colors.green} />
        ))}
    </G>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8 },
  scoreAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, gap: 6 },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
