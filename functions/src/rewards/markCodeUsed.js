import { defineCallable } from '../core/definitions.js';
import { documentIdSchema } from '../domain/commonSchemas.js';
import { codeLookupSchema } from '../domain/redemptionCodes.js';
import { runCodeTransaction } from './codeLookup.js';
import { recordUse } from './redemptionDocuments.js';

export const markCodeUsed = defineCallable({
  access: 'moderator',
  schema: codeLookupSchema.extend({ requestId: documentIdSchema }),
  handler({ input: { code, requestId } }, { firestore, clock }) {
    return runCodeTransaction(firestore, code, (transaction, redemptionSnapshot) =>
      recordUse(transaction, { redemptionSnapshot, requestId, nowMs: clock.getNowMs() }),
    );
  },
});
