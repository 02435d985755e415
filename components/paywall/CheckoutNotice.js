import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../hooks/useAccount.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Notice } from '../ui/index.js';

const NOTICES_BY_STATUS = {
  pending: {
    icon: 'clock',
    message: 'Your purchase is waiting for approval. Premium unlocks as soon as it goes through.',
  },
  canceled: { message: 'No purchase was made. Take your time.' },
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

export function hasCheckoutNotice(status) {
  return status in NOTICES_BY_STATUS;
}

export function CheckoutNotice({ status }) {
  const navigation = useNavigation();
  const isSignedOut = useAccount().data?.email === null;
  const notice = NOTICES_BY_STATUS[status];

  // Notice announces only errors.
  useAnnouncement(notice.message, notice.tone !== 'red');

  const canSignIn = status === 'nothingToRestore' && isSignedOut;
  return (
    <Notice
      {...notice}
      actionLabel={canSignIn ? 'Sign in to restore' : undefined}
      onAction={() => navigation.navigate('Account')}
    />
  );
}
