import { Filter, Timestamp } from 'firebase-admin/firestore';
import { groupByKey, sortByValue } from '../core/collections.js';
import { HEAT_RETENTION_MS, TILE_PRECISIONS } from '../domain/heatmap.js';
import { aggregateCells, createReportCell } from './heatmapCells.js';
import { getSubtileId } from './markHeatmapChange.js';

/** When more of a tile's 32 subtiles have changed, one query recounts the whole tile. */
const MAX_SUBTILE_QUERY_COUNT = 16;

function getParentId(tileId) {
  return tileId.slice(0, -1) || null;
}

function getTileReference(firestore, tileId) {
  return firestore.collection('heatmapTiles').doc(tileId);
}

function writeTile(reference, { finerCells, ...fields }) {
  if (finerCells.length === 0) return reference.delete();
  return reference.set({
    ...fields,
    parentId: getParentId(reference.id),
    cells: aggregateCells(reference.id, finerCells),
  });
}

/** Returns the reports that have heat weight and whose geohash starts with `prefix`. */
async function readWeightedReports(firestore, prefix, nowMs) {
  const isRecentlyReported = Filter.and(
    Filter.where('status', '==', 'resolved'),
    Filter.where('createdAt', '>', Timestamp.fromMillis(nowMs - HEAT_RETENTION_MS)),
  );
  const snapshot = await firestore
    .collection('reports')
    .where('geohash', '>=', prefix)
    .where('geohash', '<', `${prefix}~`)
    .where(Filter.or(Filter.where('status', '==', 'active'), isRecentlyReported))
    .orderBy('geohash')
    .orderBy('createdAt')
    .select('geohash', 'lat', 'lng', 'category', 'status', 'createdAt')
    .get();
  return snapshot.docs.map((document) => document.data());
}

/** Returns `[{ subtileId, dueAtMs }]`: when the oldest resolved report of each subtile stops counting. */
function scheduleRecounts(reports) {
  const resolvedReports = reports.filter((report) => report.status === 'resolved');
  const reportsBySubtileId = groupByKey(resolvedReports, (report) => getSubtileId(report.geohash));
  return Array.from(reportsBySubtileId, ([subtileId, subtileReports]) => {
    const [oldestReport] = sortByValue(subtileReports, (report) => report.createdAt.toMillis());
    return { subtileId, dueAtMs: oldestReport.createdAt.toMillis() + HEAT_RETENTION_MS };
  });
}

/** Replaces the part of the finest tile `tileId` that lies in `subtileIds`, and keeps the rest. */
async function recountFinestTile(firestore, { tileId, subtileIds, nowMs }) {
  const prefixes = subtileIds.length > MAX_SUBTILE_QUERY_COUNT ? [tileId] : subtileIds;
  const isKept = (geohash) => !prefixes.some((prefix) => geohash.startsWith(prefix));
  const tile = await getTileReference(firestore, tileId).get();
  const { cells = [], scheduledRecounts = [] } = tile.data() ?? {};
  const reports = (await Promise.all(prefixes.map((prefix) => readWeightedReports(firestore, prefix, nowMs)))).flat();

  const recounts = [...scheduledRecounts.filter(({ subtileId }) => isKept(subtileId)), ...scheduleRecounts(reports)];
  const dueTimesMs = recounts.map((recount) => recount.dueAtMs);
  await writeTile(tile.ref, {
    finerCells: [...cells.filter(({ geohash }) => isKept(geohash)), ...reports.map(createReportCell)],
    scheduledRecounts: recounts,
    recountAt: recounts.length > 0 ? Timestamp.fromMillis(Math.min(...dueTimesMs)) : null,
  });
}

async function sumChildTiles(firestore, tileId) {
  const children = await firestore.collection('heatmapTiles').where('parentId', '==', tileId).get();
  const finerCells = children.docs.flatMap((child) => child.get('cells'));
  await writeTile(getTileReference(firestore, tileId), { finerCells });
}

async function sumAncestorTiles(firestore, tileIds) {
  const parentIds = [...new Set(tileIds.map(getParentId).filter(Boolean))];
  if (parentIds.length === 0) return;
  await Promise.all(parentIds.map((parentId) => sumChildTiles(firestore, parentId)));
  await sumAncestorTiles(firestore, parentIds);
}

/** Recounts the distinct `changedSubtileIds` from `reports`, and replaces each coarser tile above them with a new sum. */
export async function recountTiles(firestore, changedSubtileIds, nowMs) {
  const subtileIdsByTileId = groupByKey(changedSubtileIds, (subtileId) => subtileId.slice(0, TILE_PRECISIONS[0]));
  await Promise.all(
    Array.from(subtileIdsByTileId, ([tileId, subtileIds]) =>
      recountFinestTile(firestore, { tileId, subtileIds, nowMs }),
    ),
  );
  await sumAncestorTiles(firestore, [...subtileIdsByTileId.keys()]);
}
