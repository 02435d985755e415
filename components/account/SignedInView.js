import { useNavigation } from '@react-navigation/native';
import { useConfirmation } from '../../contexts/ConfirmationContext.js';
import { Button, ListGroup, ListRow, Notice } from '../ui/index.js';
import { AccountLayout } from './AccountLayout.js';
import { useSignOutMutation } from './useAccountMutations.js';

export function SignedInView({ email, deletionMutation }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const signOutMutation = useSignOutMutation();

  async function deleteAccount() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        'We’ll erase your email address and its link to Premium. Your entries stay on this phone. A subscription continues until you cancel it in your app store.',
      confirmLabel: 'Delete my account',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletionMutation.mutate();
    }
  }

  return (
    <AccountLayout
      isSignedIn
      title="You’re signed in"
      message={email}
      action={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <ListGroup>
        <ListRow
          icon="smartphone"
          tone="gold"
          title="Premium comes with you"
          subtitle="Sign in on another phone to restore a purchase."
        />
        <ListRow
          icon="lock"
          tone="green"
          title="Your entries stay here"
          subtitle="They’re never part of your account."
        />
      </ListGroup>
      {signOutMutation.isError && <Notice tone="red" message="Couldn’t sign out, try again." />}
      <Button
        variant="secondary"
        icon="log-out"
        label="Sign out"
        onPress={() => signOutMutation.mutate()}
      />
      {deletionMutation.isError && (
        <Notice
          tone="red"
          message="Couldn’t delete your account. Check your connection and try again."
        />
      )}
      <Button
        isSmall
        variant="dangerText"
        label="Delete account"
        isLoading={deletionMutation.isPending}
        onPress={deleteAccount}
      />
    </AccountLayout>
  );
}
