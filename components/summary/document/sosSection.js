import { formatCount, formatLocalDate } from '../../../utils/formatting.js';
import { buildHtml } from '../../../utils/html.js';
import { SOS_OUTCOME_LABELS } from '../../sos/sosLabels.js';
import { GAD7_BAND_COLORS, PALETTES } from '../../ui/theme.js';
import { renderMeter } from './meter.js';

const colors = PALETTES.light;

const OUTCOME_COLORS = {
  yes: colors.green,
  little: GAD7_BAND_COLORS.minimal,
  no: GAD7_BAND_COLORS.severe,
  skipped: colors.outlineStrong,
};

const CHART = { width: 320, height: 108, baselineY: 92, barHeight: 76, barWidthRatio: 0.56 };
const MAXIMUM_BAR_WIDTH = 46;
const DATE_LABEL_COUNT = 6;

function renderWeeklyChart(weeklyCounts) {
  const { width, height, baselineY } = CHART;
  const columnWidth = width / weeklyCounts.length;
  const barWidth = Math.min(columnWidth * CHART.barWidthRatio, MAXIMUM_BAR_WIDTH);
  const maximumCount = Math.max(...weeklyCounts.map((week) => week.sessionCount));
  const labelInterval = Math.ceil(weeklyCounts.length / DATE_LABEL_COUNT);

  const columns = weeklyCounts.map(({ startDate, sessionCount }, weekIndex) => {
    const barHeight = (sessionCount / maximumCount) * CHART.barHeight;
    const barY = baselineY - barHeight;
    const dateLabel = weekIndex % labelInterval === 0 ? formatLocalDate(startDate) : '';
    return buildHtml`<g transform="translate(${(weekIndex + 0.5) * columnWidth})" text-anchor="middle">
      <rect x="${-barWidth / 2}" y="${barY}" width="${barWidth}" height="${barHeight}" rx="4" />
      <text class="value" y="${barY - 4}">${sessionCount}</text>
      <text y="${height - 3}">${dateLabel}</text>
    </g>`;
  });
  return buildHtml`<svg viewBox="0 0 ${width} ${height}" fill="${colors.primary}" overflow="visible">
    <path d="M0 ${baselineY}H${width}" stroke="${colors.outline}" />
    ${columns}
  </svg>`;
}

function renderOutcomes({ countsByOutcome, sessionCount }) {
  return Object.entries(countsByOutcome).map(
    ([outcome, count]) =>
      buildHtml`<div class="outcome">
        <span>${SOS_OUTCOME_LABELS[outcome]}</span>
        ${renderMeter(count / sessionCount, OUTCOME_COLORS[outcome])}
        <strong>${count}</strong>
      </div>`,
  );
}

function formatChartCaption({ partialWeekDayCount }) {
  return partialWeekDayCount === 0
    ? 'Sessions per week, by the week’s first day.'
    : `Sessions per week. The latest week has ${formatCount(partialWeekDayCount, 'day')} so far.`;
}

export function renderSosSection({ sos, period }) {
  if (sos.sessionCount === 0) {
    return buildHtml`<p class="empty">No SOS sessions in this period.</p>`;
  }
  return buildHtml`
    <h3>${formatCount(sos.sessionCount, 'session')} in ${formatCount(period.dayCount, 'day')}</h3>
    <p class="note">${formatChartCaption(sos)}</p>
    ${renderWeeklyChart(sos.weeklyCounts)}
    <p class="note"><strong>Asked afterward: “Do you feel better than before?”</strong></p>
    ${renderOutcomes(sos)}
  `;
}
