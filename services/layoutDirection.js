import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { readJson, removeKey, writeJson } from './storage.js';

const RELOAD_ATTEMPT_KEY = 'directionReloadAttempt';

/** Returns whether the running app is laid out right to left. The value changes only with a reload. */
export function isLayoutRtl() {
  return I18nManager.isRTL;
}

/**
 * Sets the layout direction and reloads the app when it changes. A reload can fail to apply the direction, so it is
 * attempted once; `isRestartRequired` is then true.
 */
export async function applyLayoutDirection(isRtl) {
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (isRtl === isLayoutRtl()) {
    await removeKey(RELOAD_ATTEMPT_KEY);
    return { isRestartRequired: false };
  }
  if ((await readJson(RELOAD_ATTEMPT_KEY))?.isRtl === isRtl) return { isRestartRequired: true };
  await writeJson(RELOAD_ATTEMPT_KEY, { isRtl });
  await reloadAppAsync('The layout direction changed');
  return { isRestartRequired: false };
}
