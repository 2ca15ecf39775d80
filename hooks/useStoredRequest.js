import { useEffect } from 'react';
import useSWR from 'swr';
import { writeJson } from '../services/storage.js';
import { useStoredState } from './useStoredState.js';

/** Like `useSWR(storageKey, fetchData)`, with the last response stored on the phone for offline use. */
export function useStoredRequest(storageKey, fetchData) {
  const [storedData] = useStoredState(storageKey);
  const { data, error, isValidating, mutate } = useSWR(storageKey, fetchData);

  useEffect(() => {
    if (data !== undefined) writeJson(storageKey, data);
  }, [data, storageKey]);

  return { data: data ?? storedData, error, isValidating, refresh: () => mutate() };
}
