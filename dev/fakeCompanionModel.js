import { detectSelfHarm } from '../domain/selfHarm.js';

const CRISIS_REPLY =
  'I’m really glad you told me. That’s a lot to carry, and you deserve a person beside you in it. Please call or text a crisis line now, or your emergency number if you’re in danger. Is there someone who could be with you?';

const TOPIC_REPLIES = [
  {
    pattern: /panic|heart|breath/i,
    reply:
      'That sounds frightening. Panic rises, peaks and passes by itself, and you don’t have to make it stop. The SOS button can guide you through it, or we can keep talking. What are you noticing around you?',
  },
  {
    pattern: /sleep|awake|night/i,
    reply:
      'Nights can make everything feel louder. Resting still counts, even when sleep is slow to come. What keeps pulling your mind back?',
  },
  {
    pattern: /worr|overthink|tomorrow/i,
    reply:
      'That sounds tiring, living through it again and again before it has even happened. Which moment does your mind keep going back to?',
  },
];

const GENERAL_REPLIES = [
  'Thank you for telling me. There’s no rush here. What feels heaviest about it right now?',
  'That’s a lot to hold. Would it help to look at that thought together, or would you rather just talk?',
  'It makes sense that you feel this way. What would you say to a friend who told you the same thing?',
  'You’ve put that into words really clearly. What’s one small thing that might make the next hour gentler?',
];

function selectReply(userMessages) {
  const { text } = userMessages.at(-1);
  if (detectSelfHarm(text)) {
    return { reply: CRISIS_REPLY, flagged: true };
  }
  const topic = TOPIC_REPLIES.find(({ pattern }) => pattern.test(text));
  const replyIndex = (userMessages.length + text.length) % GENERAL_REPLIES.length;
  return { reply: topic?.reply ?? GENERAL_REPLIES[replyIndex], flagged: false };
}

/** Returns fixed replies after delayMs, and flags a self-harm phrase. */
export function createFakeCompanionModel({ delayMs = 0 } = {}) {
  return {
    async generateReply(messages) {
      if (delayMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
      return selectReply(messages.filter(({ role }) => role === 'user'));
    },
  };
}
