import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { CHAT_DRAFT_KEY, saveUserMessage } from '../../database/companionRepository.js';
import { hasRecentCrisisCard } from '../../domain/companion.js';
import { detectSelfHarm } from '../../domain/selfHarm.js';
import { useDatabaseMutation } from '../../hooks/useDatabase.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible.js';
import { useRemainingMessageCount } from './useCompanion.js';
import { useOpenScreen } from './useOpenScreen.js';
import { useReplyRequest } from './useReplyRequest.js';

/**
 * The draft, and the steps that send it: the crisis check, the daily limit, storage, the request.
 * `messages` is the history, newest first.
 */
export function useConversation(messages) {
  const openScreen = useOpenScreen();
  const { random } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const isAtLimit = useRemainingMessageCount() === 0;
  const {
    query: draftQuery,
    draft,
    updateDraft,
    resetDraft,
  } = useDraft(CHAT_DRAFT_KEY, () => ({
    id: random.createId(),
    text: '',
  }));
  const textEditedDuringSaveRef = useRef('');
  const saveMutation = useDatabaseMutation(saveUserMessage);
  const { isReplyPending, requestReply } = useReplyRequest({
    onReply: handleReply,
    onRefusal: handleRefusal,
  });

  function handleReply({ reply, flagged }, message) {
    if (flagged && !message.hasCrisisCard) {
      openScreen('Crisis');
    } else if (isScreenVisible) {
      AccessibilityInfo.announceForAccessibility(reply);
    }
  }

  // An answer such as "no" to "Are you safe?" matches no pattern, so the history is also checked.
  function openLimitScreen(text) {
    openScreen(detectSelfHarm(text) || hasRecentCrisisCard(messages) ? 'Crisis' : 'Paywall');
  }

  function handleRefusal(message) {
    if (message.hasCrisisCard) {
      return;
    }
    // Until the render after resetDraft, `draft` is still the message itself.
    const laterText = draft.id === message.id ? '' : draft.text;
    updateDraft({ text: `${message.text}\n${laterText}`.trim() });
    if (isScreenVisible) {
      openLimitScreen(laterText);
    }
  }

  function setDraftText(text) {
    textEditedDuringSaveRef.current = text;
    updateDraft({ text });
  }

  // The composer keeps sentText until it is stored, and the user may type on in the meantime.
  function startNextDraft(sentText) {
    const unsentText = textEditedDuringSaveRef.current.replace(sentText, '').trimStart();
    resetDraft();
    if (unsentText) {
      updateDraft({ text: unsentText });
    }
  }

  function sendMessage(text) {
    if (isAtLimit) {
      openLimitScreen(text);
      return;
    }
    const message = { id: draft.id, text, hasCrisisCard: detectSelfHarm(text) };
    if (message.hasCrisisCard) {
      openScreen('Crisis');
    }
    textEditedDuringSaveRef.current = '';
    saveMutation.mutate(message, {
      onSuccess() {
        startNextDraft(text);
        requestReply(message);
      },
    });
  }

  return {
    draftQuery,
    draft,
    isAtLimit,
    isSending: saveMutation.isPending || isReplyPending,
    hasSaveError: saveMutation.isError,
    setDraftText,
    sendMessage,
    retryMessage: requestReply,
  };
}
