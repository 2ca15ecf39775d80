import { millisecondsInDay } from 'date-fns/constants';
import { Timestamp } from 'firebase-admin/firestore';
import { runTransaction } from '../core/runTransaction.js';
import { queuePhotoRemovals, removeQueuedPhotos } from './photoRemovals.js';

// A `photoUploads` document is `{ userId, reportId, photoIndex, url, createdAt }`. It exists from `uploadPhoto` until
// `submitReport` moves its URL into the report.

const UPLOAD_RETENTION_MS = millisecondsInDay;
const PAGE_SIZE = 100;

export function getUploadReference(firestore, { userId, reportId, photoIndex }) {
  return firestore.collection('photoUploads').doc(`${reportId}_${userId}_${photoIndex}`);
}

/** Deletes the `photoUploads` documents that match `query`, and their photos. */
export async function removeUploads(query, dependencies) {
  const { firestore } = dependencies;
  const photoUrls = await runTransaction(firestore, async (transaction) => {
    const uploads = (await transaction.get(query.limit(PAGE_SIZE))).docs;
    const urls = uploads.map((upload) => upload.get('url'));
    for (const upload of uploads) transaction.delete(upload.ref);
    queuePhotoRemovals(transaction, { firestore, photoUrls: urls });
    return urls;
  });
  await removeQueuedPhotos(photoUrls, dependencies);
  if (photoUrls.length === PAGE_SIZE) await removeUploads(query, dependencies);
}

async function retryQueuedRemovals(query, dependencies) {
  const removals = (await query.limit(PAGE_SIZE).get()).docs;
  const photoUrls = removals.map((removal) => removal.get('url'));
  await removeQueuedPhotos(photoUrls, dependencies);
  if (removals.length === PAGE_SIZE) await retryQueuedRemovals(query.startAfter(removals.at(-1)), dependencies);
}

/** Retries failed photo removals, and removes the uploads that did not become a report within a day. */
export async function sweepPhotos(dependencies) {
  const { firestore, clock } = dependencies;
  const retentionStart = Timestamp.fromMillis(clock.getNowMs() - UPLOAD_RETENTION_MS);
  await retryQueuedRemovals(firestore.collection('photoRemovals'), dependencies);
  await removeUploads(firestore.collection('photoUploads').where('createdAt', '<=', retentionStart), dependencies);
}
