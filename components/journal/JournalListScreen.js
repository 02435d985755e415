import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getJournalPage } from '../../database/journalRepository.js';
import { usePagedDatabaseQuery } from '../../hooks/useDatabase.js';
import { useUnfinishedDraft } from '../../hooks/useUnfinishedDraft.js';
import { GroupedEntryList } from '../entries/GroupedEntryList.js';
import { UnfinishedDraftCard } from '../entries/UnfinishedDraftCard.js';
import { Notebook } from '../illustrations/tools/Notebook.js';
import {
  ArtworkDisc,
  Button,
  EmptyState,
  RADII,
  Screen,
  ScreenHeader,
  SearchField,
  Skeleton,
  SPACING,
} from '../ui/index.js';
import { JournalEntryCard } from './JournalEntryCard.js';
import { JOURNAL_DRAFT_KEY } from './useJournalEditor.js';
import { useJournalEditRecovery } from './useJournalEditRecovery.js';

export function JournalListScreen({ navigation }) {
  useJournalEditRecovery();
  const [searchInput, setSearchInput] = useState('');
  const searchText = searchInput.trim();
  const query = usePagedDatabaseQuery(
    ['journalEntries', searchText],
    (database, cursor) => getJournalPage(database, { searchText, cursor }),
    { placeholderData: keepPreviousData },
  );
  const draft = useUnfinishedDraft(JOURNAL_DRAFT_KEY, ['body', 'title']);
  const isSearching = searchInput !== '' || query.isPlaceholderData;
  const clearSearch = () => setSearchInput('');
  const openEditor = () => navigation.navigate('JournalEditor');

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Journal" onBack={navigation.goBack} />}
      action={<Button label={draft ? 'Continue writing' : 'New entry'} onPress={openEditor} />}
    >
      {query.isPending && (
        <View aria-hidden style={styles.search}>
          <Skeleton height={56} radius={RADII.field} />
        </View>
      )}
      {(isSearching || query.data?.length > 0) && (
        <SearchField
          label="Search your journal"
          placeholder="Search"
          value={searchInput}
          onChangeText={setSearchInput}
          autoCorrect={false}
          style={styles.search}
        />
      )}
      <GroupedEntryList
        query={query}
        ListHeaderComponent={
          draft && !isSearching ? <UnfinishedDraftCard draft={draft} onPress={openEditor} /> : null
        }
        renderEntry={(entry) => (
          <JournalEntryCard
            entry={entry}
            onPress={() => navigation.navigate('JournalEditor', { entryId: entry.id })}
          />
        )}
        entryHeight={96}
        emptyState={
          isSearching ? (
            <EmptyState
              title="No entries match"
              message="Try a shorter or different word."
              actionLabel="Show all entries"
              onAction={clearSearch}
            />
          ) : (
            <EmptyState
              artwork={<ArtworkDisc tone="gold" Drawing={Notebook} />}
              title="A page that’s only yours"
              message="One line is enough. It stays on this phone."
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.screen, marginBottom: 10 },
});
