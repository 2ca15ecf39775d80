import { useAuth } from '../context/AuthContext.jsx';
import { getUserKey } from '../services/storage.js';
import { useStoredState } from './useStoredState.js';

const MAX_RECENT_RESULT_COUNT = 8;
const NO_RESULTS = [];

/** Returns the search results that the user last chose, newest first. They stay on this phone. */
export function useRecentSearches() {
  const { uid } = useAuth();
  const [recentResults, setRecentResults] = useStoredState(getUserKey(uid ?? 'guest', 'recentSearches'), NO_RESULTS);

  function addRecentResult(result) {
    const otherResults = recentResults.filter(({ id }) => id !== result.id);
    setRecentResults([result, ...otherResults].slice(0, MAX_RECENT_RESULT_COUNT));
  }

  return { recentResults, addRecentResult, clearRecentResults: () => setRecentResults([]) };
}
