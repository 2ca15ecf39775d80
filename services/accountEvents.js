import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { convertSnapshot } from './firestoreRecords.js';

/**
 * Calls `onEvent({ type, reportId, category, address })` when a report of `uid` is confirmed, resolved or removed after
 * the first answer from the server. It listens only to the report with the latest event.
 */
export function subscribeToAccountEvents(firestore, uid, onEvent) {
  const reports = collection(firestore, 'reports');
  const latestEventQuery = query(reports, where('authorId', '==', uid), orderBy('lastEventAt', 'desc'), limit(1));
  let latestEventAtMs = null;

  function handleSnapshot(snapshot) {
    if (snapshot.metadata.fromCache) return;
    const [report] = snapshot.docs.map(convertSnapshot);
    const eventAtMs = report?.lastEventAtMs ?? 0;
    latestEventAtMs ??= eventAtMs;
    if (eventAtMs <= latestEventAtMs) return;
    latestEventAtMs = eventAtMs;
    onEvent({ type: report.lastEventType, reportId: report.id, category: report.category, address: report.address });
  }

  // The rules end the listener with an error at sign-out, which needs no handling.
  return onSnapshot(latestEventQuery, { includeMetadataChanges: true }, handleSnapshot, () => {});
}
