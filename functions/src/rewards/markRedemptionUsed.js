import { z } from 'zod';
import { defineCallable } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { createCodeNotFoundRefusal } from './codeLookup.js';
import { recordUse } from './redemptionDocuments.js';

/** The owner's "Use now". */
export const markRedemptionUsed = defineCallable({
  access: 'user',
  schema: z.object({ redemptionId: documentIdSchema, requestId: documentIdSchema }),
  handler({ input: { redemptionId, requestId }, uid }, { firestore, clock }) {
    return runTransaction(firestore, async (transaction) => {
      const redemptionSnapshot = await transaction.get(firestore.collection('redemptions').doc(redemptionId));
      if (redemptionSnapshot.get('userId') !== uid) return createCodeNotFoundRefusal();
      return recordUse(transaction, { redemptionSnapshot, requestId, nowMs: clock.getNowMs() });
    });
  },
});
