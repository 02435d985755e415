import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BUNDLED_CONTENT } from '../../domain/bundledContent.js';
import {
  countProgress,
  getNextLesson,
  getReadingMinutes,
  getSuggestedLesson,
  getTrackLessons,
} from '../../domain/lessons.js';
import { createLesson, getIds } from '../support/content.js';

const { lessons } = BUNDLED_CONTENT;

const getLesson = (lessonId) => lessons.find((lesson) => lesson.id === lessonId);

function getSuggestedId(completedIds, { hasPremium = false } = {}) {
  return getSuggestedLesson({ lessons, completedIds, hasPremium }).id;
}

test('getSuggestedLesson starts with the first panic lesson', () => {
  assert.equal(getSuggestedId([]), 'panic-01');
});

test('getSuggestedLesson continues the most recently read track', () => {
  assert.equal(getSuggestedId(['sleep-01', 'panic-01']), 'sleep-02');
});

test('getSuggestedLesson returns to an earlier track when the next lesson is locked', () => {
  assert.equal(getSuggestedId(['sleep-02', 'sleep-01', 'mindfulness-01']), 'mindfulness-02');
});

test('getSuggestedLesson continues past the free lessons with premium', () => {
  assert.equal(getSuggestedId(['sleep-02', 'sleep-01'], { hasPremium: true }), 'sleep-03');
});

test('getSuggestedLesson continues with the next part of the DBT program', () => {
  assert.equal(getSuggestedId(['mindfulness-02', 'mindfulness-01']), 'distress-tolerance-01');
});

test('getSuggestedLesson returns the least recently read unlocked lesson when none is unread', () => {
  const freeIds = getIds(lessons.filter((lesson) => lesson.free));

  assert.equal(getSuggestedId([...freeIds, 'panic-03']), 'confidence-boundaries-02');
});

test('getSuggestedLesson ignores the completion of a lesson that no longer exists', () => {
  assert.equal(getSuggestedId(['sleep-99']), 'panic-01');
});

test('getNextLesson returns the following lesson of the track', () => {
  assert.equal(getNextLesson(lessons, getLesson('panic-02')).id, 'panic-03');
});

test('getNextLesson returns null at the end of a track', () => {
  assert.equal(getNextLesson(lessons, getLesson('panic-12')), null);
});

test('getNextLesson continues into the next part of the DBT program', () => {
  assert.equal(getNextLesson(lessons, getLesson('mindfulness-12')).id, 'distress-tolerance-01');
});

test('getNextLesson returns null at the end of the DBT program', () => {
  assert.equal(getNextLesson(lessons, getLesson('interpersonal-effectiveness-12')), null);
});

test('countProgress ignores the completions of other tracks', () => {
  const progress = countProgress(getTrackLessons(lessons, 'sleep'), ['panic-01', 'sleep-02']);

  assert.deepEqual(progress, { completedCount: 1, lessonCount: 12 });
});

test('getReadingMinutes rounds a short lesson up to 1', () => {
  assert.equal(getReadingMinutes(createLesson()), 1);
});
