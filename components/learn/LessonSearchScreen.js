import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  MAXIMUM_FONT_SCALES,
  QueryView,
  Screen,
  ScreenHeader,
  SearchField,
  Skeleton,
  SPACING,
} from '../ui/index.js';
import { SearchResults } from './SearchResults.js';
import { SearchSuggestions } from './SearchSuggestions.js';
import { useLibraryQuery } from './useLibraryQuery.js';

export function LessonSearchScreen({ navigation }) {
  const libraryQuery = useLibraryQuery();
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDeferredValue(searchInput.trim());
  const clearSearch = () => setSearchInput('');

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader onBack={navigation.goBack}>
          <SearchField
            label="Search all lessons"
            placeholder="Search lessons"
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALES.control}
            value={searchInput}
            onChangeText={setSearchInput}
            autoFocus
            autoCapitalize="none"
          />
        </ScreenHeader>
      }
    >
      {searchText === '' ? (
        <SearchSuggestions onSelect={setSearchInput} />
      ) : (
        <QueryView
          query={libraryQuery}
          skeleton={<Skeleton height={72} count={4} style={styles.skeleton} />}
        >
          {(library) => (
            <SearchResults library={library} searchText={searchText} onClear={clearSearch} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 8, marginTop: 28, marginHorizontal: SPACING.screen },
});
