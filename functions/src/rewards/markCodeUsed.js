import { defineCallable } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { codeLookupSchema } from '../domain/redemptionCodes.js';
import { createCodeNotFoundRefusal, createCodeQuery, recordUse } from './redemptionDocuments.js';

export const markCodeUsed = defineCallable({
  access: 'moderator',
  schema: codeLookupSchema.extend({ requestId: documentIdSchema }),
  handler({ input: { code, requestId } }, { firestore, clock }) {
    return runTransaction(firestore, async (transaction) => {
      const [redemptionSnapshot] = (await transaction.get(createCodeQuery(firestore, code))).docs;
      if (!redemptionSnapshot) return createCodeNotFoundRefusal();
      return recordUse(transaction, { redemptionSnapshot, requestId, nowMs: clock.getNowMs() });
    });
  },
});
