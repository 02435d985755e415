import { formatLocalDate } from '../../../utils/formatting.js';
import { buildHtml } from '../../../utils/html.js';
import { renderGad7Section } from './gad7Section.js';
import { renderMoodSection } from './moodSection.js';
import { renderSosSection } from './sosSection.js';
import { renderStylesheet } from './stylesheet.js';
import { renderThoughtRecordPage } from './thoughtRecordPage.js';

const TITLE = 'Anxiety and mood summary';

const formatDate = (localDate) => formatLocalDate(localDate, 'medium');

function formatPeriod({ startDate, endDate }) {
  return startDate === endDate
    ? formatDate(endDate)
    : `${formatDate(startDate)} to ${formatDate(endDate)}`;
}

function renderHeader({ period, onboardedDay }) {
  return buildHtml`<header class="row">
    <div>
      <h1>${TITLE}</h1>
      <p>Self-reported · ${formatPeriod(period)}</p>
    </div>
    <div class="brand">
      <p class="figure">Stillpaw</p>
      <p>In use since ${formatDate(onboardedDay)}</p>
    </div>
  </header>`;
}

function renderSection(title, content) {
  return buildHtml`<section>
    <h2>${title}</h2>
    ${content}
  </section>`;
}

/** Returns a self-contained document for a result of getSummary. It loads no external resource. */
export function renderSummaryHtml(summary, { page, fontUrls }) {
  return buildHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${TITLE}</title>
        ${renderStylesheet({ page, fontUrls })}
      </head>
      <body>
        ${renderHeader(summary)}
        ${renderSection('Anxiety · GAD-7 since day 1', renderGad7Section(summary))}
        <div class="columns">
          ${renderSection('Panic support · SOS', renderSosSection(summary))}
          ${renderSection('Mood check-ins', renderMoodSection(summary))}
        </div>
        <footer class="note">
          An SOS session is one use of the app’s guided breathing, grounding, TIPP or STOP support.
          It is not a confirmed panic attack. Stillpaw is a self-help app, not a medical device, and
          this summary is not a diagnosis. GAD-7: Spitzer, Kroenke, Williams and Löwe, 2006.
        </footer>
        ${renderThoughtRecordPage(summary)}
      </body>
    </html>`.text;
}
