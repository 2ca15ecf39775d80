import { defineCallable } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { codeLookupSchema } from '../domain/redemptionCodes.js';
import { createCodeNotFoundRefusal, findRedemptionByCode, recordUse } from './redemptionDocuments.js';

export const markCodeUsed = defineCallable({
  access: 'moderator',
  schema: codeLookupSchema.extend({ requestId: documentIdSchema }),
  async handler({ input: { code, requestId } }, { firestore, clock }) {
    const { ref: redemptionReference } = await findRedemptionByCode(firestore, code);
    return runTransaction(firestore, async (transaction) => {
      const redemptionSnapshot = await transaction.get(redemptionReference);
      if (!redemptionSnapshot.exists) return createCodeNotFoundRefusal();
      return recordUse(transaction, { redemptionSnapshot, requestId, nowMs: clock.getNowMs() });
    });
  },
});
