import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { convertSnapshot } from './firestoreRecords.js';

/** The largest limit that `firestore.rules` allows on `publicReports`. */
export const REPORT_QUERY_LIMIT = 200;
/** With a connection too, a new listener's first snapshot can come from the cache, until the server answers. */
const OFFLINE_TIMEOUT_MS = 3000;

/** Creates the query for the active reports of one geohash range. Append `startAfter` to read further pages. */
export function createRangeQuery(firestore, { start, end }) {
  return query(
    collection(firestore, 'publicReports'),
    where('geohash', '>=', start),
    where('geohash', '<=', end),
    orderBy('geohash'),
    limit(REPORT_QUERY_LIMIT),
  );
}

/**
 * Listens to the active reports in geohash `ranges`, and returns the function that unsubscribes. Once the server has
 * answered for every range, each change calls `onChange({ reports, isTruncated })`. Snapshots from Firestore's cache
 * are not passed on, because it answers with empty ones without a connection; if they persist, `onOffline` is called.
 */
export function subscribeToReports(firestore, ranges, { onChange, onOffline, onError }) {
  const snapshotsByRange = new Map();
  let offlineTimeoutId = null;

  function handleSnapshot(range, snapshot) {
    const snapshots = [...snapshotsByRange.set(range, snapshot).values()];
    if (snapshots.length < ranges.length || snapshots.some(({ metadata }) => metadata.fromCache)) {
      offlineTimeoutId ??= setTimeout(() => onOffline?.(), OFFLINE_TIMEOUT_MS);
      return;
    }
    clearTimeout(offlineTimeoutId);
    offlineTimeoutId = null;
    onChange({
      reports: snapshots.flatMap(({ docs }) => docs.map(convertSnapshot)),
      isTruncated: snapshots.some(({ size }) => size === REPORT_QUERY_LIMIT),
    });
  }

  const unsubscribeFunctions = ranges.map((range) =>
    onSnapshot(
      createRangeQuery(firestore, range),
      { includeMetadataChanges: true },
      (snapshot) => handleSnapshot(range, snapshot),
      onError,
    ),
  );
  return () => {
    clearTimeout(offlineTimeoutId);
    // Firestore shares one server listener between equal queries. Deferring lets the caller's next subscription take
    // over the ranges that it keeps, whose reports are then not read again.
    queueMicrotask(() => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()));
  };
}
