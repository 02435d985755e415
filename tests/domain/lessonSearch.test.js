import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSearchIndex, searchLessons } from '../../domain/lessonSearch.js';
import { createLesson, getIds } from '../support/content.js';

const searchIndex = createSearchIndex([
  createLesson({
    id: 'steps',
    title: 'When you can’t rest',
    body: [{ type: 'steps', items: ['Notice the anger.'] }],
  }),
  createLesson({ id: 'title', title: 'Anger' }),
  createLesson({ id: 'track', title: 'Danger', trackId: 'mindfulness' }),
]);

const searchIds = (searchText) => getIds(searchLessons(searchIndex, searchText));

test('a match in the title precedes a match in the body', () => {
  assert.deepEqual(searchIds('anger'), ['title', 'steps']);
});

test('a term matches the start of a word in the track title', () => {
  assert.deepEqual(searchIds('mindful'), ['track']);
});

test('a term does not match the middle of a word', () => {
  assert.deepEqual(searchIds('nger'), []);
});

test('every term must match', () => {
  assert.deepEqual(searchIds('anger rest'), ['steps']);
});

for (const searchText of ["can't", 'cant', 'CAN’T']) {
  test(`${searchText} matches a word with a typographic apostrophe`, () => {
    assert.deepEqual(searchIds(searchText), ['steps']);
  });
}

test('text without a word matches nothing', () => {
  assert.deepEqual(searchIds('.* ('), []);
});
