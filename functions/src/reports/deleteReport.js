import { defineCallable } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { reportIdSchema } from '../domain/reports.js';
import { applyPoints } from '../rewards/applyPoints.js';
import { queuePhotoRemovals, removeQueuedPhotos } from './photoRemovals.js';
import { readSubmissionState } from './readSubmissionState.js';
import { getAuthorRefusal } from './reportRefusals.js';
import { writeTombstone } from './writeReport.js';

/** Deletes the caller's report with its votes, flags and photos, and reverses its points. The daily limit keeps it. */
export const deleteReport = defineCallable({
  access: 'user',
  schema: reportIdSchema,
  async handler({ input: { reportId }, uid }, dependencies) {
    const { firestore, clock } = dependencies;
    const removedPhotoUrls = await runTransaction(firestore, async (transaction) => {
      const { userSnapshot, reportSnapshot, isSubmitted } = await readSubmissionState(transaction, {
        firestore,
        uid,
        reportId,
      });
      const isAlreadyDeleted = isSubmitted && !reportSnapshot.exists;
      if (isAlreadyDeleted) return [];
      const refusal = getAuthorRefusal(reportSnapshot, uid);
      if (refusal) return refusal;
      const votes = await transaction.get(firestore.collection('votes').where('reportId', '==', reportId).select());

      const { earnedPoints, photoUrls } = reportSnapshot.data();
      // `earnedPoints` can be negative after a removal penalty, which a deletion does not refund.
      const delta = earnedPoints > 0 ? -earnedPoints : 0;
      applyPoints(transaction, {
        userSnapshot,
        delta,
        reason: 'report_deleted',
        refId: reportId,
        nowMs: clock.getNowMs(),
      });
      writeTombstone(transaction, reportSnapshot);
      for (const vote of votes.docs) transaction.delete(vote.ref);
      queuePhotoRemovals(transaction, { firestore, photoUrls });
      return photoUrls;
    });
    await removeQueuedPhotos(removedPhotoUrls, dependencies);
    return {};
  },
});
