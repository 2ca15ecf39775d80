import {
  collection,
  count,
  documentId,
  getAggregateFromServer,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  sum,
  Timestamp,
  where,
} from 'firebase/firestore';
import { convertSnapshot } from './firestoreRecords.js';

const OWN_REPORTS_PAGE_SIZE = 20;

function createOwnReportsQuery(firestore, uid, ...constraints) {
  return query(collection(firestore, 'reports'), where('authorId', '==', uid), ...constraints);
}

/** Returns how many reports `uid` has filed and how many confirms they have received. */
export async function fetchReportTotals(firestore, uid) {
  const aggregations = { reportCount: count(), confirmCount: sum('confirmCount') };
  return (await getAggregateFromServer(createOwnReportsQuery(firestore, uid), aggregations)).data();
}

/** Returns a page of the reports of `uid`, newest first, and the `nextCursor` that continues it, or `null`. */
export async function fetchOwnReportsPage(firestore, uid, cursor) {
  const constraints = [orderBy('createdAt', 'desc'), orderBy(documentId(), 'desc'), limit(OWN_REPORTS_PAGE_SIZE + 1)];
  if (cursor) constraints.push(startAfter(Timestamp.fromMillis(cursor.createdAtMs), cursor.id));
  const snapshot = await getDocsFromServer(createOwnReportsQuery(firestore, uid, ...constraints));

  const reports = snapshot.docs.slice(0, OWN_REPORTS_PAGE_SIZE).map(convertSnapshot);
  if (snapshot.size <= OWN_REPORTS_PAGE_SIZE) return { reports, nextCursor: null };
  const { id, createdAtMs } = reports.at(-1);
  return { reports, nextCursor: { id, createdAtMs } };
}
