import { GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import { DELETED_AUTHOR_ID } from '../domain/reports.js';
import { markHeatmapChange } from '../heatmap/markHeatmapChange.js';

/** Rules cannot hide a field, and a public `authorId` would let anyone reconstruct a person's movements. */
const PUBLIC_FIELDS = [
  'category',
  'lat',
  'lng',
  'geohash',
  'address',
  'note',
  'photoUrls',
  'status',
  'confirmCount',
  'dismissCount',
  'createdAt',
  'expiresAt',
  'lastConfirmedAt',
];

function createPublicCopy(report) {
  const publicEntries = PUBLIC_FIELDS.map((field) => [field, report[field] ?? null]);
  return { ...Object.fromEntries(publicEntries), isAuthorDeleted: report.authorId === DELETED_AUTHOR_ID };
}

function getPublicReference(snapshot) {
  return snapshot.ref.firestore.collection('publicReports').doc(snapshot.id);
}

/**
 * Applies `changes` to a report, keeps a public copy for as long as it is active, and returns its new fields.
 * It only writes: read `snapshot` from `reports` in the same `transaction`. `changes` holds plain values, no FieldValue.
 */
export function writeReport(transaction, { snapshot, changes, nowMs }) {
  const previousReport = snapshot.data();
  const report = { ...previousReport, ...changes, updatedAt: Timestamp.fromMillis(nowMs) };

  transaction.set(snapshot.ref, report);
  if (report.status === 'active') transaction.set(getPublicReference(snapshot), createPublicCopy(report));
  else transaction.delete(getPublicReference(snapshot));
  if (report.status !== previousReport?.status) {
    markHeatmapChange(transaction, { firestore: snapshot.ref.firestore, geohash: report.geohash });
  }
  return report;
}

/**
 * Sets the address of a report and of its public copy, where they still exist. It reads nothing: a transaction would
 * deadlock with a simultaneous vote. `reports` goes first, so that a `writeReport` in between publishes the address too.
 */
export async function updateAddress(snapshot, address) {
  try {
    await snapshot.ref.update({ address });
    await getPublicReference(snapshot).update({ address });
  } catch (error) {
    if (error.code !== GrpcStatus.NOT_FOUND) throw error;
  }
}

/** An empty `reportTombstones` document keeps the id of a deleted report, so that a late retry does not restore it. */
export function getTombstoneReference(firestore, reportId) {
  return firestore.collection('reportTombstones').doc(reportId);
}

/** Replaces a report and its public copy with a tombstone. */
export function writeTombstone(transaction, snapshot) {
  const { firestore } = snapshot.ref;
  transaction.delete(snapshot.ref);
  transaction.delete(getPublicReference(snapshot));
  transaction.set(getTombstoneReference(firestore, snapshot.id), {});
  markHeatmapChange(transaction, { firestore, geohash: snapshot.get('geohash') });
}
