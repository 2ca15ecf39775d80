import { Timestamp } from 'firebase-admin/firestore';
import { defineScheduledJob } from '../core/definitions.js';
import { readPages } from '../core/paging.js';
import { runTransaction } from '../core/runTransaction.js';
import { createEventFields, getAccountEvent, sendAccountEvent } from '../push/accountEvents.js';
import { writeReport } from '../reports/writeReport.js';

const PAGE_SIZE = 100;

/** Resolves those of `references` that are still active, and returns the events for their authors. */
function resolveReports(references, { firestore, clock }) {
  return runTransaction(firestore, async (transaction) => {
    const nowMs = clock.getNowMs();
    const changes = { status: 'resolved', ...createEventFields('resolved', nowMs) };
    const snapshots = (await transaction.getAll(...references)).filter((report) => report.get('status') === 'active');
    snapshots.forEach((snapshot) => writeReport(transaction, { snapshot, changes, nowMs }));
    return snapshots.map((snapshot) => getAccountEvent(snapshot, changes));
  });
}

export const expireReports = defineScheduledJob({
  schedule: 'every 5 minutes',
  options: { timeoutSeconds: 280 },
  async handler(dependencies) {
    const query = dependencies.firestore
      .collection('reports')
      .where('status', '==', 'active')
      .where('expiresAt', '<=', Timestamp.fromMillis(dependencies.clock.getNowMs()));
    for await (const reports of readPages(query, PAGE_SIZE)) {
      const references = reports.map((report) => report.ref);
      const accountEvents = await resolveReports(references, dependencies);
      await Promise.all(accountEvents.map((event) => sendAccountEvent(event, dependencies)));
    }
  },
});
