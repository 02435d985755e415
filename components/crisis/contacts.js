import { Platform } from 'react-native';
import { createCallUrl, createSmsUrl } from '../../utils/phoneUrls.js';

export function createCallContact({ phoneNumber, name = phoneNumber, icon = 'phone' }) {
  return { label: `Call ${name}`, icon, url: createCallUrl(phoneNumber), address: phoneNumber };
}

function createTextContact({ textNumber, textKeyword }) {
  const address = textKeyword ? `${textKeyword} to ${textNumber}` : textNumber;
  const url = createSmsUrl({ phoneNumber: textNumber, body: textKeyword, platform: Platform.OS });
  return { label: `Text ${address}`, icon: 'message-square', url, address };
}

export function getCrisisLineContacts(country) {
  if (country.website) {
    const { website } = country;
    return [{ label: website, icon: 'external-link', url: `https://${website}`, address: website }];
  }
  const callContact = createCallContact({ phoneNumber: country.callNumber });
  return country.textNumber ? [callContact, createTextContact(country)] : [callContact];
}
