import { Timestamp } from 'firebase-admin/firestore';
import { defineCallable } from '../core/definitions.js';
import { createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { isCouponExpired } from '../domain/coupons.js';
import { couponInputSchema } from '../domain/couponSchemas.js';
import { calculateExpiresAtMs } from './couponDocuments.js';

/**
 * Creates or edits the coupon `couponId`. A new coupon starts from a stock of 0. Requests that share an `editId` are
 * attempts at one edit: the stock changes by the `stockDelta` of the last one only.
 */
export const saveCoupon = defineCallable({
  access: 'moderator',
  schema: couponInputSchema.extend({ couponId: documentIdSchema, editId: documentIdSchema }),
  handler({ input: { couponId, editId, stockDelta, ...fields } }, { firestore, clock }) {
    const couponReference = firestore.collection('coupons').doc(couponId);
    const editReference = couponReference.collection('edits').doc(editId);
    const expiresAtMs = calculateExpiresAtMs(fields);
    const nowMs = clock.getNowMs();
    const newCoupon = { active: true, stock: 0, issuedCount: 0, usedCount: 0, createdAt: Timestamp.fromMillis(nowMs) };

    return runTransaction(firestore, async (transaction) => {
      const [couponSnapshot, editSnapshot] = await transaction.getAll(couponReference, editReference);
      const coupon = couponSnapshot.data() ?? newCoupon;

      if (fields.validUntil !== coupon.validUntil && isCouponExpired({ expiresAtMs }, nowMs)) {
        const message = `validUntil must not be in the past, received ${fields.validUntil}`;
        return createRefusal('invalid-argument', 'valid_until_past', message);
      }
      const stock = coupon.stock + stockDelta - (editSnapshot.get('stockDelta') ?? 0);
      if (stock < 0) {
        const message = `stockDelta ${stockDelta} would change the stock from ${coupon.stock} to ${stock}`;
        return createRefusal('failed-precondition', 'negative_stock', message, { stock: coupon.stock });
      }

      transaction.set(couponReference, { ...coupon, ...fields, stock, expiresAtMs });
      transaction.set(editReference, { stockDelta });
      return { couponId, stock };
    });
  },
});
