import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { messageTextSchema } from '../../domain/companion.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { QueryView } from '../ui/index.js';
import { Composer } from './Composer.js';
import { ComposerNotices } from './ComposerNotices.js';
import { ConversationSkeleton } from './ConversationSkeleton.js';
import { ConversationStarters } from './ConversationStarters.js';
import { MessageList } from './MessageList.js';
import { useChatHistoryQuery } from './useCompanion.js';
import { useConversation } from './useConversation.js';

export function Conversation() {
  const isOnline = useIsOnline();
  const historyQuery = useChatHistoryQuery();
  const {
    draftQuery,
    draft,
    isAtLimit,
    isSending,
    hasSaveError,
    setDraftText,
    sendMessage,
    retryMessage,
  } = useConversation(historyQuery.data ?? []);

  // The starter becomes the draft, where it stays if it cannot be sent.
  function handleStarterPress(text) {
    setDraftText(text);
    if (isOnline && !isSending) {
      sendMessage(text);
    }
  }

  const renderHistory = (messages) =>
    messages.length > 0 ? (
      <MessageList query={historyQuery} isSending={isSending} onRetry={retryMessage} />
    ) : (
      <ConversationStarters hasDraft={draft.text !== ''} onStarterPress={handleStarterPress} />
    );

  return (
    <QueryView query={draftQuery} skeleton={<ConversationSkeleton />}>
      {() => (
        <>
          <View style={styles.history}>
            <QueryView query={historyQuery} skeleton={<ConversationSkeleton />}>
              {renderHistory}
            </QueryView>
          </View>
          <ComposerNotices
            text={draft.text}
            isOnline={isOnline}
            isAtLimit={isAtLimit}
            isSending={isSending}
            hasSaveError={hasSaveError}
          />
          <Composer
            text={draft.text}
            canSend={isOnline && !isSending && v.is(messageTextSchema, draft.text)}
            onChangeText={setDraftText}
            onSend={() => sendMessage(draft.text)}
          />
        </>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ history: { flex: 1 } });
