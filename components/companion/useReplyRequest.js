import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import { getContextMessages, saveRefusal, saveReply } from '../../database/companionRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { REGISTRATION_KEY, usePremium } from '../../hooks/usePremium.js';
import { getLocalDate } from '../../utils/dates.js';

const MUTATION_KEY = ['companionReply'];
const DAILY_LIMIT_STATUS = 402;

/**
 * With a fast device clock, a refusal just after midnight is for the server's previous date. A
 * refusal that names no date applies to localDate.
 */
function isRefusalForDate(response, localDate) {
  const refusedDate = response?.data?.details?.localDate ?? localDate;
  return response?.status === DAILY_LIMIT_STATUS && refusedDate === localDate;
}

/**
 * requestReply(message) fetches and stores the reply to a stored message, one request at a time. It
 * calls onReply({ reply, flagged }, message), or onRefusal(message) at the server's daily limit.
 */
export function useReplyRequest({ onReply, onRefusal }) {
  const { apiClient, clock, databaseConnection, random } = useServices();
  const queryClient = useQueryClient();
  const { hasPremium } = usePremium();
  const replyMutation = useDatabaseMutation(saveReply);
  const refusalMutation = useDatabaseMutation(saveRefusal);

  async function fetchReply() {
    const messages = await getContextMessages(await databaseConnection.getDatabase());
    try {
      return await apiClient.requestCompanionReply(messages);
    } catch (error) {
      if (!hasPremium || error.response?.status !== DAILY_LIMIT_STATUS) {
        throw error;
      }
      // The server has no purchase for this identity, and a registration attaches it.
      await queryClient.invalidateQueries({ queryKey: REGISTRATION_KEY });
      return apiClient.requestCompanionReply(messages);
    }
  }

  const requestMutation = useMutation({
    mutationKey: MUTATION_KEY,

    mutationFn: fetchReply,

    async onSuccess({ reply, flagged }, message) {
      // Called first, so that a flag reaches the user even if the write fails.
      onReply({ reply, flagged }, message);
      await replyMutation.mutateAsync({
        id: random.createId(),
        userMessageId: message.id,
        text: reply,
        isFlagged: flagged,
      });
    },

    // Any other error leaves the message without a reply, for which the list offers a retry. With
    // premium, a refusal means only that the server has yet to learn of the purchase.
    async onError(error, message) {
      const today = getLocalDate(clock.getTimestamp());
      if (isRefusalForDate(error.response, today) && !hasPremium) {
        await refusalMutation.mutateAsync({ userMessageId: message.id });
        onRefusal(message);
      }
    },
  });

  function requestReply(message) {
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) {
      requestMutation.mutate(message);
    }
  }

  return { isReplyPending: useIsMutating({ mutationKey: MUTATION_KEY }) > 0, requestReply };
}
