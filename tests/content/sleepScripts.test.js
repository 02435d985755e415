import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import SLEEP_ITEMS from '../../content/sleepItems.json' with { type: 'json' };

// The synthetic voice can select the wrong pronunciation of these words.
const HOMOGRAPH_PATTERN =
  /\b(bows?|close|desert|dove|leads?|lives?|minute|read|rows?|tears?|winds?|wound)\b/i;
// Attention to these sensations can trigger panic.
const VITAL_SIGN_PATTERN = /\b(breath|inhal|exhal|pulse|heart|chest|lung|throat)/i;

function readScriptText(itemId) {
  const { paragraphs } = JSON.parse(readFileSync(`content/sleepScripts/${itemId}.json`, 'utf8'));
  return paragraphs.join(' ');
}

for (const { id, durationSec } of SLEEP_ITEMS.filter(({ kind }) => kind !== 'soundscape')) {
  test(`the script of ${id} has 75 to 95 words per minute`, () => {
    const wordCount = readScriptText(id).split(' ').length;

    const wordsPerMinute = Math.round(wordCount / (durationSec / 60));

    assert.ok(
      wordsPerMinute >= 75 && wordsPerMinute <= 95,
      `wordsPerMinute must be from 75 to 95, received ${wordsPerMinute}`,
    );
  });

  test(`the script of ${id} contains no listed homograph`, () => {
    assert.doesNotMatch(readScriptText(id), HOMOGRAPH_PATTERN);
  });
}

for (const { id } of SLEEP_ITEMS.filter(({ kind }) => kind === 'bodyscan')) {
  test(`the body scan ${id} does not mention breathing or the pulse`, () => {
    assert.doesNotMatch(readScriptText(id), VITAL_SIGN_PATTERN);
  });

  test(`the body scan ${id} gives permission to skip`, () => {
    assert.match(readScriptText(id), /You can skip any part/);
  });
}
