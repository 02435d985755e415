import * as v from 'valibot';
import { UTC_OFFSET_HEADER } from '../../domain/api.js';
import {
  CONTEXT_MESSAGE_COUNT,
  DAILY_MESSAGE_LIMIT,
  chatMessageSchema,
  truncateMessageText,
} from '../../domain/companion.js';
import { detectSelfHarm } from '../../domain/selfHarm.js';
import { MINUTE_MS, getLocalDate } from '../../utils/dates.js';
import { hasPremium } from './entitlements.js';
import { HttpError } from './errors.js';
import { releaseMessage, reserveMessage } from './messageCounts.js';
import { createRateLimitHook } from './rateLimits.js';

const PREMIUM_MESSAGES_PER_USER = {
  limitName: 'premiumMessagesPerUser',
  max: 20,
  timeWindow: MINUTE_MS,
  keyGenerator: (request) => request.user.id,
};

const isUserMessage = (message) => message.role === 'user';

const utcOffsetSchema = v.pipe(
  v.string(),
  v.toNumber(),
  v.integer(),
  v.minValue(-12 * 60),
  v.maxValue(14 * 60),
);

const schema = {
  headers: v.looseObject({ [UTC_OFFSET_HEADER]: v.optional(utcOffsetSchema, '0') }),
  body: v.object({
    messages: v.pipe(
      v.array(chatMessageSchema),
      v.maxLength(CONTEXT_MESSAGE_COUNT),
      v.someItem(isUserMessage),
    ),
  }),
};

export async function registerCompanionRoutes(app, dependencies) {
  const { database, clock, companionModel } = dependencies;
  const limitPremiumMessages = createRateLimitHook(app, PREMIUM_MESSAGES_PER_USER);

  async function createReply(messages) {
    const { reply, flagged } = await companionModel.generateReply(messages).catch((error) => {
      throw new HttpError(502, 'companion_unavailable', 'Model request failed', { cause: error });
    });
    return {
      reply: truncateMessageText(reply),
      flagged: flagged || detectSelfHarm(messages.findLast(isUserMessage).text),
    };
  }

  async function requirePremium(request, localDate) {
    if (!(await hasPremium(request, dependencies))) {
      throw new HttpError(402, 'daily_limit', `messageCount exceeds ${DAILY_MESSAGE_LIMIT}`, {
        details: { localDate },
      });
    }
  }

  async function handleMessages(request, reply) {
    const userId = request.user.id;
    const { messages } = request.body;
    const { epochMs } = clock.getTimestamp();
    const utcOffsetMinutes = request.headers[UTC_OFFSET_HEADER];
    const localDate = getLocalDate({ epochMs, utcOffsetMinutes });

    // The entitlement matters only above the limit, so most requests skip its query.
    const countedDate = await reserveMessage(database, { userId, localDate });
    if (!countedDate) {
      await requirePremium(request, localDate);
      await limitPremiumMessages(request, reply);
      return createReply(messages);
    }
    try {
      return await createReply(messages);
    } catch (error) {
      await releaseMessage(database, { userId, countedDate });
      throw error;
    }
  }

  app.post('/companion/messages', { schema, onRequest: app.requireUser }, handleMessages);
}
