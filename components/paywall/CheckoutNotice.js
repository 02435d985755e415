import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount.js';
import { Notice, SPACING } from '../ui/index.js';

const NOTICES_BY_STATUS = {
  pending: {
    icon: 'clock',
    message: 'Your purchase is waiting for approval. Premium unlocks as soon as it goes through.',
  },
  cancelled: { message: 'No purchase was made. Take your time.' },
  refused: {
    tone: 'red',
    message: 'The store couldn’t complete the purchase. Check your payment method and try again.',
  },
  nothingToRestore: { message: 'We found no purchase to restore on this store account.' },
  restoreFailed: { tone: 'red', message: 'Couldn’t check your purchases. Please try again.' },
  saveFailed: {
    tone: 'red',
    message:
      'Your purchase is safe, but this phone couldn’t save it. Free up a little storage, then tap Restore.',
  },
};

export function CheckoutNotice({ status }) {
  const navigation = useNavigation();
  const isSignedOut = useAccount().data?.email === null;
  const notice = NOTICES_BY_STATUS[status];

  // Notice announces only errors.
  useEffect(() => {
    if (notice && notice.tone !== 'red') {
      AccessibilityInfo.announceForAccessibility(notice.message);
    }
  }, [notice]);

  if (!notice) {
    return null;
  }
  const canSignIn = status === 'nothingToRestore' && isSignedOut;
  return (
    <Notice
      {...notice}
      actionLabel={canSignIn ? 'Sign in to restore' : undefined}
      onAction={() => navigation.navigate('Account')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginHorizontal: SPACING.screen, marginTop: 6 } });
