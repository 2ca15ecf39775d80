const getStorageKey = (name) => `preview/permission/${name}`;

export async function getPermission(name) {
  const status = localStorage.getItem(getStorageKey(name)) ?? 'granted';
  return { status, canAskAgain: status !== 'denied' };
}

export function requestPermission(name) {
  localStorage.setItem(getStorageKey(name), 'granted');
  return getPermission(name);
}

/** A browser has no system settings to open. */
export async function openSystemSettings() {}
