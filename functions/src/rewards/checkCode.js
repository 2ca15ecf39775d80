import { defineCallable } from '../core/definitions.js';
import { codeLookupSchema } from '../domain/redemptionCodes.js';
import { createCodeNotFoundRefusal, createCodeQuery, summarizeRedemption } from './redemptionDocuments.js';

export const checkCode = defineCallable({
  access: 'moderator',
  schema: codeLookupSchema,
  async handler({ input: { code } }, { firestore, clock }) {
    const [redemptionSnapshot] = (await createCodeQuery(firestore, code).get()).docs;
    if (!redemptionSnapshot) throw createCodeNotFoundRefusal();
    return summarizeRedemption(redemptionSnapshot.data(), clock.getNowMs());
  },
});
