import { defineCallable } from '../core/definitions.js';
import { runTransaction } from '../core/runTransaction.js';
import { updateReportNoteSchema } from '../domain/reports.js';
import { getAuthorRefusal } from './reportRefusals.js';
import { writeReport } from './writeReport.js';

export const updateReportNote = defineCallable({
  access: 'user',
  schema: updateReportNoteSchema,
  handler({ input: { reportId, note }, uid }, { firestore, clock }) {
    return runTransaction(firestore, async (transaction) => {
      const snapshot = await transaction.get(firestore.collection('reports').doc(reportId));
      const refusal = getAuthorRefusal(snapshot, uid);
      if (refusal) return refusal;
      writeReport(transaction, { snapshot, changes: { note }, nowMs: clock.getNowMs() });
      return {};
    });
  },
});
