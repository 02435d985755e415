// Linking.createURL can put a third slash after the scheme.
const SOS_URL_PATTERN = /^stillpaw:\/{2,3}sos\/?([?#]|$)/i;

export function isSosUrl(url) {
  return SOS_URL_PATTERN.test(url);
}
