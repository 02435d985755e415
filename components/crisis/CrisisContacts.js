import { Platform, StyleSheet } from 'react-native';
import { createCallUrl, createSmsUrl } from '../../utils/phoneUrls.js';
import { Card, Heading, Typography } from '../ui/index.js';
import { ContactButtons } from './ContactButtons.js';

function createCallContact(phoneNumber, icon) {
  return {
    label: `Call ${phoneNumber}`,
    icon,
    url: createCallUrl(phoneNumber),
    address: phoneNumber,
  };
}

function createTextContact({ textNumber, textKeyword }) {
  const address = textKeyword ? `${textKeyword} to ${textNumber}` : textNumber;
  const url = createSmsUrl({ phoneNumber: textNumber, body: textKeyword, platform: Platform.OS });
  return { label: `Text ${address}`, icon: 'message-square', url, address };
}

function getCrisisLineContacts(country) {
  if (country.website) {
    const { website } = country;
    return [{ label: website, icon: 'external-link', url: `https://${website}`, address: website }];
  }
  const callContact = createCallContact(country.callNumber, 'phone');
  return country.textNumber ? [callContact, createTextContact(country)] : [callContact];
}

export function CrisisContacts({ country }) {
  return (
    <>
      <Card style={styles.card}>
        <Heading variant="section">{country.lineName}</Heading>
        <ContactButtons contacts={getCrisisLineContacts(country)} />
      </Card>
      <Card tone="red" style={styles.card}>
        <Heading variant="section">In danger right now?</Heading>
        <ContactButtons
          variant="danger"
          contacts={[createCallContact(country.emergencyNumber, 'phone-call')]}
        />
        {country.emergencyNote && (
          <Typography variant="secondaryStrong">{country.emergencyNote}</Typography>
        )}
        <Typography variant="secondary" color="textPrimary">
          Also call for chest pain or pressure that lasts or spreads, fainting, serious trouble
          breathing, sudden weakness or trouble speaking, or symptoms that are new or different for
          you.
        </Typography>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 10 } });
