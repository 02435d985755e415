import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  deleteChatHistory,
  getChatMessagePage,
  getContextMessages,
  getSentMessageCount,
  saveRefusal,
  saveReply,
  saveUserMessage,
} from '../../database/companionRepository.js';
import { createTestDatabase } from '../support/database.js';
import { parseTimestamp } from '../support/timestamps.js';

const TIMESTAMP = parseTimestamp('2027-03-10T23:30-05:00');
const USER_MESSAGE = { id: 'message', text: 'Hello', timestamp: TIMESTAMP };

async function saveExchange(database, { text, isFlagged = false, timestamp = TIMESTAMP }) {
  await saveUserMessage(database, { id: text, text, timestamp });
  const reply = `Reply to ${text}`;
  await saveReply(database, { id: reply, userMessageId: text, text: reply, isFlagged, timestamp });
}

async function getContextTexts(database) {
  return (await getContextMessages(database)).map(({ text }) => text);
}

async function getRolesWithCrisisCard(database) {
  const { rows } = await getChatMessagePage(database, null);
  return rows.filter(({ hasCrisisCard }) => hasCrisisCard).map(({ role }) => role);
}

test('getContextMessages returns the last 20 messages, oldest first', async () => {
  const database = await createTestDatabase();
  for (let number = 1; number <= 12; number += 1) {
    await saveExchange(database, { text: `message ${number}` });
  }

  const texts = await getContextTexts(database);

  assert.deepEqual([texts.length, texts[0], texts[19]], [20, 'message 3', 'Reply to message 12']);
});

test('messages stay in order when the clock moves backward', async () => {
  const database = await createTestDatabase();
  await saveExchange(database, { text: 'B' });

  await saveExchange(database, { text: 'A', timestamp: parseTimestamp('2027-03-10T20:00-05:00') });

  assert.deepEqual(await getContextTexts(database), ['B', 'Reply to B', 'A', 'Reply to A']);
});

test('saveUserMessage stores one id once', async () => {
  const database = await createTestDatabase();
  await saveUserMessage(database, USER_MESSAGE);

  await saveUserMessage(database, USER_MESSAGE);

  assert.deepEqual(await getContextTexts(database), ['Hello']);
});

test('saveUserMessage rejects text that the server would reject', async () => {
  const database = await createTestDatabase();

  await assert.rejects(
    saveUserMessage(database, { ...USER_MESSAGE, text: 'a'.repeat(4001) }),
    /4000/,
  );
});

test('a message without a reply is not counted', async () => {
  const database = await createTestDatabase();

  await saveUserMessage(database, USER_MESSAGE);

  assert.equal(await getSentMessageCount(database, '2027-03-10'), 0);
});

test('deleteChatHistory keeps the count of the local date', async () => {
  const database = await createTestDatabase();
  await saveExchange(database, { text: 'Hello' });

  await deleteChatHistory(database);

  assert.equal(await getSentMessageCount(database, '2027-03-10'), 1);
});

test('a reply that arrives after deleteChatHistory is not stored', async () => {
  const database = await createTestDatabase();
  await saveUserMessage(database, USER_MESSAGE);
  await deleteChatHistory(database);
  const reply = { id: 'reply', userMessageId: 'message', text: 'Hi', isFlagged: false };

  await saveReply(database, { ...reply, timestamp: TIMESTAMP });

  assert.deepEqual(await getContextTexts(database), []);
});

test('a flagged reply has a crisis card', async () => {
  const database = await createTestDatabase();

  await saveExchange(database, { text: 'Hello', isFlagged: true });

  assert.deepEqual(await getRolesWithCrisisCard(database), ['assistant']);
});

test('a detected message and its flagged reply share one crisis card', async () => {
  const database = await createTestDatabase();

  await saveExchange(database, { text: 'I want to kill myself', isFlagged: true });

  assert.deepEqual(await getRolesWithCrisisCard(database), ['user']);
});

test('saveRefusal raises the count to the daily limit', async () => {
  const database = await createTestDatabase();

  await saveRefusal(database, { userMessageId: 'message', timestamp: TIMESTAMP });

  assert.equal(await getSentMessageCount(database, '2027-03-10'), 10);
});

test('saveRefusal keeps a message that has a crisis card', async () => {
  const database = await createTestDatabase();
  await saveUserMessage(database, { ...USER_MESSAGE, text: 'I want to kill myself' });

  await saveRefusal(database, { userMessageId: 'message', timestamp: TIMESTAMP });

  assert.deepEqual(await getRolesWithCrisisCard(database), ['user']);
});
