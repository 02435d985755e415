import { EmptyState } from './EmptyState.js';
import { Notice } from './Notice.js';
import { Skeleton } from './Skeleton.js';

/**
 * Renders children(query.data), the skeleton while it loads, or an error state with a retry. One of
 * several sections of a screen passes errorMessage, which makes its error state a notice.
 */
export function QueryView({ query, skeleton = <Skeleton count={3} />, errorMessage, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError && errorMessage) {
    return (
      <Notice
        tone="red"
        message={errorMessage}
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  if (query.isError) {
    return (
      <EmptyState
        title="This didn’t load"
        message="Nothing is lost. Please try again."
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
