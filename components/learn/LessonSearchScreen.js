import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  IconButton,
  QueryView,
  SPACING,
  Screen,
  ScreenHeader,
  Skeleton,
  TextField,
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
          <TextField
            label="Search all lessons"
            isLabelHidden
            icon="search"
            placeholder="Search lessons"
            value={searchInput}
            onChangeText={setSearchInput}
            autoFocus
            autoCapitalize="none"
            returnKeyType="search"
            trailing={
              searchInput !== '' && (
                <IconButton
                  variant="plain"
                  icon="x"
                  label="Clear search"
                  onPress={clearSearch}
                  style={styles.clearButton}
                />
              )
            }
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
  clearButton: { marginRight: -12 },
  skeleton: { marginHorizontal: SPACING.screen },
});
