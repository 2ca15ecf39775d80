import { isWithinBounds } from '../functions/src/domain/geometry.js';

/**
 * Adds `reports` to `knownReports`. When `reports` holds every active report within `completeBounds`, a known report
 * in those bounds that it lacks has been resolved, and is dropped.
 */
export function mergeReports(knownReports, { reports, completeBounds = null }) {
  const retainedReports = knownReports.filter((report) => !completeBounds || !isWithinBounds(report, completeBounds));
  return [...new Map([...retainedReports, ...reports].map((report) => [report.id, report])).values()];
}
