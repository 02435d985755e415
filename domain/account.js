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

/**
 * Returns the leading digits of typed or pasted text, such as '123 456' or the email's subject. A
 * whole code that is pasted after previousCode replaces it.
 */
export function extractSignInCode(text, previousCode) {
  const digits = text.replace(/\D/g, '');
  const isCodeAppended =
    digits.startsWith(previousCode) && digits.length >= previousCode.length + SIGN_IN_CODE_LENGTH;
  const startIndex = isCodeAppended ? previousCode.length : 0;
  return digits.slice(startIndex, startIndex + SIGN_IN_CODE_LENGTH);
}
