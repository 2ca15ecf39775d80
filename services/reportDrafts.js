import { isDraftStarted } from '../utils/reportDraft.js';
import { getUserKey, readJson, removeKey, writeJson } from './storage.js';

const getDraftKey = (uid) => getUserKey(uid, 'reportDraft');

/** Resolves with the draft that was open when the app last ended, or with null. */
export async function readDraft(outbox) {
  const draft = await readJson(getDraftKey(outbox.uid));
  // The app can end after the Outbox has stored a report and before its draft is removed.
  return draft && !(await outbox.hasReport(draft.id)) ? draft : null;
}

export function removeDraft(uid) {
  return removeKey(getDraftKey(uid));
}

export function saveDraft(uid, draft) {
  return isDraftStarted(draft) ? writeJson(getDraftKey(uid), draft) : removeDraft(uid);
}
