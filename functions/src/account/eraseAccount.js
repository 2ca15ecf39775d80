import { deleteAuthAccount } from '../auth/authAccounts.js';
import { readPages, writeBatch } from '../core/paging.js';
import { DELETED_AUTHOR_ID } from '../domain/reports.js';
import { anonymizeUserReports } from '../reports/anonymizeUserReports.js';
import { createUserRecordQueries } from './userRecords.js';

const BATCH_SIZE = 400;

async function writeInBatches(query, addWrite) {
  for await (const documents of readPages(query, BATCH_SIZE)) {
    await writeBatch(query.firestore, documents, addWrite);
  }
}

async function eraseUserRecords(user, dependencies) {
  // `anonymizeUserReports` handles `reports` and `photoUploads`, together with their photos.
  const { reports, photoUploads, moderationLog, ...erasedQueries } = createUserRecordQueries(user, dependencies);

  await anonymizeUserReports(user.uid, dependencies);
  await writeInBatches(moderationLog, (batch, { ref }) => batch.update(ref, { userId: DELETED_AUTHOR_ID }));
  for (const query of Object.values(erasedQueries)) {
    await writeInBatches(query, (batch, { ref }) => batch.delete(ref));
  }
}

/**
 * Carries out the `accountDeletions` document `deletion`, and returns whether it finished. Each step is safe to repeat,
 * and the document is deleted last, so `finishAccountDeletions` resumes after any interruption.
 */
export async function eraseAccount(deletion, dependencies) {
  try {
    await deleteAuthAccount(dependencies.auth, deletion.id);
    await eraseUserRecords({ uid: deletion.id, email: deletion.get('email') ?? null }, dependencies);
    await deletion.ref.delete();
    return true;
  } catch (error) {
    dependencies.logger.error('Account deletion failed; it stays in accountDeletions', { error: error.message });
    return false;
  }
}
