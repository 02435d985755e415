import * as v from 'valibot';
import {
  APOSTROPHES,
  getJournalExcerpt,
  isJournalEntryEmpty,
  journalEntrySchema,
} from '../domain/journal.js';
import { countCodePoints } from '../utils/text.js';
import { deleteDraft } from './draftRepository.js';
import { deleteEntry, getEntry, saveEntry } from './entryRepository.js';
import { sql } from './kysely.cjs';
import { selectPage } from './pagination.js';

const GLOB_METACHARACTERS = ['*', '?', '['];

/** An empty entry only deletes its draft: it is not inserted and never overwrites stored text. */
export async function saveJournalEntry(database, { id, draftKey = id, timestamp, ...fields }) {
  const values = v.parse(journalEntrySchema, fields);
  if (isJournalEntryEmpty(values)) {
    await deleteDraft(database, draftKey);
    return;
  }
  await saveEntry(database, 'journalEntries', {
    id,
    values,
    activityKind: 'journal',
    draftKey,
    timestamp,
  });
}

/** Returns each stored entry that has a draft, with the draft applied. */
export async function getUncommittedJournalEdits(database) {
  const rows = await database
    .selectFrom('drafts')
    .innerJoin('journalEntries', 'journalEntries.id', 'drafts.key')
    .select(['id', 'title', 'body', 'json'])
    .execute();
  return rows.map(({ json, ...storedEntry }) => ({ ...storedEntry, ...JSON.parse(json) }));
}

/** Saves the edits that a kill or a failed save left in drafts. An invalid edit stays a draft. */
export async function commitJournalEdits(database, { timestamp }) {
  for (const entry of await getUncommittedJournalEdits(database)) {
    if (v.is(journalEntrySchema, entry)) {
      await saveJournalEntry(database, { ...entry, timestamp });
    }
  }
}

export function deleteJournalEntry(database, { id }) {
  return deleteEntry(database, 'journalEntries', id);
}

export function getJournalEntry(database, id) {
  return getEntry(database, 'journalEntries', id);
}

function getCharacterVariants(character) {
  if (APOSTROPHES.includes(character)) {
    return APOSTROPHES;
  }
  const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  // A class matches one code point, so the uppercase of 'ß', 'SS', would match every 'S'.
  return [...variants].filter((variant) => countCodePoints(variant) === 1);
}

// LIKE ignores case for ASCII only. GLOB with a class per letter, such as [éÉ], does in any script.
function buildSearchPattern(searchText) {
  const tokens = Array.from(searchText, (character) => {
    const variants = getCharacterVariants(character);
    const isClassRequired = variants.length > 1 || GLOB_METACHARACTERS.includes(character);
    return isClassRequired ? `[${variants.join('')}]` : character;
  });
  return `*${tokens.join('')}*`;
}

/** Rows have `excerpt` instead of `body`. An empty searchText matches every entry. */
export async function getJournalPage(database, { searchText, cursor }) {
  const pattern = buildSearchPattern(searchText);
  const query = database
    .selectFrom('journalEntries')
    .selectAll()
    .where(sql`(title glob ${pattern} or body glob ${pattern})`);
  const { rows, nextCursor } = await selectPage(query, { sortColumn: 'createdAt', cursor });
  return {
    rows: rows.map(({ body, ...row }) => ({
      ...row,
      excerpt: getJournalExcerpt(body, searchText),
    })),
    nextCursor,
  };
}

/** Returns { entryCount, latestEntry }. latestEntry is undefined when entryCount is 0. */
export async function getJournalSummary(database) {
  const { entryCount } = await database
    .selectFrom('journalEntries')
    .select(({ fn }) => fn.countAll().as('entryCount'))
    .executeTakeFirstOrThrow();
  const latestEntry = await database
    .selectFrom('journalEntries')
    .select(['createdAt', 'utcOffsetMinutes'])
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return { entryCount, latestEntry };
}
