import { getTombstoneReference } from './writeReport.js';

/** Reads the caller and the report. `isSubmitted` is also true for a report that has been deleted since. */
export async function readSubmissionState(transaction, { firestore, uid, reportId }) {
  const [userSnapshot, reportSnapshot, tombstoneSnapshot] = await transaction.getAll(
    firestore.collection('users').doc(uid),
    firestore.collection('reports').doc(reportId),
    getTombstoneReference(firestore, reportId),
  );
  return { userSnapshot, reportSnapshot, isSubmitted: reportSnapshot.exists || tombstoneSnapshot.exists };
}
