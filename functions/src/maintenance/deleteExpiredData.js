import { Timestamp } from 'firebase-admin/firestore';
import { defineScheduledJob } from '../core/definitions.js';
import { writeInTransactions } from '../core/paging.js';
import { sweepPhotos } from '../reports/photoUploads.js';

const EXPIRING_COLLECTIONS = ['signInCodes', 'rateLimits'];
const PAGE_SIZE = 200;

/** Each page is a transaction, because a request can renew a `rateLimits` document between the read and the delete. */
function deleteDocuments(query) {
  return writeInTransactions(query, {
    pageSize: PAGE_SIZE,
    writeDocument: (transaction, snapshot) => transaction.delete(snapshot.ref),
  });
}

/** Deletes expired sign-in codes and rate limits, uploads that never became a report, and photos whose removal failed. */
export const deleteExpiredData = defineScheduledJob({
  schedule: 'every 60 minutes',
  options: { timeoutSeconds: 540 },
  async handler(dependencies) {
    const now = Timestamp.fromMillis(dependencies.clock.getNowMs());
    for (const collectionName of EXPIRING_COLLECTIONS) {
      await deleteDocuments(dependencies.firestore.collection(collectionName).where('expiresAt', '<=', now));
    }
    await sweepPhotos(dependencies);
  },
});
