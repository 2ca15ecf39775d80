import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { REMOVAL_PENALTY_POINTS } from '../domain/points.js';
import { reportIdSchema } from '../domain/reports.js';
import { createEventFields, getAccountEvent, sendAccountEvent } from '../push/accountEvents.js';
import { queuePhotoRemovals, removeQueuedPhotos } from '../reports/photoRemovals.js';
import { createReportNotFoundRefusal } from '../reports/reportRefusals.js';
import { writeReport } from '../reports/writeReport.js';
import { applyPoints } from '../rewards/applyPoints.js';

const moderateReportSchema = reportIdSchema.extend({
  action: z.enum(['remove', 'keep', 'resolve']),
  // Set by the queue screen, so that a decision made there never overrides another moderator's Keep.
  isQueueDecision: z.boolean().nullish(),
});

/** Remove and Resolve are final. Keep only ends the report's time in the queue. */
function isAlreadyDecided(report, { action, isQueueDecision }) {
  if (action === 'keep' || isQueueDecision) return !report.queuedAt;
  return report.status === 'removed' || report.moderationAction === 'resolve';
}

/** Deducts the author's penalty, queues the photos for removal, and returns the changes to the report. */
async function applyRemoval(transaction, snapshot, { firestore, nowMs }) {
  const { authorId, earnedPoints, photoUrls } = snapshot.data();
  const appliedDelta = applyPoints(transaction, {
    userSnapshot: await transaction.get(firestore.collection('users').doc(authorId)),
    delta: -REMOVAL_PENALTY_POINTS,
    reason: 'removal_penalty',
    refId: snapshot.id,
    nowMs,
  });
  queuePhotoRemovals(transaction, { firestore, photoUrls });
  return {
    status: 'removed',
    photoUrls: [],
    earnedPoints: earnedPoints + appliedDelta,
    ...createEventFields('removed', nowMs),
  };
}

/** Makes the writes that `action` needs outside the report, and returns its changes to the report. */
function applyAction(transaction, snapshot, { action, firestore, nowMs }) {
  if (action === 'remove') return applyRemoval(transaction, snapshot, { firestore, nowMs });
  if (action === 'keep') return { flagCount: 0, flagReasonCounts: {} };
  return snapshot.get('status') === 'active' ? { status: 'resolved', ...createEventFields('resolved', nowMs) } : {};
}

async function recordDecision(transaction, { input, uid }, { firestore, clock }) {
  const { reportId, action } = input;
  const nowMs = clock.getNowMs();
  const [moderatorSnapshot, snapshot] = await transaction.getAll(
    firestore.collection('users').doc(uid),
    firestore.collection('reports').doc(reportId),
  );
  if (!moderatorSnapshot.exists) return createAccountMissingRefusal();
  if (!snapshot.exists) return createReportNotFoundRefusal(reportId);
  const report = snapshot.data();
  if (isAlreadyDecided(report, input)) {
    if (report.moderationAction === action) return {};
    return createRefusal('failed-precondition', 'already_moderated', `Report ${reportId} awaits no decision`);
  }

  const actionChanges = await applyAction(transaction, snapshot, { action, firestore, nowMs });
  const changes = { ...actionChanges, moderationAction: action, queuedAt: null };
  writeReport(transaction, { snapshot, changes, nowMs });
  transaction.create(firestore.collection('moderationLog').doc(), {
    reportId,
    action,
    userId: uid,
    flagCount: report.flagCount,
    createdAt: Timestamp.fromMillis(nowMs),
  });
  return {
    accountEvent: getAccountEvent(snapshot, changes),
    removedPhotoUrls: action === 'remove' ? report.photoUrls : [],
  };
}

export const moderateReport = defineCallable({
  access: 'moderator',
  schema: moderateReportSchema,
  async handler(request, dependencies) {
    const { accountEvent, removedPhotoUrls = [] } = await runTransaction(dependencies.firestore, (transaction) =>
      recordDecision(transaction, request, dependencies),
    );
    await removeQueuedPhotos(removedPhotoUrls, dependencies);
    if (accountEvent) await sendAccountEvent(accountEvent, dependencies);
    return {};
  },
});
