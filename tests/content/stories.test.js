import assert from 'node:assert/strict';
import { test } from 'node:test';

import LOCATIONS from '../../content/locations.json' with { type: 'json' };
import STORIES from '../../content/stories.json' with { type: 'json' };

function splitWords(text) {
  return text.split(/\s+/);
}

test('there are 6 locations', () => {
  assert.equal(LOCATIONS.length, 6);
});

test('there are 40 stories', () => {
  assert.equal(STORIES.length, 40);
});

for (const field of ['id', 'title']) {
  test(`each story has a unique ${field}`, () => {
    const uniqueValues = new Set(STORIES.map((story) => story[field]));

    assert.equal(uniqueValues.size, 40);
  });
}

test('the stories reference exactly the listed locations', () => {
  const expectedIds = LOCATIONS.map(({ id }) => id).sort();

  const referencedIds = [...new Set(STORIES.map(({ locationId }) => locationId))].sort();

  assert.deepEqual(referencedIds, expectedIds);
});

test('each story has 50 to 90 words', () => {
  const invalidStories = STORIES.filter(({ text }) => {
    const wordCount = splitWords(text).length;
    return wordCount < 50 || wordCount > 90;
  });

  assert.deepEqual(invalidStories, []);
});

test('each story contains the {name} placeholder', () => {
  const invalidStories = STORIES.filter(({ text }) => !text.includes('{name}'));

  assert.deepEqual(invalidStories, []);
});

test('the first 3 words of each story are unique', () => {
  const uniquePrefixes = new Set(STORIES.map(({ text }) => splitWords(text).slice(0, 3).join(' ')));

  assert.equal(uniquePrefixes.size, 40);
});

test('the last 3 words of each story are unique', () => {
  const uniqueSuffixes = new Set(STORIES.map(({ text }) => splitWords(text).slice(-3).join(' ')));

  assert.equal(uniqueSuffixes.size, 40);
});
