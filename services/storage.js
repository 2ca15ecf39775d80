import AsyncStorage from '@react-native-async-storage/async-storage';

/** Returns the storage key of a value that belongs to one user. Signing out removes every such key. */
export function getUserKey(uid, name) {
  return `user/${uid}/${name}`;
}

/** Returns the stored value, or `null` when `key` has none. */
export async function readJson(key) {
  return JSON.parse(await AsyncStorage.getItem(key));
}

export function writeJson(key, value) {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeKey(key) {
  return AsyncStorage.removeItem(key);
}

export async function listKeysWithPrefix(prefix) {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

export async function removeKeysWithPrefix(prefix) {
  const keys = await listKeysWithPrefix(prefix);
  await Promise.all(keys.map(removeKey));
}
