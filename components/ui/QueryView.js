import { EmptyState } from './EmptyState.js';
import { Skeleton } from './Skeleton.js';

/** Renders children(query.data), the skeleton while it loads, or an error state with a retry. */
export function QueryView({ query, skeleton = <Skeleton count={3} />, children }) {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.isError) {
    return (
      <EmptyState
        title="This didn’t load"
        message="Nothing is lost. Give it another try."
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
