import {
  createOutboxItem,
  findDueItem,
  getFailureChanges,
  getNextAttemptAtMs,
  RETRY_CHANGES,
} from '../utils/outboxItems.js';
import { subscribeToConnectivity } from './connectivity.js';
import { sendOutboxItem } from './outboxSender.js';
import { createOutboxStore } from './outboxStore.js';
import { fetchIsReportAuthor } from './reportAuthorship.js';

/** Creates the Outbox of `uid`. Between `start` and `stop` it sends one item at a time, oldest first. */
export function createOutbox(uid, { backend, photos }) {
  const { store, getItem, loadItems, addItem, updateItem, updateItems, removeItem } = createOutboxStore(uid, photos);
  let isRunning = false;
  let isOnline = false;
  let loadPromise;
  let syncPromise;
  let retryTimeoutId;
  let unsubscribeFromConnectivity;

  /** A callable runs as whoever is signed in, and a write after sign-out would restore the user's erased data. */
  function isItemCurrent(item) {
    return isRunning && backend.auth.currentUser?.uid === uid && getItem(item.id) !== undefined;
  }

  /** Resolves with whether the report is waiting in this Outbox or has recently left it. */
  async function hasReport(reportId) {
    await loadPromise;
    const { items, sentReports } = store.getState();
    return [...items, ...sentReports].some(({ id }) => id === reportId);
  }

  async function identifyDuplicate(id) {
    const isOwnReport = (await hasReport(id)) || (isOnline && (await fetchIsReportAuthor(backend.firestore, uid, id)));
    return { id, isOwnReport };
  }

  /** Resolves with the `outcome` of one attempt, and with the `changes` to an item that stays in the Outbox. */
  async function attemptItem(item) {
    function callFunction(...callArguments) {
      if (!isItemCurrent(item)) throw new Error(`Outbox item ${item.id} was discarded, or its user signed out`);
      return backend.callFunction(...callArguments);
    }
    const onPhotoUploaded = (uploadedPhotoCount) => isItemCurrent(item) && updateItem(item.id, { uploadedPhotoCount });
    const context = { callFunction, photos, onPhotoUploaded };

    try {
      const { outcome, duplicateId, lastError = null } = await sendOutboxItem(item, context);
      if (outcome !== 'duplicate') return { outcome };
      const duplicate = await identifyDuplicate(duplicateId);
      return { outcome, changes: { status: 'duplicate', duplicate, duplicateAnswer: null, lastError } };
    } catch (error) {
      const changes = getFailureChanges(item, error, { isOnline, nowMs: Date.now() });
      return { outcome: changes.status, changes };
    }
  }

  async function sendItem(item) {
    store.setState({ sendingItemId: item.id });
    const { outcome, changes } = await attemptItem(item);
    store.setState({ sendingItemId: null });
    if (!isItemCurrent(item)) return;
    if (changes) await updateItem(item.id, { ...changes, isDelayed: true });
    else await removeItem(item, { isFiled: outcome === 'filed' });
    store.setState({ lastResult: { item: { ...item, ...changes }, outcome } });
  }

  async function sendDueItems() {
    await Promise.all([loadPromise, backend.auth.authStateReady()]);
    clearTimeout(retryTimeoutId);
    while (isRunning && isOnline && backend.auth.currentUser?.uid === uid) {
      const { items } = store.getState();
      const dueItem = findDueItem(items, Date.now());
      if (!dueItem) return scheduleSync(getNextAttemptAtMs(items));
      await sendItem(dueItem);
    }
  }

  function scheduleSync(timeMs) {
    if (Number.isFinite(timeMs)) retryTimeoutId = setTimeout(syncItems, timeMs - Date.now());
  }

  /** Sends the due items once the previous sync has settled. */
  function syncItems() {
    syncPromise = Promise.allSettled([syncPromise]).then(sendDueItems);
    return syncPromise;
  }

  async function handleConnectivityChange(isNowOnline) {
    const isReconnect = isNowOnline && !isOnline;
    isOnline = isNowOnline;
    if (!isReconnect) return;
    await loadPromise;
    const isBackingOff = (item) => item.status === 'pending' && item.nextAttemptAtMs > 0;
    if (isRunning && store.getState().items.some(isBackingOff)) updateItems(isBackingOff, { nextAttemptAtMs: 0 });
    syncItems();
  }

  function retryItem(item, changes = {}) {
    updateItem(item.id, { ...RETRY_CHANGES, ...changes });
    return syncItems();
  }

  return {
    uid,
    store,
    hasReport,
    identifyDuplicate,
    syncItems,
    retryItem,
    answerDuplicate: (item, duplicateAnswer) => retryItem(item, { duplicateAnswer }),
    discardItem: (item) => removeItem(item),

    retryWithoutPhotos(item) {
      photos.deletePhotos(item.photoPaths);
      return retryItem(item, { photoPaths: [], uploadedPhotoCount: 0 });
    },

    /** Stores `report` (see `createOutboxItem`) and starts sending it. Rejects when the phone's storage fails. */
    async enqueueReport(report) {
      await loadPromise;
      await addItem(createOutboxItem({ ...report, isDelayed: !isOnline }));
      syncItems();
    },

    start() {
      isRunning = true;
      loadPromise = loadItems();
      unsubscribeFromConnectivity = subscribeToConnectivity(handleConnectivityChange);
    },

    stop() {
      isRunning = false;
      isOnline = false;
      clearTimeout(retryTimeoutId);
      unsubscribeFromConnectivity();
    },
  };
}
