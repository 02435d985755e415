import * as v from 'valibot';
import PROMPTS from '../content/journalPrompts.json' with { type: 'json' };
import { createTextSchema } from './validation.js';

export const MAXIMUM_JOURNAL_BODY_LENGTH = 50_000;
const MAXIMUM_JOURNAL_TITLE_LENGTH = 200;

// Search treats these as equal: the prompts and iOS keyboards use ’, and Android keyboards use '.
export const APOSTROPHES = ["'", '’'];

const EXCERPT_LENGTH = 240;
const EXCERPT_CONTEXT_LENGTH = 30;

export const journalEntrySchema = v.object({
  title: createTextSchema(MAXIMUM_JOURNAL_TITLE_LENGTH),
  body: createTextSchema(MAXIMUM_JOURNAL_BODY_LENGTH),
});

/** A title that is one of the prompts is not the user's text. */
export function isJournalEntryEmpty({ title, body }) {
  return body.trim() === '' && (title.trim() === '' || PROMPTS.includes(title));
}

const normalizeForSearch = (text) => text.toLowerCase().replaceAll('’', "'");

/** Returns a single-line excerpt of `body` that starts at a word shortly before searchText. */
export function getJournalExcerpt(body, searchText) {
  const text = body.replace(/\s+/g, ' ');
  const matchIndex = normalizeForSearch(text).indexOf(normalizeForSearch(searchText));
  if (matchIndex <= EXCERPT_CONTEXT_LENGTH) {
    return text.slice(0, EXCERPT_LENGTH);
  }
  const context = text.slice(matchIndex - EXCERPT_CONTEXT_LENGTH, matchIndex).replace(/^\S* ?/, '');
  return `…${context}${text.slice(matchIndex, matchIndex + EXCERPT_LENGTH)}`;
}
