import { useIsOnline } from '../../context/ConnectivityContext.jsx';
import { getLoadStatus } from '../../utils/loadStatus.js';
import { RecordsState } from '../ui/RecordsState.jsx';

/** The state of a live query without results. It counts as empty only while the server confirms that it is. */
export function LiveQueryState({ isLoaded, isFromCache, error, retry, ...emptyStateProps }) {
  const isOnline = useIsOnline();
  const hasFailed = Boolean(error) || isFromCache || !isOnline;
  const status = getLoadStatus({ isLoaded: isLoaded && !hasFailed, hasFailed });
  return <RecordsState status={status} error={error} onRetry={retry} {...emptyStateProps} />;
}
