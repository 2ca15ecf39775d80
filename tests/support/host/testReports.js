import { randomUUID } from 'node:crypto';
import { SAMPLE_TOWN_CENTER } from '../../../dev/sampleRegion/center.js';
import { createReportFields } from '../../../functions/src/reports/createReportFields.js';
import { writeReport } from '../../../functions/src/reports/writeReport.js';

const DEFAULT_FIELDS = { authorId: 'test-author', category: 'pothole_crack', ...SAMPLE_TOWN_CENTER };
const REPORTS_PER_BATCH = 150;

function addReport(batch, { id = randomUUID(), createdAtMs, ...fields }, { firestore, clock }) {
  const nowMs = clock.getNowMs();
  const defaults = createReportFields({ ...DEFAULT_FIELDS, ...fields, createdAtMs: createdAtMs ?? nowMs });
  const missingSnapshot = { id, ref: firestore.collection('reports').doc(id), data: () => undefined };
  return { id, ...writeReport(batch, { snapshot: missingSnapshot, changes: { ...defaults, ...fields }, nowMs }) };
}

/** Writes a new report for each entry of `fieldsList`, in batches. */
export async function writeTestReports(fieldsList, dependencies) {
  const reports = [];
  for (let startIndex = 0; startIndex < fieldsList.length; startIndex += REPORTS_PER_BATCH) {
    const batch = dependencies.firestore.batch();
    for (const fields of fieldsList.slice(startIndex, startIndex + REPORTS_PER_BATCH)) {
      reports.push(addReport(batch, fields, dependencies));
    }
    await batch.commit();
  }
  return reports;
}
