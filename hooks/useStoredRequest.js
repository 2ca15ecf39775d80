import { useEffect, useEffectEvent } from 'react';
import useSWR from 'swr';
import { useStoredState } from './useStoredState.js';

/**
 * Like `useSWR(storageKey, fetchData)`, with the last response stored on the phone for offline use. A change in
 * `revalidationKeys` sends the request again, and `data` is the last response meanwhile.
 */
export function useStoredRequest(storageKey, fetchData, revalidationKeys = []) {
  const [storedData, storeData] = useStoredState(storageKey);
  const { data, error, isValidating, mutate } = useSWR([storageKey, ...revalidationKeys], fetchData);
  const storeResponse = useEffectEvent(storeData);

  // SWR's `onSuccess` can run after unmounting, and would store a user's data again after sign-out.
  useEffect(() => {
    if (data !== undefined) storeResponse(data);
  }, [data]);

  const isStoredCopy = data === undefined && storedData !== undefined;
  return { data: data ?? storedData, isStoredCopy, error, isValidating, refresh: () => mutate() };
}
