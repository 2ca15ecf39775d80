import { Timestamp } from 'firebase-admin/firestore';
import { defineScheduledJob } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { sweepPhotos } from '../reports/photoUploads.js';

const EXPIRING_COLLECTIONS = ['signInCodes', 'rateLimits'];
const PAGE_SIZE = 200;

/** Each page is a transaction, because a request can renew a `rateLimits` document between the read and the delete. */
async function deleteInPages(query) {
  const deletedCount = await runTransaction(query.firestore, async (transaction) => {
    const page = await transaction.get(query.limit(PAGE_SIZE));
    page.forEach((document) => transaction.delete(document.ref));
    return page.size;
  });
  if (deletedCount === PAGE_SIZE) await deleteInPages(query);
}

/** Deletes expired sign-in codes and rate limits, uploads that never became a report, and photos whose removal failed. */
export const deleteExpiredData = defineScheduledJob({
  schedule: 'every 60 minutes',
  options: { timeoutSeconds: 540 },
  async handler(dependencies) {
    const now = Timestamp.fromMillis(dependencies.clock.getNowMs());
    for (const collectionName of EXPIRING_COLLECTIONS) {
      await deleteInPages(dependencies.firestore.collection(collectionName).where('expiresAt', '<=', now));
    }
    await sweepPhotos(dependencies);
  },
});
