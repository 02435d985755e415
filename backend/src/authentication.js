import { HttpError } from './errors.js';
import { findSessionUser } from './sessions.js';

export function getBearerToken(request) {
  return request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? null;
}

/**
 * Adds two onRequest hooks that set request.user to { id, email }; a guest's email is null. Without
 * a valid Bearer token, app.identifyUser leaves request.user null and app.requireUser replies 401.
 */
export function addAuthentication(app, { database, clock }) {
  async function identifyUser(request) {
    const token = getBearerToken(request);
    if (token) {
      const { epochMs } = clock.getTimestamp();
      request.user = await findSessionUser(database, { token, epochMs });
    }
  }

  async function requireUser(request, reply) {
    await identifyUser(request);
    if (!request.user) {
      reply.header('www-authenticate', 'Bearer');
      throw new HttpError(401, 'unauthorized', 'Bearer token is missing, unknown or expired');
    }
  }

  app.decorateRequest('user', null);
  app.decorate('identifyUser', identifyUser);
  app.decorate('requireUser', requireUser);
}
