import { writeInTransactions } from '../core/paging.js';
import { DELETED_AUTHOR_ID } from '../domain/reports.js';
import { queuePhotoRemovals, removeQueuedPhotos } from './photoRemovals.js';
import { removeUploads } from './photoUploads.js';
import { writeReport } from './writeReport.js';

const PAGE_SIZE = 100;

function anonymizeReports(query, dependencies) {
  const { firestore, clock } = dependencies;
  const changes = { authorId: DELETED_AUTHOR_ID, photoUrls: [], earnedPoints: 0 };
  const getPhotoUrls = (snapshot) => snapshot.get('photoUrls');
  return writeInTransactions(query, {
    pageSize: PAGE_SIZE,
    writeDocument(transaction, snapshot) {
      writeReport(transaction, { snapshot, changes, nowMs: clock.getNowMs() });
      queuePhotoRemovals(transaction, { firestore, photoUrls: getPhotoUrls(snapshot) });
    },
    onCommit: (snapshots) => removeQueuedPhotos(snapshots.flatMap(getPhotoUrls), dependencies),
  });
}

/** Erases the photos of `uid`, submitted or not, and detaches their reports from them. Safe to repeat. */
export async function anonymizeUserReports(uid, dependencies) {
  const { firestore } = dependencies;
  await removeUploads(firestore.collection('photoUploads').where('userId', '==', uid), dependencies);
  await anonymizeReports(firestore.collection('reports').where('authorId', '==', uid), dependencies);
}
