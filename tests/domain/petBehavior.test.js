import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detectPetReaction, getPetStatus } from '../../domain/petBehavior.js';
import { parseTimestamp } from '../support/timestamps.js';

const getTimestampAt = (time) => parseTimestamp(`2027-03-10T${time}-05:00`);
const getEpochMsAt = (time) => getTimestampAt(time).epochMs;

function createHomeState({
  doneGoalCount = 0,
  decorIdsBySlot = { rug: 'braidedRug' },
  ...overrides
} = {}) {
  return {
    localDate: '2027-03-10',
    pet: { energy: 0 },
    adventure: null,
    goals: [0, 1, 2].map((index) => ({ isDone: index < doneGoalCount })),
    reflectedGoalKinds: [],
    room: { decorIdsBySlot },
    ...overrides,
  };
}

function getStatusAt(time, overrides) {
  return getPetStatus(createHomeState(overrides), {
    timestamp: getTimestampAt(time),
    isAwakened: false,
  });
}

test('getPetStatus is ready at 50 energy', () => {
  assert.equal(getStatusAt('10:00', { pet: { energy: 50 } }), 'ready');
});

test('getPetStatus is sleeping from 21:00', () => {
  assert.equal(getStatusAt('21:00'), 'sleeping');
});

test('getPetStatus is idle from 06:00', () => {
  assert.equal(getStatusAt('06:00'), 'idle');
});

test('getPetStatus is away at night until the adventure ends', () => {
  const adventure = { startedAt: getEpochMsAt('21:00'), endsAt: getEpochMsAt('23:00') };

  assert.equal(getStatusAt('22:00', { adventure }), 'away');
});

test('getPetStatus is gentle after an SOS session, also at night', () => {
  assert.equal(
    getStatusAt('03:20', { latestSosSession: { startedAt: getEpochMsAt('03:00') } }),
    'gentle',
  );
});

test('getPetStatus is gentle after a mood score of 2', () => {
  assert.equal(
    getStatusAt('10:00', { latestMood: { score: 2, createdAt: getEpochMsAt('09:00') } }),
    'gentle',
  );
});

test('getPetStatus is idle after a mood score of 3', () => {
  assert.equal(
    getStatusAt('10:00', { latestMood: { score: 3, createdAt: getEpochMsAt('09:00') } }),
    'idle',
  );
});

test('getPetStatus is idle three hours after an SOS session', () => {
  assert.equal(
    getStatusAt('12:00', { latestSosSession: { startedAt: getEpochMsAt('09:00') } }),
    'idle',
  );
});

test('the last goal of the day has its own reaction', () => {
  assert.equal(
    detectPetReaction(createHomeState({ doneGoalCount: 2 }), createHomeState({ doneGoalCount: 3 })),
    'allGoals',
  );
});

test('the reset of goals at midnight causes no reaction', () => {
  const nextState = createHomeState({ localDate: '2027-03-11' });

  assert.equal(detectPetReaction(createHomeState({ doneGoalCount: 2 }), nextState), null);
});

test('a goal causes a reaction when the previous state has more goals on an earlier day', () => {
  const nextState = createHomeState({ localDate: '2027-03-11', doneGoalCount: 1 });

  assert.equal(detectPetReaction(createHomeState({ doneGoalCount: 2 }), nextState), 'goal');
});

test('a saved reflection causes a reaction', () => {
  const nextState = createHomeState({ reflectedGoalKinds: ['checkin'] });

  assert.equal(detectPetReaction(createHomeState(), nextState), 'reflection');
});

test('swapped decor causes a reaction', () => {
  assert.equal(
    detectPetReaction(createHomeState(), createHomeState({ decorIdsBySlot: { rug: 'daisyRug' } })),
    'decor',
  );
});

test('removed decor causes no reaction', () => {
  assert.equal(detectPetReaction(createHomeState(), createHomeState({ decorIdsBySlot: {} })), null);
});
