import { Timestamp } from 'firebase-admin/firestore';
import { defineCallable } from '../core/definitions.js';
import { readRateLimit } from '../core/rateLimit.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { calculateConfirmPoints } from '../domain/points.js';
import { isReportExpired } from '../domain/reports.js';
import { castVoteSchema, FLAG_RATE_LIMIT, getVoteId, VOTE_RATE_LIMIT } from '../domain/votes.js';
import { getAccountEvent, sendAccountEvent } from '../push/accountEvents.js';
import { writeReport } from '../reports/writeReport.js';
import { applyPoints } from '../rewards/applyPoints.js';
import { getConfirmChanges, getDismissChanges, getFlagChanges } from './voteChanges.js';

function getVoteRefusal({ report, previousVote, userId, nowMs }) {
  if (previousVote) {
    return createRefusal('already-exists', 'already_voted', `The caller has already voted "${previousVote.kind}"`);
  }
  if (report?.status !== 'active' || isReportExpired({ expiresAtMs: report.expiresAt?.toMillis() }, nowMs)) {
    return createRefusal('failed-precondition', 'report_ended', 'reportId must identify an active report');
  }
  if (report.authorId === userId) {
    return createRefusal('permission-denied', 'self_vote_forbidden', 'The caller is the author of the report');
  }
  return null;
}

/** Returns the points that one more confirm gives the author: 0 above the cap, or when the account is deleted. */
async function awardConfirmPoints(transaction, { reportSnapshot, firestore, nowMs }) {
  const { authorId, confirmCount } = reportSnapshot.data();
  const delta = calculateConfirmPoints(confirmCount + 1) - calculateConfirmPoints(confirmCount);
  if (delta === 0) return 0;
  const userSnapshot = await transaction.get(firestore.collection('users').doc(authorId));
  return applyPoints(transaction, { userSnapshot, delta, reason: 'confirm_received', refId: reportSnapshot.id, nowMs });
}

/** Awards the author's points for a confirm, and returns the vote's changes to the report. */
async function applyVote(transaction, { kind, flagReason }, { reportSnapshot, firestore, nowMs }) {
  const report = reportSnapshot.data();
  if (kind === 'flag') return getFlagChanges(report, { flagReason, nowMs });
  if (kind === 'dismiss') return getDismissChanges(report, { nowMs });

  const awardedPoints = await awardConfirmPoints(transaction, { reportSnapshot, firestore, nowMs });
  return getConfirmChanges(report, { awardedPoints, nowMs });
}

/** Returns the event for the report's author, null when there is none, or a refusal. */
async function recordVote(transaction, vote, { firestore, clock }) {
  const { reportId, userId, kind } = vote;
  const nowMs = clock.getNowMs();
  const limit = kind === 'flag' ? FLAG_RATE_LIMIT : VOTE_RATE_LIMIT;
  const rateLimit = await readRateLimit(transaction, { ...limit, firestore, subject: userId, nowMs });
  const [voterSnapshot, voteSnapshot, reportSnapshot] = await transaction.getAll(
    firestore.collection('users').doc(userId),
    firestore.collection('votes').doc(getVoteId(vote)),
    firestore.collection('reports').doc(reportId),
  );

  if (!voterSnapshot.exists) return createAccountMissingRefusal();
  const isRetry = voteSnapshot.get('kind') === kind;
  if (isRetry) return null;
  const refusal = getVoteRefusal({ report: reportSnapshot.data(), previousVote: voteSnapshot.data(), userId, nowMs });
  if (refusal) return refusal;
  if (rateLimit.refusal) return rateLimit.refusal;

  const changes = await applyVote(transaction, vote, { reportSnapshot, firestore, nowMs });
  writeReport(transaction, { snapshot: reportSnapshot, changes, nowMs });
  transaction.create(voteSnapshot.ref, { ...vote, createdAt: Timestamp.fromMillis(nowMs) });
  rateLimit.recordEvent();
  return getAccountEvent(reportSnapshot, changes);
}

export const castVote = defineCallable({
  access: 'user',
  schema: castVoteSchema,
  async handler({ input: { reportId, kind, flagReason = null }, uid }, dependencies) {
    const vote = { reportId, userId: uid, kind, ...(kind === 'flag' && { flagReason }) };
    const accountEvent = await runTransaction(dependencies.firestore, (transaction) =>
      recordVote(transaction, vote, dependencies),
    );
    if (accountEvent) await sendAccountEvent(accountEvent, dependencies);
    return {};
  },
});
