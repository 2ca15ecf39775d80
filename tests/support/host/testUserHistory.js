import { randomBytes, randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { REPORT_POINTS } from '../../../functions/src/domain/points.js';
import { writeTestReports } from './testReports.js';

/** Writes `reportCount` reports by `uid`, each with its points entry; the first `photoCount` have one photo each. */
export async function writeUserHistory({ uid, reportCount, photoCount, photoByteCount }, dependencies) {
  const { firestore, mediaStore } = dependencies;
  const photoUrls = [];
  while (photoUrls.length < photoCount) {
    photoUrls.push(await mediaStore.upload(`${randomUUID()}.jpg`, randomBytes(photoByteCount)));
  }

  const fieldsList = Array.from({ length: reportCount }, (_value, index) => ({
    authorId: uid,
    photoUrls: photoUrls.slice(index, index + 1),
    earnedPoints: REPORT_POINTS,
  }));
  const batch = firestore.batch();
  for (const report of await writeTestReports(fieldsList, dependencies)) {
    const entry = { userId: uid, delta: REPORT_POINTS, reason: 'report', refId: report.id, createdAt: Timestamp.now() };
    batch.create(firestore.collection('pointsEntries').doc(), entry);
  }
  await batch.commit();
}
