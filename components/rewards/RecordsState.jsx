import { ErrorState } from '../ui/ErrorState.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';

/** Stands in for coupons or codes that are loading, failed to load or, as `emptyStateProps` describe, do not exist. */
export function RecordsState({ status, onRetry, ...emptyStateProps }) {
  if (status === 'loading') return <Skeleton rowCount={3} />;
  if (status === 'error') return <ErrorState onRetry={onRetry} />;
  return <StateView {...emptyStateProps} />;
}
