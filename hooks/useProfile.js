import { getProfile } from '../database/profileRepository.js';
import { useDatabaseQuery } from './useDatabase.js';

/** `data` is null until onboarding completes. DatabaseGate loads it before any screen renders. */
export function useProfileQuery() {
  return useDatabaseQuery(['profile'], getProfile);
}
