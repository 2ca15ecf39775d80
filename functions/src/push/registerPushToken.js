import { defineCallable } from '../core/definitions.js';
import { createAccountMissingRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { pushTokenSchema } from '../domain/push.js';

export const registerPushToken = defineCallable({
  access: 'user',
  schema: pushTokenSchema,
  async handler({ input: { token }, uid }, { firestore, pushSender, logger }) {
    const users = firestore.collection('users');
    await runTransaction(firestore, async (transaction) => {
      const user = await transaction.get(users.doc(uid));
      if (!user.exists) return createAccountMissingRefusal();
      // A user who signed out offline still holds this device's token.
      const holders = await transaction.get(users.where('pushToken', '==', token));
      holders.forEach((holder) => transaction.update(holder.ref, { pushToken: null }));
      transaction.update(user.ref, { pushToken: token });
    });
    await pushSender
      .register(token)
      .catch((error) => logger.warn('PushSender.register failed', { error: error.message }));
    return {};
  },
});
