import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildGad7Schedule,
  findNextDueDate,
  getComparedResults,
  isGad7DraftExpired,
} from '../../domain/gad7Schedule.js';
import { parseTimestamp } from '../support/timestamps.js';

function createResult(checkpoint, isoTime) {
  const { epochMs, utcOffsetMinutes } = parseTimestamp(isoTime);
  return { checkpoint, takenAt: epochMs, utcOffsetMinutes };
}

function buildSchedule({ results = [], today = '2027-06-01' } = {}) {
  return buildGad7Schedule({ onboardedDay: '2027-01-08', results, today });
}

function getStatus(schedule, checkpoint) {
  return schedule.find((entry) => entry.checkpoint === checkpoint).status;
}

test('checkpoints are due 0, 7 and 30 calendar days after onboarding', () => {
  const dueDates = buildSchedule().map((entry) => entry.dueDate);

  assert.deepEqual(dueDates, ['2027-01-08', '2027-01-15', '2027-02-07']);
});

for (const [checkpoint, today, expectedStatus] of [
  ['day7', '2027-01-01', 'pending'],
  ['day7', '2027-01-14', 'pending'],
  ['day7', '2027-01-15', 'due'],
  ['day7', '2027-01-17', 'due'],
  ['day7', '2027-01-18', 'missed'],
  ['day30', '2027-02-06', 'pending'],
  ['day30', '2027-02-07', 'due'],
  ['day30', '2028-02-07', 'due'],
]) {
  test(`${checkpoint} without a result is ${expectedStatus} on ${today}`, () => {
    assert.equal(getStatus(buildSchedule({ today }), checkpoint), expectedStatus);
  });
}

for (const [checkpoint, isoTime, expectedStatus] of [
  ['day7', '2027-01-17T23:59-08:00', 'completed'],
  ['day7', '2027-01-18T00:00+09:00', 'late'],
  ['day30', '2027-02-09T23:59-08:00', 'completed'],
  ['day30', '2027-02-10T00:00+09:00', 'late'],
]) {
  test(`${checkpoint} taken at ${isoTime} is ${expectedStatus}`, () => {
    const schedule = buildSchedule({ results: [createResult(checkpoint, isoTime)] });

    assert.equal(getStatus(schedule, checkpoint), expectedStatus);
  });
}

test('a checkpoint stays completed when the date moves back before its due date', () => {
  const results = [createResult('day7', '2027-01-15T08:00+09:00')];

  assert.equal(getStatus(buildSchedule({ results, today: '2027-01-14' }), 'day7'), 'completed');
});

test('an extra result does not complete a checkpoint', () => {
  const results = [createResult('extra', '2027-01-15T08:00+00:00')];

  assert.equal(getStatus(buildSchedule({ results, today: '2027-01-15' }), 'day7'), 'due');
});

test('getComparedResults prefers day 30 to a day 7 that was taken after it', () => {
  const results = [
    createResult('day30', '2027-02-07T08:00+00:00'),
    createResult('day7', '2027-02-08T08:00+00:00'),
  ];

  const { followUpResult } = getComparedResults(buildSchedule({ results }));

  assert.equal(followUpResult.checkpoint, 'day30');
});

for (const [description, today, expectedDate] of [
  ['day 7 is pending', '2027-01-14', '2027-01-15'],
  ['day 7 is due', '2027-01-15', null],
  ['day 7 is missed', '2027-01-18', '2027-02-07'],
]) {
  test(`findNextDueDate is ${expectedDate} while ${description}`, () => {
    const results = [createResult('day1', '2027-01-08T08:00+00:00')];

    assert.equal(findNextDueDate(buildSchedule({ results, today })), expectedDate);
  });
}

test('a draft is kept on the next day', () => {
  assert.equal(isGad7DraftExpired('2027-01-15', '2027-01-16'), false);
});

test('a draft expires after two days', () => {
  assert.equal(isGad7DraftExpired('2027-01-15', '2027-01-17'), true);
});
