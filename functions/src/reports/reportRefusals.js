import { createRefusal } from '../core/refusals.js';

export function createReportNotFoundRefusal(reportId) {
  return createRefusal('not-found', 'report_not_found', `Report ${reportId} does not exist`);
}

/** Returns the refusal for a report that is missing or belongs to another user, or null for its author. */
export function getAuthorRefusal(reportSnapshot, uid) {
  if (!reportSnapshot.exists) return createReportNotFoundRefusal(reportSnapshot.id);
  if (reportSnapshot.get('authorId') !== uid) {
    return createRefusal('permission-denied', 'not_author', `Report ${reportSnapshot.id} has another authorId`);
  }
  return null;
}
