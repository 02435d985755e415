import * as v from 'valibot';
import {
  CONSENT_NOTICE_VERSION,
  CONTEXT_MESSAGE_COUNT,
  DAILY_MESSAGE_LIMIT,
  chatMessageSchema,
} from '../domain/companion.js';
import { detectSelfHarm } from '../domain/selfHarm.js';
import { getLocalDate } from '../utils/dates.js';
import { deleteDraft } from './draftRepository.js';
import { selectPage } from './pagination.js';
import { truncateWriteAheadLog } from './writeAheadLog.js';

export const CHAT_DRAFT_KEY = 'chatMessage';

export async function hasCompanionConsent(database) {
  const row = await database
    .selectFrom('companionConsents')
    .select('isGranted')
    .where('noticeVersion', '=', CONSENT_NOTICE_VERSION)
    .executeTakeFirst();
  return row?.isGranted === 1;
}

export async function saveCompanionConsent(database, { isGranted, timestamp }) {
  await database
    .replaceInto('companionConsents')
    .values({
      noticeVersion: CONSENT_NOTICE_VERSION,
      isGranted: Number(isGranted),
      updatedAt: timestamp.epochMs,
    })
    .execute();
}

export async function getSentMessageCount(database, localDate) {
  const row = await database
    .selectFrom('companionUsage')
    .select('messageCount')
    .where('localDate', '=', localDate)
    .executeTakeFirst();
  return row?.messageCount ?? 0;
}

async function saveSentMessageCount(database, { messageCount, timestamp }) {
  await database
    .replaceInto('companionUsage')
    .values({ localDate: getLocalDate(timestamp), messageCount, updatedAt: timestamp.epochMs })
    .execute();
}

export async function getChatMessagePage(database, cursor) {
  const query = database.selectFrom('chatMessages').selectAll();
  const { rows, nextCursor } = await selectPage(query, { sortColumn: 'sentAt', cursor });
  return {
    rows: rows.map((row) => ({ ...row, hasCrisisCard: row.hasCrisisCard === 1 })),
    nextCursor,
  };
}

/** Returns the { role, text } of the messages that a request sends, oldest first. */
export async function getContextMessages(database) {
  const rows = await database
    .selectFrom('chatMessages')
    .select(['role', 'text'])
    .orderBy('sentAt', 'desc')
    .orderBy('id', 'desc')
    .limit(CONTEXT_MESSAGE_COUNT)
    .execute();
  return rows.reverse();
}

async function appendMessage(transaction, { id, role, text, hasCrisisCard, timestamp }) {
  const { latestSentAt } = await transaction
    .selectFrom('chatMessages')
    .select((eb) => eb.fn.max('sentAt').as('latestSentAt'))
    .executeTakeFirstOrThrow();
  await transaction
    .insertInto('chatMessages')
    .values({
      id,
      ...v.parse(chatMessageSchema, { role, text }),
      hasCrisisCard: Number(hasCrisisCard),
      // Keeps the conversation in order when the clock moves backward.
      sentAt: Math.max(timestamp.epochMs, (latestSentAt ?? 0) + 1),
      utcOffsetMinutes: timestamp.utcOffsetMinutes,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

export function saveUserMessage(database, { id, text, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const hasCrisisCard = detectSelfHarm(text);
    await appendMessage(transaction, { id, role: 'user', text, hasCrisisCard, timestamp });
    await deleteDraft(transaction, CHAT_DRAFT_KEY);
  });
}

/**
 * Counts the message with userMessageId and appends its reply, unless the history was cleared in the
 * meantime. A flagged reply gets a crisis card only if the message has none.
 */
export function saveReply(database, { id, userMessageId, text, isFlagged, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    const messageCount = (await getSentMessageCount(transaction, getLocalDate(timestamp))) + 1;
    await saveSentMessageCount(transaction, { messageCount, timestamp });

    const userMessage = await transaction
      .selectFrom('chatMessages')
      .select('hasCrisisCard')
      .where('id', '=', userMessageId)
      .executeTakeFirst();
    if (userMessage) {
      const hasCrisisCard = isFlagged && userMessage.hasCrisisCard === 0;
      await appendMessage(transaction, { id, role: 'assistant', text, hasCrisisCard, timestamp });
    }
  });
}

/**
 * Records that the server refused the message with userMessageId at the daily limit, which happens
 * when an account spans devices. Deletes the message unless it has a crisis card.
 */
export function saveRefusal(database, { userMessageId, timestamp }) {
  return database.transaction().execute(async (transaction) => {
    await saveSentMessageCount(transaction, { messageCount: DAILY_MESSAGE_LIMIT, timestamp });
    await transaction
      .deleteFrom('chatMessages')
      .where('id', '=', userMessageId)
      .where('hasCrisisCard', '=', 0)
      .execute();
  });
}

export async function deleteChatHistory(database) {
  await database.deleteFrom('chatMessages').execute();
  await truncateWriteAheadLog(database);
}
