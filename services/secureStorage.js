import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import pLimit from 'p-limit';
import { readJson, writeJson } from './storage.js';

// SecureStore accepts only keys that match /^[\w.-]+$/, and some iOS versions reject values above 2,048 bytes. Each
// value is therefore stored in chunks under a random id, and one index entry maps the caller's keys to those ids.
// Writing the index commits a change, so an interrupted write leaves the previous value whole.
const INDEX_KEY = 'index';
const INSTALL_MARKER_KEY = 'installMarker';
const CHUNK_PATTERN = /[\s\S]{1,500}/gu;
// Drive mode needs the Auth token while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const runExclusively = pLimit(1);

function getChunkKeys({ id, chunkCount }) {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => `${id}.${chunkIndex}`);
}

async function replaceIndex(previousIndex, index) {
  await SecureStore.setItemAsync(INDEX_KEY, JSON.stringify(index), OPTIONS);
  const unusedChunkKeys = previousIndex.filter((entry) => !index.includes(entry)).flatMap(getChunkKeys);
  await Promise.all(unusedChunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey, OPTIONS)));
}

async function readIndex() {
  const index = JSON.parse(await SecureStore.getItemAsync(INDEX_KEY, OPTIONS)) ?? [];
  if (await readJson(INSTALL_MARKER_KEY)) return index;
  // The iOS Keychain survives an uninstall and AsyncStorage does not, so these entries are a previous install's.
  await replaceIndex(index, []);
  await writeJson(INSTALL_MARKER_KEY, true);
  return [];
}

function removeEntries(isMatchingKey) {
  return runExclusively(async () => {
    const index = await readIndex();
    const remainingEntries = index.filter((entry) => !isMatchingKey(entry.key));
    await replaceIndex(index, remainingEntries);
  });
}

export function getItem(key) {
  return runExclusively(async () => {
    const entry = (await readIndex()).find((candidate) => candidate.key === key);
    if (!entry) return null;
    const chunks = await Promise.all(
      getChunkKeys(entry).map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.join('');
  });
}

export function setItem(key, value) {
  return runExclusively(async () => {
    const index = await readIndex();
    const chunks = value.match(CHUNK_PATTERN) ?? [];
    const newEntry = { key, id: randomUUID(), chunkCount: chunks.length };
    const chunkKeys = getChunkKeys(newEntry);
    await Promise.all(
      chunks.map((chunk, chunkIndex) => SecureStore.setItemAsync(chunkKeys[chunkIndex], chunk, OPTIONS)),
    );
    await replaceIndex(index, [...index.filter((entry) => entry.key !== key), newEntry]);
  });
}

export function removeItem(key) {
  return removeEntries((candidateKey) => candidateKey === key);
}

export function removeKeysWithPrefix(prefix) {
  return removeEntries((key) => key.startsWith(prefix));
}
