import { randomBytes } from 'node:crypto';
import { DAY_MS } from '../../utils/dates.js';
import { hashToken } from './hashing.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 365 * DAY_MS;

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database, { userId, epochMs }) {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = new Date(epochMs + SESSION_LIFETIME_MS);
  await database
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, expiresAt })
    .execute();
  return token;
}

/** Returns { id, email } or null. Renews a session that has used half of its lifetime. */
export async function findSessionUser(database, { token, epochMs }) {
  const tokenHash = hashToken(token);
  const row = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'expiresAt'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', new Date(epochMs))
    .executeTakeFirst();
  if (!row) {
    return null;
  }

  if (row.expiresAt.getTime() - epochMs < SESSION_LIFETIME_MS / 2) {
    await database
      .updateTable('sessions')
      .set({ expiresAt: new Date(epochMs + SESSION_LIFETIME_MS) })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { id: row.id, email: row.email };
}

export async function deleteSession(database, token) {
  await database.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}
