import LOCATIONS from '../content/locations.json' with { type: 'json' };
import STORIES from '../content/stories.json' with { type: 'json' };
import { HOUR_MS, MINUTE_MS } from '../utils/dates.js';
import { selectInteger, selectItem } from './randomSelection.js';

export const ADVENTURE_ENERGY_COST = 50;
export const ADVENTURE_DURATION_MINUTES = 120;
export const ADVENTURE_COIN_RANGE = { minimum: 10, maximum: 30 };
export const STORY_COUNT = STORIES.length;
export const DEPARTURE_LOCATION_ID = LOCATIONS[0].id;

const CLOCK_SKEW_TOLERANCE_MS = HOUR_MS;

/** Returns the story with its locationName, or null when this version has no such story. */
export function getStory(storyId) {
  const story = STORIES.find(({ id }) => id === storyId);
  if (!story) {
    return null;
  }
  return { ...story, locationName: LOCATIONS.find(({ id }) => id === story.locationId).name };
}

/** An imported adventure can name an unknown story, and must still be claimable. */
export function getAdventureStory(adventure) {
  return getStory(adventure.storyId) ?? getStory(STORIES[0].id);
}

export function formatStoryText(story, petName) {
  // A replacer function inserts petName literally, where a string would expand patterns like '$&'.
  return story.text.replaceAll('{name}', () => petName);
}

export function getMissingEnergy(energy) {
  return Math.max(0, ADVENTURE_ENERGY_COST - energy);
}

/** Chooses among the least used stories, so none repeats until all have been used. */
function selectStory(useCountsByStoryId, randomFraction) {
  const getUseCount = (story) => useCountsByStoryId[story.id] ?? 0;
  const minimumUseCount = Math.min(...STORIES.map(getUseCount));
  return selectItem(
    STORIES.filter((story) => getUseCount(story) === minimumUseCount),
    randomFraction,
  );
}

export function planAdventure({ timestamp, useCountsByStoryId, getRandomFraction }) {
  return {
    startedAt: timestamp.epochMs,
    endsAt: timestamp.epochMs + ADVENTURE_DURATION_MINUTES * MINUTE_MS,
    coins: selectInteger(ADVENTURE_COIN_RANGE, getRandomFraction()),
    storyId: selectStory(useCountsByStoryId, getRandomFraction()).id,
  };
}

/**
 * Rounds up, so the result is 0 only once the adventure has ended. A startedAt more than
 * CLOCK_SKEW_TOLERANCE_MS after epochMs came from a clock that was set ahead. The elapsed time
 * is then unknown, and the adventure counts as ended.
 */
export function getRemainingMinutes({ startedAt, endsAt }, { epochMs }) {
  if (startedAt - epochMs > CLOCK_SKEW_TOLERANCE_MS) {
    return 0;
  }
  return Math.max(0, Math.ceil((endsAt - epochMs) / MINUTE_MS));
}

export function hasAdventureEnded(adventure, timestamp) {
  return getRemainingMinutes(adventure, timestamp) === 0;
}
