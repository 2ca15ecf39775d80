import { doc, getDoc } from 'firebase/firestore';
import pTimeout from 'p-timeout';

const LOOKUP_TIMEOUT_MS = 2000;

/** Resolves with whether `uid` is known to be the report's author. The rules deny the read to other users. */
export function fetchIsReportAuthor(firestore, uid, reportId) {
  return pTimeout(getDoc(doc(firestore, 'reports', reportId)), { milliseconds: LOOKUP_TIMEOUT_MS }).then(
    (snapshot) => snapshot.get('authorId') === uid,
    () => false,
  );
}
