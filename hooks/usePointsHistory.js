import useSWRInfinite from 'swr/infinite';
import { useAuth } from '../context/AuthContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { fetchPointsEntries, POINTS_PAGE_SIZE } from '../services/pointsEntries.js';
import { getLoadStatus } from '../utils/loadStatus.js';
import { addRunningBalances } from '../utils/rewardLists.js';

/**
 * Returns the loaded pages of the user's ledger. `status` is `ready` once the last page has loaded. The balance is part
 * of the key, so a change reloads the pages.
 */
export function usePointsHistory() {
  const { firestore } = useServices().backend;
  const { uid, profile } = useAuth();

  const {
    data: pages,
    error,
    isValidating,
    setSize,
    mutate,
  } = useSWRInfinite(
    (_pageIndex, previousPage) => ({
      name: 'pointsEntries',
      uid,
      points: profile.points,
      cursorEntry: previousPage?.at(-1),
    }),
    (pageKey) => fetchPointsEntries(firestore, pageKey),
    { revalidateFirstPage: false, revalidateOnMount: true },
  );

  const hasNextPage = pages?.at(-1).length === POINTS_PAGE_SIZE;

  function loadNextPage() {
    if (hasNextPage && !isValidating) setSize(pages.length + 1);
  }

  return {
    entries: addRunningBalances(pages?.flat() ?? [], profile.points),
    status: getLoadStatus({ isLoaded: Boolean(pages) && !hasNextPage, hasFailed: Boolean(error) }),
    error,
    loadNextPage,
    retry: () => mutate(),
  };
}
