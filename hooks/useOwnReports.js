import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import useSWRInfinite from 'swr/infinite';
import { useAuth } from '../context/AuthContext.jsx';
import { useOutboxItems } from '../context/OutboxContext.jsx';
import { useServices } from '../context/ServicesContext.jsx';
import { fetchOwnReportsPage, fetchReportTotals } from '../services/ownReports.js';
import { getUserKey } from '../services/storage.js';
import { useStoredRequest } from './useStoredRequest.js';

/** Calls `refresh` when the user's reports can have changed: on a return to the screen, and when the Outbox sends. */
function useRefreshOnReportChange(refresh) {
  const isFocused = useIsFocused();
  const unsentCount = useOutboxItems().length;
  const handleChange = useEffectEvent(() => refresh());

  useEffect(() => {
    if (isFocused) handleChange();
  }, [isFocused, unsentCount]);
}

/** Returns `{ reportCount, confirmCount }`, or undefined until they first load. */
export function useReportTotals() {
  const { firestore } = useServices().backend;
  const { uid } = useAuth();
  const { data, refresh } = useStoredRequest(getUserKey(uid, 'reportTotals'), () => fetchReportTotals(firestore, uid));
  useRefreshOnReportChange(refresh);
  return data;
}

/** Returns the loaded pages of the user's reports as `reports`, which is undefined until the first page loads. */
export function useOwnReports() {
  const { firestore } = useServices().backend;
  const { uid } = useAuth();

  function getPageKey(_pageIndex, previousPage) {
    return previousPage?.nextCursor === null ? null : { name: 'ownReports', uid, cursor: previousPage?.nextCursor };
  }

  const fetchPage = ({ cursor }) => fetchOwnReportsPage(firestore, uid, cursor);
  const {
    data: pages,
    error,
    isValidating,
    mutate,
    setSize,
  } = useSWRInfinite(getPageKey, fetchPage, { revalidateFirstPage: false });
  useRefreshOnReportChange(mutate);

  return {
    reports: pages?.flatMap((page) => page.reports),
    error,
    isLoading: isValidating,
    hasNextPage: Boolean(pages?.at(-1).nextCursor),
    loadNextPage: () => setSize(pages.length + 1),
    refresh: () => mutate(),
  };
}
