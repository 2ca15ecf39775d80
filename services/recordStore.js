import { onSnapshot } from 'firebase/firestore';
import { createStore } from 'zustand';
import { convertSnapshot } from './firestoreRecords.js';

/**
 * Creates a store of the results of `recordsQuery` that also works offline, from the copy that `writeRecords` stored.
 * `records` is null until either source delivers. `isUnreachable` is true while the server does not answer.
 */
export function createRecordStore({ recordsQuery, readRecords, writeRecords }) {
  return createStore((set, get) => ({
    records: null,
    isUnreachable: false,
    isSubscribed: false,

    async setRecords(records) {
      // A response that arrives after sign-out must not put the erased records back on the phone.
      if (!get().isSubscribed) return;
      set({ records });
      await writeRecords(records);
    },

    /** Returns the function that unsubscribes. */
    subscribeToServer() {
      set({ isUnreachable: false, isSubscribed: true });
      readRecords().then((storedRecords) => set(({ records }) => ({ records: records ?? storedRecords })));

      function handleSnapshot({ docs, metadata }) {
        set({ isUnreachable: metadata.fromCache });
        // Offline, Firestore delivers an empty snapshot from its cache, which must not replace the stored copy.
        if (!metadata.fromCache) get().setRecords(docs.map(convertSnapshot));
      }
      const handleError = () => set({ isUnreachable: true });
      const removeListener = onSnapshot(recordsQuery, { includeMetadataChanges: true }, handleSnapshot, handleError);

      return () => {
        removeListener();
        set({ isSubscribed: false });
      };
    },
  }));
}
