import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { getRedemptionError } from '../domain/coupons.js';
import { applyPoints } from './applyPoints.js';
import { createCouponNotFoundRefusal, parseCouponSnapshot } from './couponDocuments.js';
import { generateCode } from './generateCode.js';
import { createCodeQuery } from './redemptionDocuments.js';

/** A redemption keeps these coupon fields as they were at the sale. */
const COPIED_FIELDS = ['title', 'terms', 'partner', 'category', 'cost', 'validUntil', 'expiresAtMs', 'branches'];

function createRedemption({ coupon, uid, code, nowMs }) {
  return {
    ...Object.fromEntries(COPIED_FIELDS.map((field) => [field, coupon[field]])),
    userId: uid,
    couponId: coupon.id,
    code,
    status: 'ready',
    createdAt: Timestamp.fromMillis(nowMs),
  };
}

function getRetryResult(redemption, { uid, couponId }) {
  if (redemption.userId === uid && redemption.couponId === couponId) return { code: redemption.code };
  return createRefusal('already-exists', 'redemption_id_conflict', 'redemptionId belongs to another user or coupon');
}

async function readUserRedemptions(transaction, { firestore, uid, couponId }) {
  const query = firestore.collection('redemptions').where('userId', '==', uid).where('couponId', '==', couponId);
  return (await transaction.get(query)).docs.map((snapshot) => snapshot.data());
}

async function generateUniqueCode(transaction, firestore) {
  const code = generateCode();
  const matches = await transaction.get(createCodeQuery(firestore, code));
  return matches.empty ? code : generateUniqueCode(transaction, firestore);
}

export const redeemCoupon = defineCallable({
  access: 'user',
  schema: z.object({ redemptionId: documentIdSchema, couponId: documentIdSchema, expectedCost: z.int().positive() }),
  handler({ input: { redemptionId, couponId, expectedCost }, uid }, { firestore, clock }) {
    return runTransaction(firestore, async (transaction) => {
      const [redemptionSnapshot, userSnapshot, couponSnapshot] = await transaction.getAll(
        firestore.collection('redemptions').doc(redemptionId),
        firestore.collection('users').doc(uid),
        firestore.collection('coupons').doc(couponId),
      );
      if (!userSnapshot.exists) return createAccountMissingRefusal();
      if (redemptionSnapshot.exists) return getRetryResult(redemptionSnapshot.data(), { uid, couponId });
      if (!couponSnapshot.exists) return createCouponNotFoundRefusal(couponId);

      const nowMs = clock.getNowMs();
      const coupon = parseCouponSnapshot(couponSnapshot);
      const points = userSnapshot.get('points');
      const redemptions = coupon.perUserLimit
        ? await readUserRedemptions(transaction, { firestore, uid, couponId })
        : [];
      const reason = getRedemptionError({ coupon, points, redemptions, nowMs, expectedCost });
      if (reason)
        return createRefusal('failed-precondition', reason, `Cannot redeem couponId "${couponId}": ${reason}`);

      const code = await generateUniqueCode(transaction, firestore);
      transaction.create(redemptionSnapshot.ref, createRedemption({ coupon, uid, code, nowMs }));
      transaction.update(couponSnapshot.ref, { stock: coupon.stock - 1, issuedCount: FieldValue.increment(1) });
      applyPoints(transaction, { userSnapshot, delta: -coupon.cost, reason: 'redeem', refId: redemptionId, nowMs });
      return { code };
    });
  },
});
