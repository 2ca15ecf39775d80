import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { writeInTransactions } from '../core/paging.js';
import { queuePhotoRemovals, removeQueuedPhotos, retryQueuedRemovals } from './photoRemovals.js';

// A `photoUploads` document is `{ userId, reportId, photoIndex, url, createdAt }`. It exists from `uploadPhoto` until
// `submitReport` moves its URL into the report.

const UPLOAD_RETENTION_MS = millisecondsInDay;
const PAGE_SIZE = 100;

export function getUploadReference(firestore, { userId, reportId, photoIndex }) {
  return firestore.collection('photoUploads').doc(`${reportId}_${userId}_${photoIndex}`);
}

/** Deletes the `photoUploads` documents that match `query`, and their photos. */
export function removeUploads(query, dependencies) {
  const getUrl = (upload) => upload.get('url');
  return writeInTransactions(query, {
    pageSize: PAGE_SIZE,
    writeDocument(transaction, upload) {
      transaction.delete(upload.ref);
      queuePhotoRemovals(transaction, { firestore: query.firestore, photoUrls: [getUrl(upload)] });
    },
    onCommit: (uploads) => removeQueuedPhotos(uploads.map(getUrl), dependencies),
  });
}

/** Retries failed photo removals, and removes the uploads that did not become a report within a day. */
export async function sweepPhotos(dependencies) {
  const { firestore, clock } = dependencies;
  const retentionStart = Timestamp.fromMillis(clock.getNowMs() - UPLOAD_RETENTION_MS);
  await retryQueuedRemovals(dependencies);
  await removeUploads(firestore.collection('photoUploads').where('createdAt', '<=', retentionStart), dependencies);
}
