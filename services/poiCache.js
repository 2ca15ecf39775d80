import { createStore } from 'zustand';
import { listKeysWithPrefix, readJson, removeKey, removeKeysWithPrefix, writeJson } from './storage.js';

const KEY_PREFIX = 'pois/';
/** Android limits AsyncStorage to 6 MB, which the Outbox shares. */
export const MAX_CACHE_CHARACTER_COUNT = 1_200_000;

async function readStoredEntries() {
  const entries = await Promise.all((await listKeysWithPrefix(KEY_PREFIX)).map(readJson));
  return entries.sort((a, b) => b.fetchedAtMs - a.fetchedAtMs);
}

function countFittingEntries(entries) {
  let characterCount = 0;
  for (const [entryIndex, entry] of entries.entries()) {
    characterCount += entry.characterCount;
    if (characterCount > MAX_CACHE_CHARACTER_COUNT) return entryIndex;
  }
  return entries.length;
}

/**
 * Creates the store of POI responses, kept on the phone for offline use. `entries` are `{ key, pois, fetchedAtMs }`,
 * newest first; the oldest leave when the cache is full.
 */
export function createPoiCache() {
  const store = createStore(() => ({ entries: [] }));
  const restorePromise = readStoredEntries().then((entries) => store.setState({ entries }));

  async function getEntry(key) {
    await restorePromise;
    return store.getState().entries.find((entry) => entry.key === key);
  }

  async function putEntry(fields) {
    await restorePromise;
    const newEntry = { ...fields, characterCount: JSON.stringify(fields).length };
    const entries = [newEntry, ...store.getState().entries.filter((entry) => entry.key !== newEntry.key)];
    const keptEntryCount = countFittingEntries(entries);
    store.setState({ entries: entries.slice(0, keptEntryCount) });
    await Promise.all([
      writeJson(KEY_PREFIX + newEntry.key, newEntry),
      ...entries.slice(keptEntryCount).map((entry) => removeKey(KEY_PREFIX + entry.key)),
    ]);
  }

  async function clearEntries() {
    await restorePromise;
    store.setState({ entries: [] });
    await removeKeysWithPrefix(KEY_PREFIX);
  }

  return { store, getEntry, putEntry, clearEntries };
}
