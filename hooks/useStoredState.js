import useSWR from 'swr';
import { readJson, writeJson } from '../services/storage.js';

const SWR_OPTIONS = { revalidateOnFocus: false, revalidateOnReconnect: false };

/**
 * Returns `[value, setValue, isLoaded]` for a JSON value in the phone's storage, shared by every user of `key`.
 * `value` is `defaultValue` while it loads, when nothing is stored, and when `key` is null.
 */
export function useStoredState(key, defaultValue) {
  const { data, mutate } = useSWR(key && ['storage', key], () => readJson(key), SWR_OPTIONS);

  async function setValue(value) {
    await Promise.all([mutate(value, { revalidate: false }), writeJson(key, value)]);
  }

  return [data ?? defaultValue, setValue, data !== undefined];
}
