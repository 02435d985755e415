import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import { useViewport } from '../../contexts/ViewportContext.js';
import { GAD7_BANDS, MAXIMUM_GAD7_SCORE } from '../../domain/gad7.js';
import { GAD7_BAND_LABELS, formatGad7ResultDate } from '../gad7/gad7Labels.js';
import { GAD7_BAND_COLORS, SPACING, useColors, useIsDarkScheme } from '../ui/index.js';
import { ChartLabel } from './ChartLabel.js';

const AXIS_WIDTH = 62;
const TOP_PADDING = 10;
const POINT_INSET = 22;
const HEIGHT_PER_POINT = 10;
const PLOT_BOTTOM = TOP_PADDING + (MAXIMUM_GAD7_SCORE + 1) * HEIGHT_PER_POINT;
const CHART_HEIGHT = PLOT_BOTTOM + 28;
// Above this count the markers of extra checks would overlap, so the line alone shows them.
const MAXIMUM_MARKER_COUNT = 40;

const getScoreY = (score) => PLOT_BOTTOM - (score + 0.5) * HEIGHT_PER_POINT;

function getPoints(results, width) {
  const startMs = results[0].takenAt;
  const spanMs = results.at(-1).takenAt - startMs;
  const plotWidth = width - AXIS_WIDTH - 2 * POINT_INSET;
  return results.map(({ id, checkpoint, takenAt, total }) => ({
    id,
    total,
    isExtra: checkpoint === 'extra',
    x: AXIS_WIDTH + POINT_INSET + (spanMs === 0 ? 0 : (plotWidth * (takenAt - startMs)) / spanMs),
    y: getScoreY(total),
  }));
}

/** Plots `results`, a non-empty array in chronological order, across the width of a card. */
export function ScoreHistoryChart({ results }) {
  const colors = useColors();
  const width = useViewport().width - 2 * (SPACING.screen + SPACING.card);
  const points = getPoints(results, width);
  const checkpointPoints = points.filter((point) => !point.isExtra);
  const extraPoints = points.filter((point) => point.isExtra);
  const startDateText = formatGad7ResultDate(results[0], 'medium');
  const endDateText = formatGad7ResultDate(results.at(-1), 'medium');

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of scores from ${startDateText} to ${endDateText}. Every check is listed below.`}
    >
      <Svg width={width} height={CHART_HEIGHT}>
        {GAD7_BANDS.map((bandRange) => (
          <BandStripe key={bandRange.band} {...bandRange} width={width} />
        ))}
        <Polyline
          points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        {extraPoints.length <= MAXIMUM_MARKER_COUNT &&
          extraPoints.map(({ id, x, y }) => <ExtraMarker key={id} x={x} y={y} />)}
        {checkpointPoints.map(({ id, x, y, total }) => (
          <G key={id}>
            <Circle cx={x} cy={y} r={11} fill={colors.primary} />
            <ChartLabel
              isStrong
              x={x}
              y={y + 4}
              textAnchor="middle"
              fill={colors.onPrimary}
              text={String(total)}
            />
          </G>
        ))}
        <ChartLabel x={AXIS_WIDTH} y={PLOT_BOTTOM + 19} text={startDateText} />
        {results.length > 1 && (
          <ChartLabel x={width} y={PLOT_BOTTOM + 19} textAnchor="end" text={endDateText} />
        )}
      </Svg>
    </View>
  );
}

function ExtraMarker({ x, y }) {
  const colors = useColors();
  return (
    <Circle cx={x} cy={y} r={4} fill={colors.surface} stroke={colors.primary} strokeWidth={2} />
  );
}

/** Extends half a point past its range, so that no score lies on the edge between two bands. */
function BandStripe({ band, minimumScore, maximumScore, width }) {
  const isDarkScheme = useIsDarkScheme();
  const top = getScoreY(maximumScore + 0.5);
  const bottom = getScoreY(minimumScore - 0.5);
  const middle = (top + bottom) / 2;
  const rectProps = {
    x: AXIS_WIDTH,
    y: top + 1,
    height: bottom - top - 2,
    fill: GAD7_BAND_COLORS[band],
  };
  return (
    <G>
      <Rect
        {...rectProps}
        width={width - AXIS_WIDTH}
        rx={4}
        fillOpacity={isDarkScheme ? 0.14 : 0.32}
      />
      <Rect {...rectProps} width={4} rx={2} />
      <ChartLabel isStrong x={0} y={middle - 2} text={GAD7_BAND_LABELS[band]} />
      <ChartLabel x={0} y={middle + 12} text={`${minimumScore}–${maximumScore}`} />
    </G>
  );
}
