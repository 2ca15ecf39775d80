import { ErrorState } from './ErrorState.jsx';
import { Skeleton } from './Skeleton.jsx';
import { StateView } from './StateView.jsx';

/**
 * Replaces records that are absent: a skeleton while `status` is `loading`, a retry for `error`, and a `StateView` of
 * `emptyStateProps` for `ready`.
 */
export function RecordsState({ status, error, onRetry, ...emptyStateProps }) {
  if (status === 'loading') return <Skeleton rowCount={3} />;
  if (status === 'error') return <ErrorState error={error} onRetry={onRetry} />;
  return <StateView {...emptyStateProps} />;
}
