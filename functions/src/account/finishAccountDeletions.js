import { defineScheduledJob } from '../core/definitions.js';
import { eraseAccount } from './eraseAccount.js';

export const finishAccountDeletions = defineScheduledJob({
  schedule: 'every 15 minutes',
  options: { timeoutSeconds: 540 },
  async handler(dependencies) {
    const deletions = await dependencies.firestore.collection('accountDeletions').get();
    for (const deletion of deletions.docs) await eraseAccount(deletion, dependencies);
  },
});
