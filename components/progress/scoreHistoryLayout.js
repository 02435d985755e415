import { MAXIMUM_GAD7_SCORE } from '../../domain/gad7.js';

const TOP_PADDING = 10;
const POINT_INSET = 22;
const HEIGHT_PER_SCORE = 10;
// Above this count the markers of extra results would overlap, so only the line is drawn for them.
const MAXIMUM_EXTRA_MARKER_COUNT = 40;

export const AXIS_WIDTH = 62;
export const PLOT_BOTTOM = TOP_PADDING + (MAXIMUM_GAD7_SCORE + 1) * HEIGHT_PER_SCORE;
export const LABELED_MARKER_RADIUS = 11;

export const getScoreY = (score) => PLOT_BOTTOM - (score + 0.5) * HEIGHT_PER_SCORE;

function hasOverlap(point, points) {
  return points.some(
    (otherPoint) =>
      otherPoint !== point &&
      Math.hypot(otherPoint.x - point.x, otherPoint.y - point.y) < 2 * LABELED_MARKER_RADIUS,
  );
}

/**
 * Returns { points, checkpointMarkers, extraMarkers } for `results`, a non-empty array in
 * chronological order. A checkpoint marker has a label unless it would overlap another one.
 */
export function calculateScoreHistoryLayout(results, width) {
  const startMs = results[0].takenAt;
  const spanMs = results.at(-1).takenAt - startMs;
  const plotWidth = width - AXIS_WIDTH - 2 * POINT_INSET;
  const points = results.map(({ id, checkpoint, takenAt, total }) => ({
    id,
    checkpoint,
    total,
    x: AXIS_WIDTH + POINT_INSET + (spanMs === 0 ? 0 : (plotWidth * (takenAt - startMs)) / spanMs),
    y: getScoreY(total),
  }));
  const checkpointPoints = points.filter((point) => point.checkpoint !== 'extra');
  const extraPoints = points.filter((point) => point.checkpoint === 'extra');

  return {
    points,
    checkpointMarkers: checkpointPoints.map((point) => ({
      ...point,
      hasLabel: !hasOverlap(point, checkpointPoints),
    })),
    extraMarkers: extraPoints.length <= MAXIMUM_EXTRA_MARKER_COUNT ? extraPoints : [],
  };
}
