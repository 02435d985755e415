import * as v from 'valibot';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAXIMUM_EMAIL_LENGTH = 254;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAXIMUM_EMAIL_LENGTH),
  v.rfcEmail(),
  // rfcEmail accepts a host without a top-level domain, which is always a typing error here.
  v.regex(/\.[a-z][a-z\d-]+$/),
);

export const signInCodeSchema = v.pipe(v.string(), v.digits(), v.length(SIGN_IN_CODE_LENGTH));

/** Returns the leading digits of typed or pasted text, such as '123 456' or the email's subject. */
export function extractSignInCode(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
