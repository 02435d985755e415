import { StyleSheet } from 'react-native';
import { useProfileQuery } from '../../hooks/useProfile.js';
import { HomeSkeleton } from '../home/HomeSkeleton.js';
import { Screen } from '../ui/index.js';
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
        title={'We couldn’t open\nyour entries'}
        message="Nothing has been deleted, and SOS works as always. If your phone’s storage is full, free up some space and try again."
        onRetry={() => profileQuery.refetch()}
      />
    );
  }
  // Most launches end on Home, so its skeleton avoids a change of layout.
  return (
    <Screen isFullBleed isScrollable={false} contentStyle={styles.skeleton}>
      <HomeSkeleton />
    </Screen>
  );
}

const styles = StyleSheet.create({ skeleton: { overflow: 'hidden' } });
