import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { createCouponNotFoundRefusal } from './couponDocuments.js';

/** Retires a coupon or offers it again. Coupons are never deleted, because their codes keep updating the totals. */
export const setCouponActive = defineCallable({
  access: 'moderator',
  schema: z.object({ couponId: documentIdSchema, active: z.boolean() }),
  async handler({ input: { couponId, active } }, { firestore }) {
    const couponSnapshot = await firestore.collection('coupons').doc(couponId).get();
    if (!couponSnapshot.exists) throw createCouponNotFoundRefusal(couponId);
    await couponSnapshot.ref.update({ active });
    return { couponId, active };
  },
});
