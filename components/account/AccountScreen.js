import { useAccount } from '../../hooks/useAccount.js';
import { Notice, QueryView, Screen, ScreenHeader } from '../ui/index.js';
import { SignedInView } from './SignedInView.js';
import { SignInView } from './SignInView.js';
import { useAccountDeletionMutation } from './useAccountMutations.js';

export function AccountScreen({ navigation }) {
  const accountQuery = useAccount();
  // It outlives SignedInView, so that its result can be shown after the token is gone.
  const deletionMutation = useAccountDeletionMutation();

  if (!accountQuery.data) {
    return (
      <Screen header={<ScreenHeader title="Account" onBack={navigation.goBack} />}>
        <QueryView query={accountQuery} />
      </Screen>
    );
  }
  if (accountQuery.data.email) {
    return <SignedInView email={accountQuery.data.email} deletionMutation={deletionMutation} />;
  }
  return (
    <SignInView
      notice={<DeletionResult deletionMutation={deletionMutation} />}
      onCodeSent={deletionMutation.reset}
    />
  );
}

function DeletionResult({ deletionMutation }) {
  if (deletionMutation.isSuccess) {
    return (
      <Notice
        tone="green"
        icon="check"
        message="Your account is deleted. Your entries are still on this phone."
      />
    );
  }
  if (deletionMutation.error?.response?.status === 401) {
    return (
      <Notice tone="red" message="You had been signed out. Sign in again to delete your account." />
    );
  }
  return null;
}
