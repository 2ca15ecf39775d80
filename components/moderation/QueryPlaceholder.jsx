import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { ErrorState } from '../ui/ErrorState.jsx';
import { Skeleton } from '../ui/Skeleton.jsx';
import { StateView } from '../ui/StateView.jsx';

/** What a live query without results shows. `emptyState` holds `StateView` props, for an empty answer from the server. */
export function QueryPlaceholder({ isLoading, isFromCache, error, retry, emptyState }) {
  const isOnline = useIsOnline();
  if (error || isFromCache || !isOnline) return <ErrorState error={error} onRetry={retry} />;
  return isLoading ? <Skeleton /> : <StateView {...emptyState} />;
}
