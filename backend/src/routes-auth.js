import * as v from 'valibot';
import { emailSchema, signInCodeSchema } from '../../domain/account.js';
import { HOUR_MS } from '../../utils/dates.js';
import { getBearerToken } from './authentication.js';
import { HttpError } from './errors.js';
import { createRateLimitHook } from './rateLimits.js';
import { deleteSession } from './sessions.js';
import { consumeSignInCode, createSignInCode } from './signInCodes.js';
import { createGuest, deleteUser, signInToAccount } from './users.js';

// Mobile carriers put many subscribers behind one address, so the limits per IP address are high.
const GUESTS_PER_IP = { limitName: 'guestsPerIp', max: 30, timeWindow: HOUR_MS };
const CODES_PER_IP = { limitName: 'codesPerIp', max: 30, timeWindow: HOUR_MS };
const CODES_PER_EMAIL = {
  limitName: 'codesPerEmail',
  max: 5,
  timeWindow: HOUR_MS,
  keyGenerator: (request) => request.body.email,
};

export async function registerAuthRoutes(app, { database, clock, mailer, configuration }) {
  const { hashSecret } = configuration;

  app.post('/auth/guest', { onRequest: createRateLimitHook(app, GUESTS_PER_IP) }, async () => {
    const { epochMs } = clock.getTimestamp();
    return { token: await createGuest(database, { epochMs }) };
  });

  app.post(
    '/auth/request-code',
    {
      schema: { body: v.object({ email: emailSchema }) },
      onRequest: createRateLimitHook(app, CODES_PER_IP),
      preHandler: createRateLimitHook(app, CODES_PER_EMAIL),
    },
    async (request, reply) => {
      const { email } = request.body;
      const { epochMs } = clock.getTimestamp();
      const code = await createSignInCode(database, { hashSecret, email, epochMs });
      try {
        await mailer.sendSignInCode({ email, code });
      } catch (error) {
        throw new HttpError(502, 'mail_unavailable', 'SMTP delivery failed', { cause: error });
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: { body: v.object({ email: emailSchema, code: signInCodeSchema }) },
      onRequest: app.identifyUser,
    },
    async ({ body: { email, code }, user }) => {
      const { epochMs } = clock.getTimestamp();
      await consumeSignInCode(database, { hashSecret, email, code, epochMs });
      const guestId = user?.email === null ? user.id : null;
      return { token: await signInToAccount(database, { email, guestId, epochMs }) };
    },
  );

  app.post('/auth/logout', { onRequest: app.requireUser }, async (request, reply) => {
    await deleteSession(database, getBearerToken(request));
    return reply.code(204).send();
  });

  app.delete('/auth/account', { onRequest: app.requireUser }, async (request, reply) => {
    await deleteUser(database, request.user.id);
    return reply.code(204).send();
  });
}
