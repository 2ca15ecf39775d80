import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { defineCallable } from '../core/definitions.js';
import { codeLookupSchema } from '../domain/redemptionCodes.js';
import { applyPoints } from './applyPoints.js';
import { runCodeTransaction } from './codeLookup.js';
import { createStatusRefusal, summarizeRedemption } from './redemptionDocuments.js';

/** Cancels an unused code, expired or not: refunds the cost that was paid and returns the unit to stock. */
export const cancelCode = defineCallable({
  access: 'moderator',
  schema: codeLookupSchema,
  handler({ input: { code } }, { firestore, clock }) {
    return runCodeTransaction(firestore, code, async (transaction, redemptionSnapshot) => {
      const nowMs = clock.getNowMs();
      const redemption = redemptionSnapshot.data();
      if (redemption.status === 'cancelled') return summarizeRedemption(redemption, nowMs);
      if (redemption.status === 'used') return createStatusRefusal(redemption, nowMs);

      const userSnapshot = await transaction.get(firestore.collection('users').doc(redemption.userId));
      const changes = { status: 'cancelled', cancelledAt: Timestamp.fromMillis(nowMs) };
      transaction.update(redemptionSnapshot.ref, changes);
      transaction.update(firestore.collection('coupons').doc(redemption.couponId), {
        stock: FieldValue.increment(1),
        issuedCount: FieldValue.increment(-1),
      });
      const refId = redemptionSnapshot.id;
      applyPoints(transaction, { userSnapshot, delta: redemption.cost, reason: 'refund', refId, nowMs });
      return summarizeRedemption({ ...redemption, ...changes }, nowMs);
    });
  },
});
