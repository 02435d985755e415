import { getProfile } from '../database/profileRepository.js';
import { useDatabaseQuery } from './useDatabase.js';

/** `data` is null until onboarding completes. DatabaseGate loads it before any screen renders. */
export function useProfileQuery(options) {
  return useDatabaseQuery(['profile'], getProfile, options);
}
