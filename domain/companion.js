import * as v from 'valibot';

export const DAILY_MESSAGE_LIMIT = 10;
export const CONTEXT_MESSAGE_COUNT = 20;
const RECENT_MESSAGE_COUNT = 4;

/** Increment it when the consent notice changes in substance, so that every user is asked again. */
export const CONSENT_NOTICE_VERSION = 1;

/** In UTF-16 code units, which is also how TextInput's maxLength counts. */
export const MAXIMUM_MESSAGE_LENGTH = 4000;

export const messageTextSchema = v.pipe(
  v.string(),
  v.maxLength(MAXIMUM_MESSAGE_LENGTH),
  v.trim(),
  v.nonEmpty(),
);

export const chatMessageSchema = v.object({
  role: v.picklist(['user', 'assistant']),
  text: messageTextSchema,
});

/** Truncates to MAXIMUM_MESSAGE_LENGTH without leaving half of a surrogate pair. */
export function truncateMessageText(text) {
  return text.slice(0, MAXIMUM_MESSAGE_LENGTH).replace(/[\ud800-\udbff]$/, '');
}

export function getRemainingMessageCount(sentMessageCount) {
  return Math.max(0, DAILY_MESSAGE_LIMIT - sentMessageCount);
}

/** Whether one of the last two exchanges has a crisis card. `messages` is newest first. */
export function hasRecentCrisisCard(messages) {
  return messages.slice(0, RECENT_MESSAGE_COUNT).some(({ hasCrisisCard }) => hasCrisisCard);
}
