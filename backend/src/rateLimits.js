import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';
import { HttpError } from './errors.js';
import { computeKeyedHash } from './hashing.js';

/** Counts one request in a fixed window, and starts a new window when the stored one has expired. */
async function countRequest(database, { keyHash, windowMs, epochMs }) {
  const isExpired = sql`"rateLimits"."expiresAt" <= ${new Date(epochMs)}`;
  const { requestCount, expiresAt } = await database
    .insertInto('rateLimits')
    .values({ keyHash, requestCount: 1, expiresAt: new Date(epochMs + windowMs) })
    .onConflict((conflict) =>
      conflict.column('keyHash').doUpdateSet({
        requestCount: sql`case when ${isExpired} then 1 else "rateLimits"."requestCount" + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded."expiresAt" else "rateLimits"."expiresAt" end`,
      }),
    )
    .returning(['requestCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  return { current: requestCount, ttl: expiresAt.getTime() - epochMs };
}

/** Registers @fastify/rate-limit with its counters in PostgreSQL, where all instances share them. */
export function addRateLimiting(app, { database, clock, configuration }) {
  class PostgresStore {
    constructor({ limitName }) {
      this.limitName = limitName;
    }

    child(options) {
      return new PostgresStore(options);
    }

    incr(key, callback, windowMs) {
      const keyHash = computeKeyedHash(configuration.hashSecret, `${this.limitName}:${key}`);
      const { epochMs } = clock.getTimestamp();
      countRequest(database, { keyHash, windowMs, epochMs }).then(
        (result) => callback(null, result),
        callback,
      );
    }
  }

  app.register(rateLimit, { global: false, store: PostgresStore });
}

/**
 * Returns a hook that replies 429 above the limit. `options` is { limitName, max, timeWindow } and
 * optionally keyGenerator, which defaults to the client's IP address. The plugin's own hook applies
 * only one limit to a request.
 */
export function createRateLimitHook(app, options) {
  const checkRateLimit = app.createRateLimit(options);
  return async (request, reply) => {
    const { isExceeded, ttlInSeconds } = await checkRateLimit(request);
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new HttpError(429, 'rate_limited', `${options.limitName} exceeds ${options.max}`);
    }
  };
}
