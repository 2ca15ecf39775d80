import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { createRedemptionFields, getRedemptionError } from '../domain/coupons.js';
import { applyPoints } from './applyPoints.js';
import { createCouponNotFoundRefusal, parseCouponSnapshot } from './couponDocuments.js';
import { generateCode } from './generateCode.js';

const MAX_ATTEMPT_COUNT = 25;

function getRetryResult(redemption, { uid, couponId }) {
  if (redemption.userId === uid && redemption.couponId === couponId) return { code: redemption.code };
  return createRefusal('already-exists', 'redemption_id_conflict', 'redemptionId belongs to another user or coupon');
}

/** Needs no lock of its own: each redemption and cancellation also writes `users/{uid}`, which the caller has locked. */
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

async function recordRedemption(transaction, { redemptionId, couponId, expectedCost, uid }, { firestore, clock }) {
  const [redemptionSnapshot, userSnapshot] = await transaction.getAll(
    firestore.collection('redemptions').doc(redemptionId),
    firestore.collection('users').doc(uid),
  );
  if (!userSnapshot.exists) return createAccountMissingRefusal();
  if (redemptionSnapshot.exists) return getRetryResult(redemptionSnapshot.data(), { uid, couponId });

  // Simultaneous buyers who all hold a read lock on the coupon deadlock. It is read without a lock instead, and the
  // `lastUpdateTime` precondition fails the commit if it has changed since, so one buyer always succeeds.
  const couponSnapshot = await firestore.collection('coupons').doc(couponId).get();
  if (!couponSnapshot.exists) return createCouponNotFoundRefusal(couponId);

  const nowMs = clock.getNowMs();
  const coupon = parseCouponSnapshot(couponSnapshot);
  const redemptions = coupon.perUserLimit ? await readUserRedemptions(firestore, { uid, couponId }) : [];
  const reason = getRedemptionError({ coupon, points: userSnapshot.get('points'), redemptions, nowMs, expectedCost });
  if (reason) return createRefusal('failed-precondition', reason, `Cannot redeem couponId "${couponId}": ${reason}`);

  const code = reserveCode(transaction, firestore);
  const createdAt = Timestamp.fromMillis(nowMs);
  const couponChanges = { stock: coupon.stock - 1, issuedCount: FieldValue.increment(1) };
  transaction.update(couponSnapshot.ref, couponChanges, { lastUpdateTime: couponSnapshot.updateTime });
  transaction.create(redemptionSnapshot.ref, { ...createRedemptionFields(coupon, code), userId: uid, createdAt });
  applyPoints(transaction, { userSnapshot, delta: -coupon.cost, reason: 'redeem', refId: redemptionId, nowMs });
  return { code };
}

export const redeemCoupon = defineCallable({
  access: 'user',
  schema: z.object({ redemptionId: documentIdSchema, couponId: documentIdSchema, expectedCost: z.int().positive() }),
  async handler({ input, uid }, dependencies) {
    const runAttempt = (transaction) => recordRedemption(transaction, { ...input, uid }, dependencies);
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      try {
        return await runTransaction(dependencies.firestore, runAttempt);
      } catch (error) {
        if (error.code !== GrpcStatus.FAILED_PRECONDITION) throw error;
      }
    }
    const message = `couponId "${input.couponId}" changed during each of ${MAX_ATTEMPT_COUNT} attempts`;
    throw createRefusal('aborted', 'server_busy', message);
  },
});
