import { StyleSheet } from 'react-native';
import { Card, Heading, Typography } from '../ui/index.js';
import { ContactButtons } from './ContactButtons.js';
import { createCallContact, getCrisisLineContacts } from './contacts.js';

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
          contacts={[
            createCallContact({ phoneNumber: country.emergencyNumber, icon: 'phone-call' }),
          ]}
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
