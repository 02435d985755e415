import { HOUR_MS, getLocalHour } from '../utils/dates.js';
import { getMissingEnergy, hasAdventureEnded } from './adventures.js';

const DAY_START_HOUR = 6;
const DUSK_START_HOUR = 18;
const NIGHT_START_HOUR = 21;
const MAXIMUM_LOW_MOOD_SCORE = 2;
const GENTLE_DURATION_MS = 3 * HOUR_MS;

/** Returns 'day', 'dusk' or 'night'. */
export function getTimeOfDay(timestamp) {
  const hour = getLocalHour(timestamp);
  if (hour < DAY_START_HOUR || hour >= NIGHT_START_HOUR) {
    return 'night';
  }
  return hour < DUSK_START_HOUR ? 'day' : 'dusk';
}

function hasRecentDistress({ latestSosSession, latestMood }, timestamp) {
  const isRecent = (epochMs) => Math.abs(timestamp.epochMs - epochMs) < GENTLE_DURATION_MS;
  if (latestSosSession && isRecent(latestSosSession.startedAt)) {
    return true;
  }
  return (
    Boolean(latestMood) &&
    latestMood.score <= MAXIMUM_LOW_MOOD_SCORE &&
    isRecent(latestMood.createdAt)
  );
}

/** Returns 'away', 'gentle', 'sleeping', 'returned', 'ready' or 'idle', in that order of priority. */
export function getPetStatus(homeState, { timestamp, isAwakened }) {
  const { adventure, pet } = homeState;
  if (adventure && !hasAdventureEnded(adventure, timestamp)) {
    return 'away';
  }
  if (hasRecentDistress(homeState, timestamp)) {
    return 'gentle';
  }
  if (getTimeOfDay(timestamp) === 'night' && !isAwakened) {
    return 'sleeping';
  }
  if (adventure) {
    return 'returned';
  }
  return getMissingEnergy(pet.energy) === 0 ? 'ready' : 'idle';
}

const countDoneGoals = ({ goals }) => goals.filter((goal) => goal.isDone).length;

/** Returns the reaction to a change of state: 'allGoals', 'goal', 'reflection', 'decor' or null. */
export function detectPetReaction(previousState, nextState) {
  const isLaterDay = nextState.localDate > previousState.localDate;
  const previousDoneCount = isLaterDay ? 0 : countDoneGoals(previousState);
  if (countDoneGoals(nextState) > previousDoneCount) {
    return nextState.goals.every((goal) => goal.isDone) ? 'allGoals' : 'goal';
  }
  if (nextState.reflectedGoalKinds.length > previousState.reflectedGoalKinds.length) {
    return 'reflection';
  }
  const hasNewDecor = Object.entries(nextState.room.decorIdsBySlot).some(
    ([slot, decorId]) => previousState.room.decorIdsBySlot[slot] !== decorId,
  );
  return hasNewDecor ? 'decor' : null;
}
