import { Timestamp } from 'firebase-admin/firestore';
import { getWeekStartMs } from '../domain/leaderboards.js';
import { calculateLevel, isRankedReason } from '../domain/points.js';

/** Scores take the full `delta`, so spending the balance first does not shield a rank from a penalty or reversal. */
function calculateScores(user, delta, nowMs) {
  const earnedPoints = Math.max(user.earnedPoints + delta, 0);
  const weekStartMs = getWeekStartMs(nowMs);
  // A request received on Sunday can commit after one received on Monday, and must not restore the previous week.
  if (user.weekStartMs > weekStartMs) return { earnedPoints };
  const previousWeeklyPoints = user.weekStartMs === weekStartMs ? user.weeklyPoints : 0;
  return { earnedPoints, weekStartMs, weeklyPoints: previousWeeklyPoints + delta };
}

/**
 * Changes a user's balance, level, leaderboard scores and ledger, and returns the applied delta: `delta` limited so that
 * the balance stays at or above 0, or 0 for a deleted user. No other function changes points.
 *
 * It only writes. Read `userSnapshot` in the same `transaction`, and call it at most once per user in that transaction.
 *
 * @param {'report' | 'confirm_received' | 'removal_penalty' | 'report_deleted' | 'redeem' | 'refund'} change.reason
 * @param {string} change.refId The id of the report or redemption that caused the change.
 */
export function applyPoints(transaction, { userSnapshot, delta, reason, refId, nowMs }) {
  if (!userSnapshot.exists || delta === 0) return 0;
  const user = userSnapshot.data();
  const points = Math.max(user.points + delta, 0);
  const appliedDelta = points - user.points;
  const scores = isRankedReason(reason) ? calculateScores(user, delta, nowMs) : {};

  transaction.update(userSnapshot.ref, { points, level: calculateLevel(points), ...scores });
  transaction.create(userSnapshot.ref.firestore.collection('pointsEntries').doc(), {
    userId: userSnapshot.id,
    delta: appliedDelta,
    reason,
    refId,
    createdAt: Timestamp.fromMillis(nowMs),
  });
  return appliedDelta;
}
