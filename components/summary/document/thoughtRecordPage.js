import { getCreationDate } from '../../../domain/entries.js';
import { MAXIMUM_INTENSITY } from '../../../domain/thoughtRecord.js';
import { formatLocalDate } from '../../../utils/formatting.js';
import { buildHtml } from '../../../utils/html.js';

const FIELD_LABELS = {
  situation: 'Situation',
  thought: 'Thought',
  evidenceFor: 'Evidence for',
  evidenceAgainst: 'Evidence against',
  balancedThought: 'Balanced thought',
};

function renderRecord(record) {
  const fields = Object.entries(FIELD_LABELS)
    .filter(([fieldName]) => record[fieldName] !== '')
    .map(
      ([fieldName, label]) =>
        buildHtml`<dt>${label}</dt>
          <dd dir="auto">${record[fieldName]}</dd>`,
    );
  return buildHtml`<article>
    <div class="row">
      <strong>${formatLocalDate(getCreationDate(record), 'medium')}</strong>
      <strong class="emotion" dir="auto">${record.emotion}</strong>
      <span class="badge">${record.intensityBefore} before, ${record.intensityAfter} after</span>
    </div>
    <dl>${fields}</dl>
  </article>`;
}

export function renderThoughtRecordPage({ thoughtRecords }) {
  if (thoughtRecords.length === 0) {
    return '';
  }
  return buildHtml`<section class="records">
    <h3>Selected thought records</h3>
    <p class="note">
      In the writer’s own words. Feelings are rated from 0 to ${MAXIMUM_INTENSITY}. Long answers are
      shortened.
    </p>
    ${thoughtRecords.map(renderRecord)}
  </section>`;
}
