const FALLBACK_MESSAGE = 'Couldn’t sign in, try again.';

const MESSAGES_BY_ERROR_CODE = {
  code_incorrect: 'That code doesn’t match. Check the newest email and try again.',
  code_expired: 'That code has expired. We can send you a new one.',
  code_locked: 'That code is locked after too many tries. We can send you a new one.',
  rate_limited: 'We’ve sent several codes already. Please try again in an hour.',
};

const getErrorCode = (error) => error?.response?.data?.code;

export function getSignInErrorMessage(error) {
  return MESSAGES_BY_ERROR_CODE[getErrorCode(error)] ?? FALLBACK_MESSAGE;
}

export function requiresNewCode(error) {
  return ['code_expired', 'code_locked'].includes(getErrorCode(error));
}
