import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import TOPIC_GROUPS from '../../content/searchTopics.json' with { type: 'json' };
import TRACKS from '../../content/tracks.json' with { type: 'json' };
import { BUNDLED_CONTENT } from '../../domain/bundledContent.js';
import { PROGRAM_TRACKS, countLessonWords, getTrackLessons } from '../../domain/lessons.js';
import { createSearchIndex, searchLessons } from '../../domain/lessonSearch.js';
import { LESSON_TOOLS, parseManifestAdditions } from '../../domain/manifest.js';
import { createManifest, getIds } from '../support/content.js';

const { lessons, sleepItems } = BUNDLED_CONTENT;

test('there are 120 lessons', () => {
  assert.equal(lessons.length, 120);
});

test('there are 10 tracks', () => {
  assert.equal(TRACKS.length, 10);
});

test('ids are unique across lessons and sleep items, which share the media route', () => {
  const ids = getIds([...lessons, ...sleepItems]);

  assert.equal(new Set(ids).size, ids.length);
});

test('the DBT program has its four parts in teaching order', () => {
  assert.deepEqual(getIds(PROGRAM_TRACKS), [
    'mindfulness',
    'distress-tolerance',
    'emotion-regulation',
    'interpersonal-effectiveness',
  ]);
});

for (const track of TRACKS) {
  const trackLessons = getTrackLessons(lessons, track.id);
  const getOrders = (selectedLessons) => selectedLessons.map((lesson) => lesson.order);

  test(`${track.id} has lessons 1 to 12`, () => {
    assert.deepEqual(getOrders(trackLessons), [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
  });

  test(`only the first two lessons of ${track.id} are free`, () => {
    assert.deepEqual(getOrders(trackLessons.filter((lesson) => lesson.free)), [1, 2]);
  });

  test(`the first lesson of ${track.id} has narration`, () => {
    assert.equal(trackLessons[0].audioUrl, `/media/${track.id}-01`);
  });
}

test('every lesson satisfies the manifest schema', () => {
  const additions = parseManifestAdditions(BUNDLED_CONTENT, createManifest());

  assert.deepEqual(additions.lessons, lessons);
});

test('every lesson has 250 to 400 words', () => {
  const invalidLessons = lessons.filter(
    (lesson) => countLessonWords(lesson) < 250 || countLessonWords(lesson) > 400,
  );

  assert.deepEqual(getIds(invalidLessons), []);
});

test('every lesson has an example', () => {
  const invalidLessons = lessons.filter(({ body }) => !body.some(({ type }) => type === 'example'));

  assert.deepEqual(getIds(invalidLessons), []);
});

test('every exercise links to a known tool or to none', () => {
  const invalidLessons = lessons.filter(
    ({ exercise }) => ![null, ...LESSON_TOOLS].includes(exercise.tool),
  );

  assert.deepEqual(getIds(invalidLessons), []);
});

test('every narration file exists', () => {
  const invalidLessons = lessons.filter(
    ({ id, audioUrl }) =>
      audioUrl && !existsSync(new URL(`../../backend/media/${id}.m4a`, import.meta.url)),
  );

  assert.deepEqual(getIds(invalidLessons), []);
});

test('every suggested search topic matches a lesson', () => {
  const searchIndex = createSearchIndex(lessons);

  const unmatchedTopics = TOPIC_GROUPS.flatMap((group) => group.topics).filter(
    (topic) => searchLessons(searchIndex, topic).length === 0,
  );

  assert.deepEqual(unmatchedTopics, []);
});
