import { MOOD_SCORES } from '../../../domain/mood.js';
import {
  calculateMeanMood,
  smoothDailyAverages,
  splitAtMissingDays,
} from '../../../domain/moodTrend.js';
import { countCalendarDays } from '../../../utils/dates.js';
import { formatCount, formatLocalDate } from '../../../utils/formatting.js';
import { buildHtml } from '../../../utils/html.js';
import { MOOD_LABELS } from '../../mood/moodLabels.js';
import { GAD7_BAND_COLORS, PALETTES } from '../../ui/theme.js';

const colors = PALETTES.light;

const CHART = { width: 320, height: 200, left: 42, right: 316, bottom: 180, scoreHeight: 42 };
const SMOOTHING_RADIUS_DAYS = 3;

const getY = (score) => CHART.bottom - (score - MOOD_SCORES[0]) * CHART.scoreHeight;

function renderGridLine(score) {
  return buildHtml`
    <text y="${getY(score) + 3}">${score} ${MOOD_LABELS[score]}</text>
    <path d="M${CHART.left} ${getY(score)}H${CHART.right}" stroke="${colors.outline}" />
  `;
}

function renderSegment(days, { startDate, dayCount }) {
  const dayWidth = (CHART.right - CHART.left) / dayCount;
  const getPoint = ({ localDate, averageScore }) => [
    CHART.left + (countCalendarDays(startDate, localDate) + 0.5) * dayWidth,
    getY(averageScore),
  ];
  const trendPoints = smoothDailyAverages(days, SMOOTHING_RADIUS_DAYS).map(getPoint);
  return buildHtml`
    <g fill="${GAD7_BAND_COLORS.minimal}"
      >${days.map(getPoint).map(([x, y]) => buildHtml`<circle cx="${x}" cy="${y}" r="2.5" />`)}</g
    >
    <polyline points="${trendPoints.join(' ')}" />
  `;
}

export function renderMoodSection({ dailyMoods, period }) {
  if (dailyMoods.length === 0) {
    return buildHtml`<p class="empty">No mood check-ins in this period.</p>`;
  }
  const { width, height, left, right } = CHART;
  return buildHtml`
    <h3>${calculateMeanMood(dailyMoods).toFixed(1)} of ${MOOD_SCORES.at(-1)} on average</h3>
    <p class="note">
      ${formatCount(dailyMoods.length, 'day')} recorded. Dots are daily averages; the line is the
      trend.
    </p>
    <svg viewBox="0 0 ${width} ${height}">
      ${MOOD_SCORES.map(renderGridLine)}
      ${splitAtMissingDays(dailyMoods).map((days) => renderSegment(days, period))}
      <text x="${left}" y="${height - 3}">${formatLocalDate(period.startDate)}</text>
      <text x="${right}" y="${height - 3}" text-anchor="end">
        ${formatLocalDate(period.endDate)}
      </text>
    </svg>
  `;
}
