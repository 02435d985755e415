import { MOOD_SCORES, calculateMeanMood, splitAtMissingDays } from '../../../domain/mood.js';
import { countCalendarDays } from '../../../utils/dates.js';
import { formatCount, formatLocalDate } from '../../../utils/formatting.js';
import { html } from '../../../utils/html.js';
import { MOOD_LABELS } from '../../mood/moodLabels.js';
import { PALETTES } from '../../ui/theme.js';

const colors = PALETTES.light;

const CHART = { width: 320, height: 182, left: 42, right: 316, bottom: 164, scoreHeight: 38 };

const getY = (score) => CHART.bottom - (score - MOOD_SCORES[0]) * CHART.scoreHeight;

function renderGridLine(score) {
  return html`
    <text y="${getY(score) + 3}">${score} ${MOOD_LABELS[score]}</text>
    <path d="M${CHART.left} ${getY(score)}H${CHART.right}" stroke="${colors.outline}" />
  `;
}

function renderSegment(days, { startDate, endDate }) {
  const dayWidth = (CHART.right - CHART.left) / countCalendarDays(startDate, endDate);
  const points = days.map(({ localDate, averageScore }) => [
    CHART.left + countCalendarDays(startDate, localDate) * dayWidth,
    getY(averageScore),
  ]);
  return html`
    <polyline
      points="${points.join(' ')}"
      fill="none"
      stroke="${colors.green}"
      stroke-linejoin="round"
    />
    ${points.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="2" fill="${colors.green}" />`)}
  `;
}

export function renderMoodSection({ dailyMoods, period, weekCount }) {
  if (dailyMoods.length === 0) {
    return html`<p class="empty">No mood check-ins in these ${weekCount} weeks.</p>`;
  }
  const { width, height, left, right } = CHART;
  return html`
    <h3>${calculateMeanMood(dailyMoods).toFixed(1)} of ${MOOD_SCORES.at(-1)} on average</h3>
    <p class="note">
      Daily averages for ${formatCount(dailyMoods.length, 'day')}. Days without a check-in are
      blank.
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
