const getDialString = (phoneNumber) => phoneNumber.replace(/[^\d+]/g, '');

export function createCallUrl(phoneNumber) {
  return `tel:${getDialString(phoneNumber)}`;
}

/** iOS separates the body with '&', and Android with '?'. */
export function createSmsUrl({ phoneNumber, body, platform }) {
  const url = `sms:${getDialString(phoneNumber)}`;
  const separator = platform === 'ios' ? '&' : '?';
  return body ? `${url}${separator}body=${encodeURIComponent(body)}` : url;
}
