import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { hasRecentCrisisCard } from '../../domain/companion.js';
import { getLocalDate } from '../../utils/dates.js';
import { Notice, PagedList, useStyles } from '../ui/index.js';
import { MessageRow } from './MessageRow.js';
import { ToolShortcuts } from './ToolShortcuts.js';
import { TypingIndicator } from './TypingIndicator.js';

function getMessageDate({ sentAt, utcOffsetMinutes }) {
  return getLocalDate({ epochMs: sentAt, utcOffsetMinutes });
}

/** Sets separatorDate on the earliest message of each day. `messages` is newest first. */
function addSeparatorDates(messages) {
  const dates = messages.map(getMessageDate);
  return messages.map((message, index) => ({
    ...message,
    separatorDate: dates[index] === dates[index + 1] ? null : dates[index],
  }));
}

const renderMessage = ({ item }) => <MessageRow {...item} />;

export function MessageList({ query, isSending, onRetry }) {
  const styles = useStyles(createStyles);
  const listRef = useRef(null);
  const messages = useMemo(() => addSeparatorDates(query.data), [query.data]);
  const [latestMessage] = messages;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [latestMessage.id]);

  // The list is inverted, so its header is below the latest message.
  return (
    <PagedList
      ref={listRef}
      inverted
      query={query}
      data={messages}
      renderItem={renderMessage}
      style={styles.list}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <ReplyStatus messages={messages} isSending={isSending} onRetry={onRetry} />
      }
    />
  );
}

function ReplyStatus({ messages, isSending, onRetry }) {
  const [latestMessage] = messages;
  if (latestMessage.role === 'assistant') {
    return <ToolShortcuts isCrisis={hasRecentCrisisCard(messages)} />;
  }
  if (isSending) {
    return <TypingIndicator />;
  }
  return (
    <Notice
      tone="red"
      message="Couldn’t reach the companion, try again."
      actionLabel="Try again"
      onAction={() => onRetry(latestMessage)}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    // Inversion swaps top and bottom.
    list: { borderBottomWidth: 1, borderColor: colors.outline },
    content: { justifyContent: 'flex-end', gap: 0, paddingTop: 4, paddingBottom: 8 },
  });
