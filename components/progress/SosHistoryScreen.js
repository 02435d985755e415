import { getSosSessionPage } from '../../database/sosRepository.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { EmptyState, PagedList, Screen, ScreenHeader, Skeleton } from '../ui/index.js';
import { SosHistoryRow } from './SosHistoryRow.js';

const renderSession = ({ item }) => <SosHistoryRow session={item} />;

export function SosHistoryScreen({ navigation }) {
  const query = usePagedDatabaseQuery(['sosSessions'], getSosSessionPage);
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="SOS history" onBack={navigation.goBack} />}
    >
      <PagedList
        query={query}
        renderItem={renderSession}
        skeleton={<Skeleton count={5} />}
        emptyState={
          <EmptyState
            title="No sessions yet"
            message="The SOS button is on every screen. Each time you get through a hard moment with it, it’s noted here."
            actionLabel="Try slow breathing"
            onAction={() => navigation.navigate('BreathingExercise', { exerciseId: 'paced' })}
          />
        }
      />
    </Screen>
  );
}
