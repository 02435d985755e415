import assert from 'node:assert/strict';
import { test } from 'node:test';
import INSIGHTS from '../../content/insights.json' with { type: 'json' };
import { formatStoryText, planAdventure } from '../../domain/adventures.js';
import { DECOR_ITEMS } from '../../domain/decor.js';
import { selectGift } from '../../domain/gifts.js';
import { getGoalKinds } from '../../domain/goals.js';
import { getDailyInsight } from '../../domain/insights.js';
import { calculateQuestProgress, getActiveQuests, getQuestWeek } from '../../domain/quests.js';
import { getReflectionError } from '../../domain/reflections.js';
import { addCalendarDays } from '../../utils/dates.js';

const onboardedDay = '2027-03-10';

function listDates(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addCalendarDays(onboardedDay, index));
}

test('every day has three different goal kinds', () => {
  const kindCounts = listDates(12).map((localDate) => new Set(getGoalKinds(localDate)).size);

  assert.deepEqual(new Set(kindCounts), new Set([3]));
});

test('three consecutive days cover all six goal kinds', () => {
  assert.equal(new Set(listDates(3).flatMap(getGoalKinds)).size, 6);
});

test('no insight repeats within 120 days', () => {
  const texts = listDates(120).map((localDate) => getDailyInsight(localDate, INSIGHTS).text);

  assert.equal(new Set(texts).size, 120);
});

const PUBLISHED_INSIGHTS = [{ id: 'undated' }, { id: 'spring', date: '2027-03-20' }];

test('a dated insight takes precedence on its date', () => {
  assert.equal(getDailyInsight('2027-03-20', PUBLISHED_INSIGHTS).id, 'spring');
});

test('a dated insight appears on no other date', () => {
  const ids = listDates(2).map((localDate) => getDailyInsight(localDate, PUBLISHED_INSIGHTS).id);

  assert.deepEqual(ids, ['undated', 'undated']);
});

test('a date before onboarding still has two daily quests and a special quest', () => {
  const quests = getActiveQuests({ localDate: '2027-03-09', onboardedDay });

  assert.deepEqual(
    quests.map((quest) => quest.id),
    ['one-goal', 'breathe', 'long-walk'],
  );
});

test('no special quest repeats within 12 weeks', () => {
  const questIds = listDates(84).map(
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
  test(`${metric} counts only practice within the quest period`, () => {
    const quest = { metric, target: 10, firstDay: '2027-03-10', lastDay: '2027-03-16' };

    assert.equal(calculateQuestProgress(quest, ACTIVITIES), expectedProgress);
  });
}

test('adventure coins range from 10 to 30', () => {
  const coinCounts = [0, 0.999].map(
    (fraction) =>
      planAdventure({
        timestamp: { epochMs: 0 },
        useCountsByStoryId: {},
        getRandomFraction: () => fraction,
      }).coins,
  );

  assert.deepEqual(coinCounts, [10, 30]);
});

test('formatStoryText inserts the name literally', () => {
  assert.equal(formatStoryText({ text: '{name} sat. {name} ran.' }, 'A$&'), 'A$& sat. A$& ran.');
});

test('the gift is coins once every item is owned', () => {
  const gift = selectGift({
    ownedDecorIds: DECOR_ITEMS.map(({ id }) => id),
    getRandomFraction: () => 0,
  });

  assert.deepEqual(gift, { coins: 8, decorId: null });
});

test('a blank reflection is invalid', () => {
  assert.equal(getReflectionError('  '), 'Write a word or two first.');
});
