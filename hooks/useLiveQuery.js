import { doc, onSnapshot } from 'firebase/firestore';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/ServicesContext.jsx';
import { convertSnapshot } from '../services/firestoreRecords.js';

function useSnapshot(key, createSource) {
  const { firestore } = useServices().backend;
  const [attemptCount, setAttemptCount] = useState(0);
  const [state, setState] = useState({});
  const createCurrentSource = useEffectEvent(() => createSource(firestore));

  useEffect(() => {
    if (!key) return;
    // Without `includeMetadataChanges`, a reconnect with unchanged results emits nothing.
    return onSnapshot(
      createCurrentSource(),
      { includeMetadataChanges: true },
      (snapshot) => setState({ key, attemptCount, snapshot }),
      (error) => setState({ key, attemptCount, error }),
    );
  }, [key, attemptCount]);

  const { snapshot, error } = state.key === key && state.attemptCount === attemptCount ? state : {};
  const isFromCache = snapshot?.metadata.fromCache ?? false;
  return { snapshot, error, isFromCache, retry: () => setAttemptCount(attemptCount + 1) };
}

/**
 * Listens to `createQuery(firestore)` while the string `key` stays the same; a null `key` listens to nothing.
 * Returns `{ records, isFromCache, error, retry }`. `records` is undefined while loading. When `isFromCache` is true
 * the server has not confirmed the result, so an empty one does not mean that nothing exists.
 */
export function useLiveQuery(key, createQuery) {
  const { snapshot, ...state } = useSnapshot(key, createQuery);
  return { ...state, records: snapshot?.docs.map(convertSnapshot) };
}

/** Like `useLiveQuery` for one document. `record` is undefined while loading, and null when it does not exist. */
export function useLiveDocument(documentPath) {
  const { snapshot, ...state } = useSnapshot(documentPath, (firestore) => doc(firestore, documentPath));
  return { ...state, record: snapshot && (snapshot.exists() ? convertSnapshot(snapshot) : null) };
}
