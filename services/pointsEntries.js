import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import { convertSnapshot } from './firestoreRecords.js';

export const POINTS_PAGE_SIZE = 30;

/** Returns one page of a user's ledger, newest first. `cursorEntry` is the last entry of the previous page. */
export async function fetchPointsEntries(firestore, { uid, cursorEntry }) {
  const cursor = cursorEntry ? [startAfter(Timestamp.fromMillis(cursorEntry.createdAtMs), cursorEntry.id)] : [];
  const pageQuery = query(
    collection(firestore, 'pointsEntries'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
    orderBy(documentId(), 'desc'),
    ...cursor,
    limit(POINTS_PAGE_SIZE),
  );
  return (await getDocsFromServer(pageQuery)).docs.map(convertSnapshot);
}
