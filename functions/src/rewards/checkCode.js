import { defineCallable } from '../core/definitions.js';
import { codeLookupSchema } from '../domain/redemptionCodes.js';
import { findRedemptionByCode } from './codeLookup.js';
import { summarizeRedemption } from './redemptionDocuments.js';

export const checkCode = defineCallable({
  access: 'moderator',
  schema: codeLookupSchema,
  async handler({ input: { code } }, { firestore, clock }) {
    const redemptionSnapshot = await findRedemptionByCode(firestore, code);
    return summarizeRedemption(redemptionSnapshot.data(), clock.getNowMs());
  },
});
