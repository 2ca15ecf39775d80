import { runTransaction } from '../core/runTransaction.js';
import { DELETED_AUTHOR_ID } from '../domain/reports.js';
import { queuePhotoRemovals, removeQueuedPhotos } from './photoRemovals.js';
import { removeUploads } from './photoUploads.js';
import { writeReport } from './writeReport.js';

const PAGE_SIZE = 100;

async function anonymizeReports(query, dependencies) {
  const { firestore, clock } = dependencies;
  const reports = await runTransaction(firestore, async (transaction) => {
    const snapshots = (await transaction.get(query.limit(PAGE_SIZE))).docs;
    for (const snapshot of snapshots) {
      const changes = { authorId: DELETED_AUTHOR_ID, photoUrls: [], earnedPoints: 0 };
      writeReport(transaction, { snapshot, changes, nowMs: clock.getNowMs() });
      queuePhotoRemovals(transaction, { firestore, photoUrls: snapshot.get('photoUrls') });
    }
    return snapshots;
  });
  const photoUrls = reports.flatMap((report) => report.get('photoUrls'));
  await removeQueuedPhotos(photoUrls, dependencies);
  if (reports.length === PAGE_SIZE) await anonymizeReports(query, dependencies);
}

/** Erases the photos of `uid`, submitted or not, and detaches their reports from them. Safe to repeat. */
export async function anonymizeUserReports(uid, dependencies) {
  const { firestore } = dependencies;
  await removeUploads(firestore.collection('photoUploads').where('userId', '==', uid), dependencies);
  await anonymizeReports(firestore.collection('reports').where('authorId', '==', uid), dependencies);
}
