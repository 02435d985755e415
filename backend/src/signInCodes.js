import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../domain/account.js';
import { MINUTE_MS } from '../../utils/dates.js';
import { HttpError } from './errors.js';
import { computeKeyedHash } from './hashing.js';

const MAXIMUM_ATTEMPT_COUNT = 5;

function computeHashes({ hashSecret, email, code }) {
  return {
    emailHash: computeKeyedHash(hashSecret, email),
    codeHash: computeKeyedHash(hashSecret, `${email}:${code}`),
  };
}

/** Returns a new code, which replaces any earlier code for `email`. */
export async function createSignInCode(database, { hashSecret, email, epochMs }) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    ...computeHashes({ hashSecret, email, code }),
    attemptCount: 0,
    expiresAt: new Date(epochMs + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
  return code;
}

/** Deletes the stored code if `code` matches it. Otherwise throws an HttpError. */
export async function consumeSignInCode(database, { hashSecret, email, code, epochMs }) {
  const { emailHash, codeHash } = computeHashes({ hashSecret, email, code });

  // Counting before comparing keeps concurrent attempts within the limit.
  const row = await database
    .updateTable('signInCodes')
    .set((eb) => ({ attemptCount: eb('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', new Date(epochMs))
    .returning('attemptCount')
    .executeTakeFirst();
  if (!row) {
    throw new HttpError(400, 'code_expired', 'email has no unexpired code');
  }
  if (row.attemptCount > MAXIMUM_ATTEMPT_COUNT) {
    throw new HttpError(
      429,
      'code_locked',
      `code is locked after ${MAXIMUM_ATTEMPT_COUNT} attempts`,
    );
  }

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', codeHash)
    .executeTakeFirst();
  if (numDeletedRows === 0n) {
    throw new HttpError(400, 'code_incorrect', 'code does not match');
  }
}
