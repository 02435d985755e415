import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../contexts/ServicesContext.js';
import {
  deleteChatMessage,
  getContextMessages,
  recordDailyLimit,
  saveReply,
} from '../../database/companionRepository.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { usePremium } from '../../hooks/usePremium.js';

const DAILY_LIMIT_STATUS = 402;

/**
 * Requests and stores the reply to a stored message, { id, text, hasCrisisCard }. When the server
 * refuses it at the daily limit, the message is deleted and handed to onRefusal, unless it has a
 * crisis card.
 */
export function useReplyMutation({ onReply, onRefusal }) {
  const { apiClient, databaseConnection, random } = useServices();
  const { hasPremium } = usePremium();
  const saveMutation = useDatabaseMutation(saveReply);
  const limitMutation = useDatabaseMutation(recordDailyLimit);
  const deleteMutation = useDatabaseMutation(deleteChatMessage);

  return useMutation({
    async mutationFn() {
      const messages = await getContextMessages(await databaseConnection.getDatabase());
      return apiClient.requestCompanionReply(messages);
    },

    async onSuccess({ reply, flagged }, message) {
      // Called first, so that a flag reaches the user even if the write fails.
      onReply({ reply, flagged }, message);
      await saveMutation.mutateAsync({
        id: random.createId(),
        userMessageId: message.id,
        text: reply,
        isFlagged: flagged,
      });
    },

    async onError(error, message) {
      // With premium, the status means that the server has yet to learn of the purchase.
      if (error.response?.status !== DAILY_LIMIT_STATUS || hasPremium) {
        return;
      }
      await limitMutation.mutateAsync();
      if (!message.hasCrisisCard) {
        await deleteMutation.mutateAsync({ id: message.id });
        onRefusal(message);
      }
    },
  });
}
