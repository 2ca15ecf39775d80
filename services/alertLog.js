import { createAlertLog } from '../utils/alertLog.js';
import { getUserKey, readJson, writeJson } from './storage.js';

/**
 * Loads a user's stored AlertLog for the `channel` `proximity` or `drive`. The channels are separate, so that a
 * notification while parked never silences the warning on approach.
 */
export async function loadAlertLog(uid, channel) {
  const key = getUserKey(uid, `alertLog/${channel}`);
  const initialEntries = (await readJson(key)) ?? [];
  return createAlertLog({ initialEntries, onChange: (entries) => writeJson(key, entries) });
}
