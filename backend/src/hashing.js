import { createHash, createHmac } from 'node:crypto';

/** A token has 256 random bits, so its hash needs no key. */
export function hashToken(token) {
  return createHash('sha256').update(token).digest('base64url');
}

/** For values that are few enough to enumerate: codes, email addresses and IP addresses. */
export function computeKeyedHash(hashSecret, value) {
  return createHmac('sha256', hashSecret).update(value).digest('base64url');
}
