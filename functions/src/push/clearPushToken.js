import { defineCallable } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { pushTokenSchema } from '../domain/push.js';

/** Clears the caller's push token when it equals `token`, so a sign-out on one phone does not silence another. */
export const clearPushToken = defineCallable({
  access: 'user',
  schema: pushTokenSchema,
  async handler({ input: { token }, uid }, { firestore }) {
    await runTransaction(firestore, async (transaction) => {
      const user = await transaction.get(firestore.collection('users').doc(uid));
      if (user.get('pushToken') === token) transaction.update(user.ref, { pushToken: null });
    });
    return {};
  },
});
