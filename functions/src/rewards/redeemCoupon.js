import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { createRedemptionFields, getRedemptionError } from '../domain/coupons.js';
import { applyPoints } from './applyPoints.js';
import { createCouponNotFoundRefusal, parseCouponSnapshot } from './couponDocuments.js';
import { generateCode } from './generateCode.js';

function getRetryResult(redemption, { uid, couponId }) {
  if (redemption.userId === uid && redemption.couponId === couponId) return { code: redemption.code };
  return createRefusal('already-exists', 'redemption_id_conflict', 'redemptionId belongs to another user or coupon');
}

/** Needs no lock of its own: each sale and cancellation also writes the `users` document, which the caller has locked. */
async function readUserRedemptions(firestore, { uid, couponId }) {
  const query = firestore.collection('redemptions').where('userId', '==', uid).where('couponId', '==', couponId);
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** If the code was ever issued before, `create` fails the whole commit, and the client's retry generates another. */
function reserveCode(transaction, firestore) {
  const code = generateCode();
  transaction.create(firestore.collection('issuedCodes').doc(code), {});
  return code;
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
      const redemptions = coupon.perUserLimit ? await readUserRedemptions(firestore, { uid, couponId }) : [];
      const reason = getRedemptionError({ coupon, points, redemptions, nowMs, expectedCost });
      if (reason)
        return createRefusal('failed-precondition', reason, `Cannot redeem couponId "${couponId}": ${reason}`);

      const code = reserveCode(transaction, firestore);
      const createdAt = Timestamp.fromMillis(nowMs);
      transaction.create(redemptionSnapshot.ref, { ...createRedemptionFields(coupon, code), userId: uid, createdAt });
      transaction.update(couponSnapshot.ref, { stock: coupon.stock - 1, issuedCount: FieldValue.increment(1) });
      applyPoints(transaction, { userSnapshot, delta: -coupon.cost, reason: 'redeem', refId: redemptionId, nowMs });
      return { code };
    });
  },
});
