import { Timestamp } from 'firebase-admin/firestore';
import { getBoundsAround } from '../domain/geometry.js';
import { DUPLICATE_RADIUS_M, DUPLICATE_WINDOW_MS, findDuplicateReport } from '../domain/reports.js';

/**
 * Returns the stored report that `candidate` would duplicate, or null. The query reads a day's reports of one category
 * in a band of latitude 50 m wide, which needs no special case at geohash cell edges, the antimeridian or the poles.
 */
export async function readDuplicateReport(transaction, { firestore, uid, candidate, nowMs }) {
  const { south, north } = getBoundsAround(candidate, DUPLICATE_RADIUS_M);
  const query = firestore
    .collection('reports')
    .where('category', '==', candidate.category)
    .where('status', '==', 'active')
    .where('lat', '>=', south)
    .where('lat', '<=', north)
    .where('createdAt', '>', Timestamp.fromMillis(nowMs - DUPLICATE_WINDOW_MS))
    .orderBy('lat')
    .orderBy('createdAt');
  const reports = (await transaction.get(query)).docs.map((snapshot) => ({
    ...snapshot.data(),
    id: snapshot.id,
    createdAtMs: snapshot.get('createdAt').toMillis(),
    expiresAtMs: snapshot.get('expiresAt')?.toMillis(),
    isOwnReport: snapshot.get('authorId') === uid,
  }));
  return findDuplicateReport(candidate, reports, nowMs);
}
