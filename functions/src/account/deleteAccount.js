import { Timestamp } from 'firebase-admin/firestore';
import { z } from 'zod';
import { readAuthAccount } from '../auth/authAccounts.js';
import { defineCallable } from '../core/definitions.js';
import { eraseAccount } from './eraseAccount.js';

/**
 * Records the deletion and removes the profile in one commit. Every transaction that writes about a user reads that
 * profile, so a request in flight either commits before this and is erased, or is refused.
 */
async function recordDeletion(uid, { auth, firestore, clock }) {
  const reference = firestore.collection('accountDeletions').doc(uid);
  // A repeated call finds no Auth account, and must keep the address that the first call recorded.
  const { email } = await readAuthAccount(auth, uid);
  await firestore
    .batch()
    .set(reference, { requestedAt: Timestamp.fromMillis(clock.getNowMs()), ...(email && { email }) }, { merge: true })
    .delete(firestore.collection('users').doc(uid))
    .commit();
  return reference.get();
}

/** Returns `isComplete: false` when the account is closed but `finishAccountDeletions` still has records to erase. */
export const deleteAccount = defineCallable({
  access: 'token',
  schema: z.object({}),
  options: { timeoutSeconds: 540 },
  async handler({ uid }, dependencies) {
    const deletion = await recordDeletion(uid, dependencies);
    return { isComplete: await eraseAccount(deletion, dependencies) };
  },
});
