import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Rect } from 'react-native-svg';
import { useViewport } from '../../contexts/ViewportContext.js';
import { GAD7_BANDS } from '../../domain/gad7.js';
import { GAD7_BAND_LABELS, formatGad7ResultDate } from '../gad7/gad7Labels.js';
import { GAD7_BAND_COLORS, SPACING, useColors, useIsDarkScheme } from '../ui/index.js';
import { ChartLabel } from './ChartLabel.js';
import {
  AXIS_WIDTH,
  LABELED_MARKER_RADIUS,
  PLOT_BOTTOM,
  calculateScoreHistoryLayout,
  getScoreY,
} from './scoreHistoryLayout.js';

const CHART_HEIGHT = PLOT_BOTTOM + 28;
const CARD_BORDER_WIDTH = 1;

/** Plots `results`, a non-empty array in chronological order, across the width of a card. */
export function ScoreHistoryChart({ results }) {
  const colors = useColors();
  const width = useViewport().width - 2 * (SPACING.screen + CARD_BORDER_WIDTH + SPACING.card);
  const { points, checkpointMarkers, extraMarkers } = calculateScoreHistoryLayout(results, width);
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
        {extraMarkers.map((marker) => (
          <ExtraMarker key={marker.id} {...marker} />
        ))}
        {checkpointMarkers.map((marker) => (
          <CheckpointMarker key={marker.id} {...marker} />
        ))}
        <ChartLabel x={AXIS_WIDTH} y={PLOT_BOTTOM + 19} text={startDateText} />
        {endDateText !== startDateText && (
          <ChartLabel x={width} y={PLOT_BOTTOM + 19} textAnchor="end" text={endDateText} />
        )}
      </Svg>
    </View>
  );
}

function CheckpointMarker({ x, y, total, hasLabel }) {
  const colors = useColors();
  if (!hasLabel) {
    return <Circle cx={x} cy={y} r={5} fill={colors.primary} stroke={colors.surface} />;
  }
  return (
    <G>
      <Circle cx={x} cy={y} r={LABELED_MARKER_RADIUS} fill={colors.primary} />
      <ChartLabel
        isStrong
        x={x}
        y={y + 4}
        textAnchor="middle"
        fill={colors.onPrimary}
        text={String(total)}
      />
    </G>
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
