import useSWR from 'swr';
import { useStoredState } from './useStoredState.js';

/**
 * Like `useSWR(storageKey, fetchData)`, with the last response stored on the phone for offline use. A change in
 * `revalidationKeys` sends the request again, and `data` is the last response meanwhile.
 */
export function useStoredRequest(storageKey, fetchData, revalidationKeys = []) {
  const [storedData, storeData] = useStoredState(storageKey);
  const { data, error, isValidating, mutate } = useSWR(storageKey && [storageKey, ...revalidationKeys], fetchData, {
    onSuccess: storeData,
  });

  const isStoredCopy = data === undefined && storedData !== undefined;
  return { data: data ?? storedData, isStoredCopy, error, isValidating, refresh: () => mutate() };
}
