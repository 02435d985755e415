import { parsePetName } from '../domain/petName.js';
import { deleteDraft } from './draftRepository.js';
import { insertGad7Result } from './gad7Repository.js';
import { createProfile } from './profileRepository.js';

export const ONBOARDING_DRAFT_KEY = 'onboarding';

/**
 * Stores the profile, the pet and the day-1 result, each under `id`. answersTimestamp dates the
 * result, and precedes `timestamp` by days when onboarding was interrupted.
 */
export function completeOnboarding(
  database,
  { id, breed, petName, answers, answersTimestamp, timestamp },
) {
  return database.transaction().execute(async (transaction) => {
    await createProfile(transaction, { id, breed, petName: parsePetName(petName), timestamp });
    await insertGad7Result(transaction, {
      id,
      checkpoint: 'day1',
      answers,
      timestamp: answersTimestamp,
    });
    await deleteDraft(transaction, ONBOARDING_DRAFT_KEY);
  });
}
