import { Filter, Timestamp } from 'firebase-admin/firestore';
import { HEAT_RETENTION_MS } from '../domain/heatmap.js';
import { aggregateCells, createReportCell } from './heatmapCells.js';

function getParentId(tileId) {
  return tileId.slice(0, -1) || null;
}

function writeTile(firestore, tileId, { finerCells, recountAt = null }) {
  const reference = firestore.collection('heatmapTiles').doc(tileId);
  if (finerCells.length === 0) return reference.delete();
  return reference.set({ parentId: getParentId(tileId), cells: aggregateCells(tileId, finerCells), recountAt });
}

/** Returns when the oldest resolved report stops counting, or null when all are active. */
function getRecountTime(reports) {
  const oldestCreatedAtMs = reports
    .filter((report) => report.status === 'resolved')
    .reduce((oldestMs, report) => Math.min(oldestMs, report.createdAt.toMillis()), Infinity);
  return Number.isFinite(oldestCreatedAtMs) ? Timestamp.fromMillis(oldestCreatedAtMs + HEAT_RETENTION_MS) : null;
}

async function recountFinestTile(firestore, tileId, nowMs) {
  const isRecentlyReported = Filter.and(
    Filter.where('status', '==', 'resolved'),
    Filter.where('createdAt', '>', Timestamp.fromMillis(nowMs - HEAT_RETENTION_MS)),
  );
  const snapshot = await firestore
    .collection('reports')
    .where('geohash', '>=', tileId)
    .where('geohash', '<', `${tileId}~`)
    .where(Filter.or(Filter.where('status', '==', 'active'), isRecentlyReported))
    .orderBy('geohash')
    .orderBy('createdAt')
    .select('geohash', 'lat', 'lng', 'category', 'status', 'createdAt')
    .get();
  const reports = snapshot.docs.map((document) => document.data());
  await writeTile(firestore, tileId, { finerCells: reports.map(createReportCell), recountAt: getRecountTime(reports) });
}

async function sumChildTiles(firestore, tileId) {
  const children = await firestore.collection('heatmapTiles').where('parentId', '==', tileId).get();
  await writeTile(firestore, tileId, { finerCells: children.docs.flatMap((child) => child.get('cells')) });
}

async function sumAncestorTiles(firestore, tileIds) {
  const parentIds = [...new Set(tileIds.map(getParentId).filter(Boolean))];
  if (parentIds.length === 0) return;
  await Promise.all(parentIds.map((parentId) => sumChildTiles(firestore, parentId)));
  await sumAncestorTiles(firestore, parentIds);
}

/** Replaces the finest tiles `tileIds` with a count from `reports`, and each coarser tile above them with a new sum. */
export async function recountTiles(firestore, tileIds, nowMs) {
  await Promise.all(tileIds.map((tileId) => recountFinestTile(firestore, tileId, nowMs)));
  await sumAncestorTiles(firestore, tileIds);
}
