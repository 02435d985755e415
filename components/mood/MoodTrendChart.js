import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { MOOD_SCORES } from '../../domain/mood.js';
import { smoothDailyAverages, splitAtMissingDays } from '../../domain/moodTrend.js';
import { addCalendarDays, countCalendarDays } from '../../utils/dates.js';
import { formatLocalDate } from '../../utils/formatting.js';
import { MoodFace } from '../illustrations/MoodFace.js';
import { MAXIMUM_FONT_SCALES, Typography, useColors } from '../ui/index.js';
import { MOOD_LABELS } from './moodLabels.js';
import { TrendCurve } from './TrendCurve.js';

const PLOT_HEIGHT = 132;
const PLOT_INSET = 5;
const FACE_SIZE = 18;
const SCORE_SPACING = (PLOT_HEIGHT - FACE_SIZE) / (MOOD_SCORES.length - 1);

const PLOT_OPTIONS_BY_DAY_COUNT = {
  7: { smoothingRadius: 0, markerRadius: 4, markerOpacity: 1 },
  30: { smoothingRadius: 3, markerRadius: 2.5, markerOpacity: 0.45 },
  90: { smoothingRadius: 7, markerRadius: 1.7, markerOpacity: 0.45 },
};

const getY = (score) => PLOT_HEIGHT - FACE_SIZE / 2 - (score - 1) * SCORE_SPACING;

function formatChartSummary(dailyAverages) {
  if (dailyAverages.length === 0) {
    return 'Mood chart with no check-ins';
  }
  const formatDay = ({ localDate, averageScore }) =>
    `${MOOD_LABELS[Math.round(averageScore)]} on ${formatLocalDate(localDate)}`;
  return `Mood chart, from ${formatDay(dailyAverages[0])} to ${formatDay(dailyAverages.at(-1))}`;
}

/** Plots a marker per day from startDate, and a trend line that is dashed across missing days. */
export function MoodTrendChart({ dailyAverages, startDate, dayCount }) {
  const colors = useColors();
  const [plotWidth, setPlotWidth] = useState(0);
  const { smoothingRadius, markerRadius, markerOpacity } = PLOT_OPTIONS_BY_DAY_COUNT[dayCount];
  const daySpacing = (plotWidth - 2 * PLOT_INSET) / (dayCount - 1);
  const getPoint = ({ localDate, averageScore }) => ({
    localDate,
    x: PLOT_INSET + countCalendarDays(startDate, localDate) * daySpacing,
    y: getY(averageScore),
  });
  const segments = splitAtMissingDays(dailyAverages).map((days) =>
    smoothDailyAverages(days, smoothingRadius).map(getPoint),
  );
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
          {segments.length > 0 && <TrendCurve segments={segments} plotHeight={PLOT_HEIGHT} />}
          {dailyAverages.map(getPoint).map(({ localDate, x, y }) => (
            <Circle
              key={localDate}
              cx={x}
              cy={y}
              r={markerRadius}
              fill={colors.green}
              opacity={markerOpacity}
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
