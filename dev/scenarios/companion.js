import { writeRows } from '../../database/batchWrite.js';
import {
  saveCompanionConsent,
  saveReply,
  saveUserMessage,
} from '../../database/companionRepository.js';
import { DAY_MS, MINUTE_MS } from '../../utils/dates.js';
import { MINIMUM_HISTORY_AGE_MS } from './timeline.js';

const HISTORY_MESSAGE_COUNT = 5000;
const HISTORY_MESSAGES_PER_DAY = 6;

// Each exchange is [message, reply].
const EXCHANGES_BY_DAY_INDEX = {
  4: [
    [
      'I left the supermarket halfway through. My heart was racing and I just walked out.',
      'That sounds frightening, and tiring too. How are you doing now that you’re out of there?',
    ],
    [
      'Embarrassed, mostly.',
      'That often arrives once the fear has gone. You got through something hard today. What would you say to a friend who had done the same?',
    ],
  ],
  18: [
    [
      'I took the train on my own today. Nervous the whole way, but I stayed on.',
      'You felt nervous and you stayed anyway. That was your doing. What helped most?',
    ],
  ],
  29: [
    [
      'I have a presentation tomorrow and I can’t stop picturing it going wrong.',
      'That sounds tiring, living through it again and again before it has even happened. Which moment does your mind keep going back to?',
    ],
    [
      'Going blank, and everyone thinking I’m useless.',
      'That’s a heavy thought to take to bed. Would it help to look at the evidence for it together, or would you rather just talk?',
    ],
  ],
};

export async function seedCompanionDay({ services, database, dayIndex, getTimestampAt }) {
  const { createId } = services.random;
  const timestamp = getTimestampAt(21, 30);
  if (dayIndex === 0) {
    await saveCompanionConsent(database, { isGranted: true, timestamp });
  }
  for (const [text, reply] of EXCHANGES_BY_DAY_INDEX[dayIndex] ?? []) {
    const userMessageId = createId();
    await saveUserMessage(database, { id: userMessageId, text, timestamp });
    await saveReply(database, {
      id: createId(),
      userMessageId,
      text: reply,
      isFlagged: false,
      timestamp,
    });
  }
}

export async function seedCompanionHistory({ services, database, historyScale, timestamp }) {
  const texts = Object.values(EXCHANGES_BY_DAY_INDEX).flat(2);
  const messageCount = Math.round(HISTORY_MESSAGE_COUNT * historyScale);
  const dayCount = Math.ceil(messageCount / HISTORY_MESSAGES_PER_DAY);
  const firstSentAt = timestamp.epochMs - MINIMUM_HISTORY_AGE_MS - dayCount * DAY_MS;
  const rows = Array.from({ length: messageCount }, (_, index) => {
    const dayOffset = Math.floor(index / HISTORY_MESSAGES_PER_DAY);
    const minuteOffset = index % HISTORY_MESSAGES_PER_DAY;
    return {
      id: services.random.createId(),
      sentAt: firstSentAt + dayOffset * DAY_MS + minuteOffset * MINUTE_MS,
      utcOffsetMinutes: timestamp.utcOffsetMinutes,
      role: index % 2 === 0 ? 'user' : 'assistant',
      text: texts[index % texts.length],
      hasCrisisCard: 0,
    };
  });
  await writeRows(database, 'chatMessages', rows);
}
