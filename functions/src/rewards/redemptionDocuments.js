import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createRefusal } from '../core/refusals.js';
import { getRedemptionStatus } from '../domain/coupons.js';

const REFUSAL_REASON_BY_STATUS = { used: 'code_already_used', cancelled: 'code_cancelled', expired: 'code_expired' };

/** Returns the fields that the code callables respond with. They omit `userId`: no user sees another's uid. */
export function summarizeRedemption(redemption, nowMs) {
  const { code, couponId, title, terms, partner, category, cost, validUntil } = redemption;
  return {
    code,
    couponId,
    title,
    terms,
    partner,
    category,
    cost,
    validUntil,
    status: getRedemptionStatus(redemption, nowMs),
    createdAtMs: redemption.createdAt.toMillis(),
    usedAtMs: redemption.usedAt?.toMillis() ?? null,
    cancelledAtMs: redemption.cancelledAt?.toMillis() ?? null,
  };
}

/** Creates the refusal for a redemption that is used, cancelled or expired. */
export function createStatusRefusal(redemption, nowMs) {
  const { status, usedAtMs } = summarizeRedemption(redemption, nowMs);
  const message = `The redemption has status "${status}"`;
  return createRefusal('failed-precondition', REFUSAL_REASON_BY_STATUS[status], message, { usedAtMs });
}

/**
 * Marks a ready redemption used, and returns its summary or a refusal. `requestId` tells a retry, which succeeds again,
 * from a second use, which is refused.
 */
export function recordUse(transaction, { redemptionSnapshot, requestId, nowMs }) {
  const redemption = redemptionSnapshot.data();
  if (redemption.useRequestId === requestId) return summarizeRedemption(redemption, nowMs);
  if (getRedemptionStatus(redemption, nowMs) !== 'ready') return createStatusRefusal(redemption, nowMs);

  const changes = { status: 'used', usedAt: Timestamp.fromMillis(nowMs), useRequestId: requestId };
  const couponReference = redemptionSnapshot.ref.firestore.collection('coupons').doc(redemption.couponId);
  transaction.update(redemptionSnapshot.ref, changes);
  transaction.update(couponReference, { usedCount: FieldValue.increment(1) });
  return summarizeRedemption({ ...redemption, ...changes }, nowMs);
}
