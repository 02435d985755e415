import { FlatList } from 'react-native';
import { Notice } from './Notice.js';
import { QueryView } from './QueryView.js';
import { SCROLL_CONTENT_STYLE } from './ScrollContent.js';

/** A virtualized list over usePagedDatabaseQuery. Its Screen needs isScrollable={false}. */
export function PagedList({ query, skeleton, emptyState, contentContainerStyle, ...listProps }) {
  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlatList
      data={query.data}
      keyExtractor={(row) => row.id}
      onEndReached={loadNextPage}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[SCROLL_CONTENT_STYLE, contentContainerStyle]}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => emptyState}
        </QueryView>
      }
      ListFooterComponent={
        query.isFetchNextPageError ? (
          <Notice
            tone="red"
            message="Couldn’t load the older ones."
            actionLabel="Try again"
            onAction={loadNextPage}
          />
        ) : null
      }
      {...listProps}
    />
  );
}
