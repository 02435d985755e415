import {
  deleteChatHistory,
  getChatMessagePage,
  getSentMessageCount,
  hasCompanionConsent,
  saveCompanionConsent,
} from '../../database/companionRepository.js';
import { getRemainingMessageCount } from '../../domain/companion.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from '../../hooks/useDatabase.js';
import { usePremium } from '../../hooks/usePremium.js';

export function useConsentQuery() {
  return useDatabaseQuery(['companionConsent'], hasCompanionConsent);
}

export function useConsentMutation() {
  return useDatabaseMutation(saveCompanionConsent);
}

/** `data` is the loaded messages, newest first. */
export function useChatHistoryQuery() {
  return usePagedDatabaseQuery(['chatMessages'], getChatMessagePage);
}

export function useClearHistoryMutation() {
  return useDatabaseMutation(deleteChatHistory);
}

/** Returns null with premium, and while the plan or the count is unknown. */
export function useRemainingMessageCount() {
  const localDate = useLocalDate();
  const { hasPremium, isLoading } = usePremium();
  const countQuery = useDatabaseQuery(['sentMessageCount', localDate], (database) =>
    getSentMessageCount(database, localDate),
  );
  if (hasPremium || isLoading || !countQuery.isSuccess) {
    return null;
  }
  return getRemainingMessageCount(countQuery.data);
}
