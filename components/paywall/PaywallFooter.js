import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SIZES, Touchable, Typography } from '../ui/index.js';

const LEGAL_ROUTE_NAMES = ['Terms', 'Privacy'];

export function PaywallFooter({ renewalTerms }) {
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <Typography variant="secondaryStrong" align="center">
        SOS and crisis help are free, always.
      </Typography>
      {renewalTerms && (
        <Typography variant="caption" align="center" style={styles.terms}>
          {renewalTerms}
        </Typography>
      )}
      <View style={styles.links}>
        {LEGAL_ROUTE_NAMES.map((routeName) => (
          <Touchable
            key={routeName}
            role="link"
            label={routeName}
            onPress={() => navigation.navigate(routeName)}
            style={styles.link}
          >
            <Typography variant="caption" align="center" style={styles.linkText}>
              {routeName}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: 2 },
  terms: { marginTop: 6 },
  links: { flexDirection: 'row', justifyContent: 'center', gap: 12 },
  link: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
