import { StyleSheet, View } from 'react-native';
import { LegalLinks } from '../legal/LegalLinks.js';
import { Typography } from '../ui/index.js';

export function PaywallFooter({ renewalTerms }) {
  return (
    <View style={styles.footer}>
      {renewalTerms && (
        <Typography variant="caption" align="center" style={styles.terms}>
          {renewalTerms}
        </Typography>
      )}
      <Typography variant="secondaryStrong" align="center">
        SOS and crisis help are free, always.
      </Typography>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', marginTop: -4 },
  terms: { marginBottom: 10 },
});
