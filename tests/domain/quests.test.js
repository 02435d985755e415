import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateQuestProgress, getActiveQuests, getQuestWeek } from '../../domain/quests.js';
import { listDates } from '../support/localDates.js';

const onboardedDay = '2027-03-10';

test('a date before onboarding still has two daily quests and a special quest', () => {
  const quests = getActiveQuests({ localDate: '2027-03-09', onboardedDay });

  assert.deepEqual(
    quests.map((quest) => quest.id),
    ['one-goal', 'breathe', 'long-walk'],
  );
});

test('no special quest repeats within 12 weeks', () => {
  const questIds = listDates(onboardedDay, 84).map(
    (localDate) => getActiveQuests({ localDate, onboardedDay })[2].id,
  );

  assert.equal(new Set(questIds).size, 12);
});

test('the first special quest lasts seven days from onboarding', () => {
  const week = getQuestWeek({ localDate: '2027-03-16', onboardedDay });

  assert.deepEqual(week, { weekIndex: 0, firstDay: '2027-03-10', lastDay: '2027-03-16' });
});

const ACTIVITIES = [
  { day: '2027-03-09', kind: 'checkin' },
  { day: '2027-03-10', kind: 'checkin' },
  { day: '2027-03-10', kind: 'breathe' },
  { day: '2027-03-10', kind: 'worry' },
  { day: '2027-03-10', kind: 'lesson' },
  { day: '2027-03-11', kind: 'checkin' },
  { day: '2027-03-12', kind: 'purchase' },
];

for (const [metric, expectedProgress] of Object.entries({
  dayCount: 2,
  goalCount: 3,
  kindCount: 4,
})) {
  test(`${metric} counts only goal kinds within the quest period`, () => {
    const quest = { metric, target: 10, firstDay: '2027-03-10', lastDay: '2027-03-16' };

    assert.equal(calculateQuestProgress(quest, ACTIVITIES), expectedProgress);
  });
}
