import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDailyGoals } from '../../database/activityRepository.js';
import { completeLesson, getCompletedLessonIds } from '../../database/lessonRepository.js';
import { selectAllRows } from '../support/database.js';
import { createOnboardedDatabase, getNoonTimestamp } from '../support/rewards.js';

function completeLessonOn(database, localDate, lessonId) {
  return completeLesson(database, { lessonId, timestamp: getNoonTimestamp(localDate) });
}

test('getCompletedLessonIds lists each lesson once, the most recently read first', async () => {
  const database = await createOnboardedDatabase();
  await completeLessonOn(database, '2027-03-10', 'panic-01');
  await completeLessonOn(database, '2027-03-11', 'panic-02');
  await completeLessonOn(database, '2027-03-12', 'sleep-01');
  await completeLessonOn(database, '2027-03-13', 'panic-02');

  assert.deepEqual(await getCompletedLessonIds(database), ['panic-02', 'sleep-01', 'panic-01']);
});

test('a repeated completion keeps the first completedAt', async () => {
  const database = await createOnboardedDatabase();
  await completeLessonOn(database, '2027-03-10', 'panic-01');

  await completeLessonOn(database, '2027-03-11', 'panic-01');

  const [row] = await selectAllRows(database, 'lessonProgress');
  assert.equal(row.completedAt, Date.parse('2027-03-10T12:00Z'));
});

test('a repeated completion completes the daily lesson goal', async () => {
  const database = await createOnboardedDatabase();
  await completeLessonOn(database, '2027-03-10', 'panic-01');

  await completeLessonOn(database, '2027-03-11', 'panic-01');

  const goals = await getDailyGoals(database, '2027-03-11');
  assert.equal(goals.find((goal) => goal.kind === 'lesson').isDone, true);
});

test('two completions on one day give energy once', async () => {
  const database = await createOnboardedDatabase();
  await completeLessonOn(database, '2027-03-11', 'panic-01');

  await completeLessonOn(database, '2027-03-11', 'panic-02');

  const [pet] = await selectAllRows(database, 'pet');
  assert.equal(pet.energy, 20);
});
