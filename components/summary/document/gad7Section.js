import {
  GAD7_BANDS,
  MAXIMUM_GAD7_SCORE,
  MINIMUM_IMPORTANT_CHANGE,
  MINIMUM_REFERRAL_SCORE,
  compareGad7Scores,
  getGad7Band,
} from '../../../domain/gad7.js';
import { buildHtml } from '../../../utils/html.js';
import {
  GAD7_ANSWER_LABELS,
  GAD7_BAND_LABELS,
  GAD7_CHECKPOINT_LABELS,
  GAD7_ITEM_LABELS,
  GAD7_QUESTION,
  formatGad7Change,
  formatGad7ResultDate,
} from '../../gad7/gad7Labels.js';
import { GAD7_BAND_COLORS, PALETTES } from '../../ui/theme.js';
import { renderMeter } from './meter.js';

const ANSWER_COLORS = [
  PALETTES.light.background,
  PALETTES.light.goldContainer,
  GAD7_BAND_COLORS.moderate,
  GAD7_BAND_COLORS.severe,
];

const ANSWER_LEGEND = GAD7_ANSWER_LABELS.map((label, score) => `${score} = ${label}`).join(', ');
const BAND_LEGEND = GAD7_BANDS.map(
  ({ band, minimumScore, maximumScore }) => `${minimumScore}–${maximumScore} ${band}`,
).join(', ');

function formatHeadline(results) {
  const baselineResult = results.find((result) => result.checkpoint === 'day1');
  // A missed day-7 check can be taken after the day-30 check.
  const [latestResult] = [...results].sort((first, second) => second.takenAt - first.takenAt);
  if (!baselineResult || baselineResult === latestResult) {
    return `A score of ${latestResult.total}, in the ${getGad7Band(latestResult.total)} range`;
  }
  return formatGad7Change(compareGad7Scores(baselineResult.total, latestResult.total));
}

function renderScore(result) {
  const band = getGad7Band(result.total);
  return buildHtml`<div class="score">
    <p class="note">
      <strong>${GAD7_CHECKPOINT_LABELS[result.checkpoint]}</strong> ·
      ${formatGad7ResultDate(result, 'medium')}
    </p>
    <p><span class="figure">${result.total}</span> <strong>${GAD7_BAND_LABELS[band]}</strong></p>
    ${renderMeter(result.total / MAXIMUM_GAD7_SCORE, GAD7_BAND_COLORS[band])}
  </div>`;
}

function renderAnswerCell(answer) {
  return buildHtml`<td>
    <span class="answer" style="background: ${ANSWER_COLORS[answer]}">${answer}</span>
  </td>`;
}

function renderItemTable(results) {
  const headerCells = results.map(
    ({ checkpoint }) => buildHtml`<th>${GAD7_CHECKPOINT_LABELS[checkpoint]}</th>`,
  );
  const itemRows = GAD7_ITEM_LABELS.map(
    (label, itemIndex) =>
      buildHtml`<tr>
        <td>${itemIndex + 1}. ${label}</td>
        ${results.map((result) => renderAnswerCell(result.answers[itemIndex]))}
      </tr>`,
  );
  return buildHtml`<table>
    <tr>
      <th class="note">${GAD7_QUESTION}</th>
      ${headerCells}
    </tr>
    ${itemRows}
  </table>`;
}

export function renderGad7Section({ gad7Results }) {
  if (gad7Results.length === 0) {
    return buildHtml`<p class="empty">No GAD-7 check has been taken.</p>`;
  }
  const hasDay7Result = gad7Results.some((result) => result.checkpoint === 'day7');
  return buildHtml`
    <h3>${formatHeadline(gad7Results)}</h3>
    <div class="scores">${gad7Results.map(renderScore)}</div>
    ${renderItemTable(gad7Results)}
    <p class="note">${ANSWER_LEGEND}. Totals: ${BAND_LEGEND}.</p>
    <p class="note">
      A total of ${MINIMUM_REFERRAL_SCORE} or more warrants further evaluation. A change of
      ${MINIMUM_IMPORTANT_CHANGE} or more usually matters.
      ${hasDay7Result ? 'The recall periods of day 1 and day 7 can overlap.' : ''}
    </p>
  `;
}
