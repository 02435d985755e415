import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getJournalExcerpt, isJournalEntryEmpty } from '../../domain/journal.js';

test('an entry with only a prompt is empty', () => {
  assert.equal(isJournalEntryEmpty({ title: 'What’s on my mind', body: '' }), true);
});

test('an entry with only a typed title is not empty', () => {
  assert.equal(isJournalEntryEmpty({ title: 'Long day', body: '' }), false);
});

test('getJournalExcerpt joins lines', () => {
  assert.equal(getJournalExcerpt('One.\n\nTwo.', ''), 'One. Two.');
});

test('getJournalExcerpt starts at a whole word before a distant match', () => {
  const body = 'It rained for the entire morning, and afterward I walked to the station.';

  assert.equal(getJournalExcerpt(body, 'STATION'), '…afterward I walked to the station.');
});
