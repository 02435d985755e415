import { useProfileQuery } from '../../hooks/useProfile.js';
import { Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { FailureScreen } from './FailureScreen.js';

/** Renders its children once the database is open and migrated and the profile is read. */
export function DatabaseGate({ children }) {
  const profileQuery = useProfileQuery();

  if (profileQuery.data !== undefined) {
    return children;
  }
  if (profileQuery.isError) {
    return (
      <FailureScreen
        title="We couldn’t open your entries"
        message="Nothing has been deleted, and SOS works as always. If your phone’s storage is full, free up some space and try again."
        onRetry={() => profileQuery.refetch()}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader />}>
      <Skeleton height={260} />
      <Skeleton count={2} />
    </Screen>
  );
}
