import { Timestamp } from 'firebase-admin/firestore';
import ngeohash from 'ngeohash';
import { GEOHASH_PRECISION, getExpiresAtMs } from '../domain/reports.js';

/** Returns the fields of a new, active `reports` document. `writeReport` adds `updatedAt`. */
export function createReportFields({ authorId, category, lat, lng, createdAtMs }) {
  const expiresAtMs = getExpiresAtMs(category, createdAtMs);
  return {
    authorId,
    category,
    lat,
    lng,
    geohash: ngeohash.encode(lat, lng, GEOHASH_PRECISION),
    address: null,
    note: null,
    photoUrls: [],
    status: 'active',
    confirmCount: 0,
    dismissCount: 0,
    flagCount: 0,
    earnedPoints: 0,
    createdAt: Timestamp.fromMillis(createdAtMs),
    expiresAt: expiresAtMs === null ? null : Timestamp.fromMillis(expiresAtMs),
    lastConfirmedAt: null,
  };
}
