import { recordActivity } from '../../database/activityRepository.js';
import { claimAdventure, startAdventure } from '../../database/adventureRepository.js';
import { claimGift } from '../../database/giftRepository.js';
import { startPause } from '../../database/profileRepository.js';
import { claimExpiredQuestRewards } from '../../database/questRepository.js';
import { saveReflection } from '../../database/reflectionRepository.js';
import { purchaseDecor } from '../../database/shopRepository.js';
import { claimWeekPlanReward } from '../../database/weekPlanRepository.js';
import { getGoalKinds } from '../../domain/goals.js';
import { getLocalDate } from '../../utils/dates.js';
import { TODAY_INDEX } from './timeline.js';

const STREAK_START_INDEX = 24;

const PURCHASED_DECOR_IDS = [
  'pawPennant',
  'rainBoots',
  'cactusTrio',
  'paperLanterns',
  'wovenRainbow',
  'teaSet',
  'hangingIvy',
  'mountainPrint',
  'toyBasket',
  'readingShelf',
  'honeyLamp',
];

const REFLECTIONS_BY_DAY_INDEX = {
  4: { kind: 'breathe', text: 'My shoulders came down without me asking them to.' },
  13: { kind: 'thought', text: 'I had a lot less evidence than I thought I did.' },
  22: { kind: 'lesson', text: 'A racing heart is uncomfortable. It also slows down by itself.' },
  28: { kind: 'checkin', text: 'I expected to say “anxious”, but mostly I was just tired.' },
};

async function seedGoals({ database, getTimestampAt }) {
  const timestamp = getTimestampAt(12);
  for (const kind of getGoalKinds(getLocalDate(timestamp))) {
    await recordActivity(database, { kind, timestamp });
  }
}

async function seedGiftAndAdventure({ services, database, dayIndex, getTimestampAt }) {
  const id = services.random.createId();
  // A fixed fraction per day makes the scenario reproducible.
  const getRandomFraction = () => (dayIndex + 2) / (TODAY_INDEX + 2);
  await claimGift(database, { timestamp: getTimestampAt(9), getRandomFraction });
  await startAdventure(database, { id, timestamp: getTimestampAt(18), getRandomFraction });
  await claimAdventure(database, { id, timestamp: getTimestampAt(21) });
}

async function seedPurchases({ database, timestamp }) {
  await claimExpiredQuestRewards(database, { timestamp });
  for (const decorId of PURCHASED_DECOR_IDS) {
    await purchaseDecor(database, { decorId, timestamp });
  }
  await claimWeekPlanReward(database, { timestamp });
}

export async function seedHomeDay(context) {
  const { services, database, dayIndex, getTimestampAt } = context;
  if (dayIndex === TODAY_INDEX) {
    await seedPurchases(context);
    return;
  }
  const isAdventureDay = dayIndex % 3 === 2;
  if (isAdventureDay || dayIndex >= STREAK_START_INDEX) {
    await seedGoals(context);
  }
  if (isAdventureDay) {
    await seedGiftAndAdventure(context);
  }
  const reflection = REFLECTIONS_BY_DAY_INDEX[dayIndex];
  if (reflection) {
    await saveReflection(database, {
      ...reflection,
      id: services.random.createId(),
      timestamp: getTimestampAt(21),
    });
  }
}

export function seedPause({ database, timestamp }) {
  return startPause(database, { timestamp });
}
