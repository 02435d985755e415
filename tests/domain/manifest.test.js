import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeContent, parseManifestAdditions } from '../../domain/manifest.js';
import { createLesson, createManifest, getIds } from '../support/content.js';

const bundledContent = createManifest({
  lessons: [createLesson({ id: 'panic-01', title: 'Bundled' })],
});

const SLEEP_ITEM = {
  id: 'tide',
  kind: 'story',
  title: 'The Tide',
  description: 'A description',
  durationSec: 300,
  free: false,
  audioUrl: '/media/tide',
};

const INVALID_LESSON_FIELDS = {
  'an id with a path separator': { id: '../panic-14' },
  'an unknown track': { trackId: 'grief' },
  'an unknown block type': { body: [{ type: 'video', text: 'A video' }] },
  'an unknown tool': { exercise: { text: 'An exercise.', tool: 'yoga' } },
  'no free flag': { free: undefined },
  'an audioUrl outside the media route': { audioUrl: '/health', audioDurationSec: 60 },
  'an audioUrl without a duration': { audioUrl: '/media/panic-14' },
};

const parseAdditions = (items) => parseManifestAdditions(createManifest(items), bundledContent);

for (const [description, fields] of Object.entries(INVALID_LESSON_FIELDS)) {
  test(`parseManifestAdditions drops only the lesson with ${description}`, () => {
    const additions = parseAdditions({
      lessons: [createLesson({ id: 'panic-14', ...fields }), createLesson()],
    });

    assert.deepEqual(getIds(additions.lessons), ['panic-13']);
  });
}

for (const manifest of [null, '<html>', { lessons: [] }, createManifest({ insights: {} })]) {
  test(`parseManifestAdditions rejects ${JSON.stringify(manifest)}`, () => {
    assert.throws(() => parseManifestAdditions(manifest, bundledContent), { name: 'ValiError' });
  });
}

test('parseManifestAdditions drops an item with a bundled id', () => {
  const additions = parseAdditions({ lessons: [createLesson({ id: 'panic-01' })] });

  assert.deepEqual(additions.lessons, []);
});

test('parseManifestAdditions keeps one item of a repeated id', () => {
  const additions = parseAdditions({ sleepItems: [SLEEP_ITEM, SLEEP_ITEM] });

  assert.deepEqual(getIds(additions.sleepItems), ['tide']);
});

test('parseManifestAdditions drops a sleep item without hosted audio', () => {
  const additions = parseAdditions({ sleepItems: [{ ...SLEEP_ITEM, audioUrl: null }] });

  assert.deepEqual(additions.sleepItems, []);
});

test('parseManifestAdditions keeps the date of an insight', () => {
  const additions = parseAdditions({
    insights: [{ id: 'spring', text: 'An insight.', date: '2027-03-20' }],
  });

  assert.equal(additions.insights[0].date, '2027-03-20');
});

test('mergeContent appends additions to the bundled items', () => {
  const content = mergeContent(bundledContent, createManifest({ lessons: [createLesson()] }));

  assert.deepEqual(getIds(content.lessons), ['panic-01', 'panic-13']);
});

test('mergeContent prefers the bundled version of a stored addition', () => {
  const storedAdditions = createManifest({ lessons: [createLesson({ id: 'panic-01' })] });

  const content = mergeContent(bundledContent, storedAdditions);

  assert.deepEqual(
    content.lessons.map((lesson) => lesson.title),
    ['Bundled'],
  );
});
