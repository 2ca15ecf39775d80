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

    setRecords(records) {
      set({ records });
      return writeRecords(records);
    },

    /** Returns the function that unsubscribes. */
    subscribeToServer() {
      set({ isUnreachable: false });
      readRecords().then((storedRecords) => set(({ records }) => ({ records: records ?? storedRecords })));

      function handleSnapshot({ docs, metadata }) {
        set({ isUnreachable: metadata.fromCache });
        // Offline, Firestore delivers an empty snapshot from its cache, which must not replace the stored copy.
        if (!metadata.fromCache) get().setRecords(docs.map(convertSnapshot));
      }
      const handleError = () => set({ isUnreachable: true });
      return onSnapshot(recordsQuery, { includeMetadataChanges: true }, handleSnapshot, handleError);
    },
  }));
}
