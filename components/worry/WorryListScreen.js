import { StyleSheet, View } from 'react-native';
import { getWorryPage, setWorryStatus } from '../../database/worryRepository.js';
import { useLocalDate } from '../../hooks/useClockValue.js';
import { useDatabaseMutation, usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useUnfinishedDraft } from '../../hooks/useUnfinishedDraft.js';
import { UnfinishedDraftCard } from '../entries/UnfinishedDraftCard.js';
import { SmallTree } from '../illustrations/tools/SmallTree.js';
import {
  ArtworkDisc,
  Button,
  EmptyState,
  PagedList,
  Screen,
  ScreenHeader,
  SegmentedControl,
  Skeleton,
  SPACING,
} from '../ui/index.js';
import { StatusChangeNotice } from './StatusChangeNotice.js';
import { WORRY_DRAFT_KEY } from './useWorryForm.js';
import { WorryCard } from './WorryCard.js';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'done', label: 'Done' },
  { value: 'let_go', label: 'Let go' },
];

const EMPTY_TEXT_BY_STATUS = {
  open: {
    title: 'No open worries',
    message: 'When one shows up, bring it here. One question sorts it: make a plan, or let it go.',
  },
  done: {
    title: 'Finished steps go here',
    message: 'Mark a plan as done, and it stays as a record of what you handled.',
  },
  let_go: {
    title: 'Room to set things down',
    message: 'Worries that are out of your hands rest here once you let them go.',
  },
};

export function WorryListScreen({ navigation, route }) {
  const status = route.params?.status ?? 'open';
  const today = useLocalDate();
  const query = usePagedDatabaseQuery(['worries', status], (database, cursor) =>
    getWorryPage(database, { status, cursor }),
  );
  const draft = useUnfinishedDraft(WORRY_DRAFT_KEY, ['text', 'plan']);
  const statusMutation = useDatabaseMutation(setWorryStatus);
  const playHaptic = useHaptics();

  function openForm() {
    statusMutation.reset();
    navigation.navigate('WorryTree');
  }

  function selectStatusFilter(nextStatus) {
    statusMutation.reset();
    navigation.setParams({ status: nextStatus });
  }

  function changeWorryStatus(id, nextStatus) {
    playHaptic('light');
    statusMutation.mutate({ id, status: nextStatus });
  }

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Worry Tree" onBack={navigation.goBack} />}
      action={<Button label={draft ? 'Continue sorting' : 'Sort a worry'} onPress={openForm} />}
    >
      <View style={styles.filter}>
        <SegmentedControl
          label="Worries"
          options={STATUS_OPTIONS}
          value={status}
          onChange={selectStatusFilter}
        />
        <StatusChangeNotice statusMutation={statusMutation} />
      </View>
      <PagedList
        query={query}
        ListHeaderComponent={draft && <UnfinishedDraftCard draft={draft} onPress={openForm} />}
        renderItem={({ item }) => (
          <WorryCard
            worry={item}
            today={today}
            onStatusChange={(nextStatus) => changeWorryStatus(item.id, nextStatus)}
          />
        )}
        skeleton={<Skeleton height={200} count={2} />}
        emptyState={
          <EmptyState
            artwork={<ArtworkDisc tone="green" Drawing={SmallTree} />}
            {...EMPTY_TEXT_BY_STATUS[status]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { gap: SPACING.gap, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
