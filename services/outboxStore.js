import { createStore } from 'zustand';
import { DUPLICATE_WINDOW_MS } from '../functions/src/domain/reports.js';
import { getUserKey, readJson, writeJson } from './storage.js';

export function getOutboxKey(uid) {
  return getUserKey(uid, 'outbox');
}

/**
 * Creates the state of one user's Outbox, and the functions that change it and its copy in the phone's storage.
 *
 * - `items`: the unsent items, oldest first
 * - `sentReports`: `{ id, sentAtMs }` of the reports that this phone has filed recently
 * - `sendingItemId` and `lastResult`, which is `{ item, outcome }`, are not stored
 */
export function createOutboxStore(uid, photos) {
  const store = createStore(() => ({
    isLoaded: false,
    items: [],
    sentReports: [],
    sendingItemId: null,
    lastResult: null,
  }));
  const getItem = (itemId) => store.getState().items.find((item) => item.id === itemId);
  const getOtherItems = (itemId) => store.getState().items.filter((item) => item.id !== itemId);

  /** Resolves with whether the change was stored. Losing progress is harmless, because every request is idempotent. */
  function saveState(changes) {
    store.setState(changes);
    const { items, sentReports } = store.getState();
    return writeJson(getOutboxKey(uid), { items, sentReports }).then(
      () => true,
      () => false,
    );
  }

  function updateItems(isMatch, changes) {
    return saveState({ items: store.getState().items.map((item) => (isMatch(item) ? { ...item, ...changes } : item)) });
  }

  return {
    store,
    getItem,
    updateItems,
    updateItem: (itemId, changes) => updateItems((item) => item.id === itemId, changes),

    async loadItems() {
      store.setState({ ...(await readJson(getOutboxKey(uid))), isLoaded: true });
    },

    async addItem(item) {
      if (await saveState({ items: [...getOtherItems(item.id), item] })) return;
      store.setState({ items: getOtherItems(item.id) });
      throw new Error(`Outbox item ${item.id} could not be written to storage`);
    },

    async removeItem(item, { isFiled = false } = {}) {
      const nowMs = Date.now();
      const sentReports = store.getState().sentReports.filter(({ sentAtMs }) => nowMs - sentAtMs < DUPLICATE_WINDOW_MS);
      if (isFiled) sentReports.push({ id: item.id, sentAtMs: nowMs });
      // The photos go last: an item that is still in storage needs them after a restart.
      if (await saveState({ items: getOtherItems(item.id), sentReports })) photos.deletePhotos(item.photoPaths);
    },
  };
}
