import { DELIVERY_WINDOW_MS, MAXIMUM_NOTIFICATION_COUNT } from '../domain/notifications.js';
import { getLocalDate } from '../utils/dates.js';
import { getUnclaimedAdventure } from './adventureRepository.js';
import { getGad7Schedule } from './gad7Repository.js';
import { getContent } from './manifestRepository.js';
import { getPet } from './petRepository.js';
import { getProfile } from './profileRepository.js';

function getWorriesWithReminder(database, { epochMs }) {
  return database
    .selectFrom('worries')
    .select(['id', 'planAt'])
    .where('status', '=', 'open')
    .where('isReminderEnabled', '=', 1)
    .where('planAt', '>', epochMs - DELIVERY_WINDOW_MS)
    .orderBy('planAt')
    .limit(MAXIMUM_NOTIFICATION_COUNT)
    .execute();
}

/** Returns the records that planNotifications depends on. */
export async function getNotificationSources(database, timestamp) {
  return {
    profile: await getProfile(database),
    pet: await getPet(database),
    adventure: await getUnclaimedAdventure(database),
    worries: await getWorriesWithReminder(database, timestamp),
    gad7Schedule: await getGad7Schedule(database, getLocalDate(timestamp)),
    insights: (await getContent(database)).insights,
  };
}
