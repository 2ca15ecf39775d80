import { groupByKey, sumValues } from '../core/collections.js';
import { CELL_PRECISION_OFFSET, getHeatWeight } from '../domain/heatmap.js';

function sumByCategory(records) {
  const totals = {};
  for (const [category, value] of records.flatMap(Object.entries)) totals[category] = (totals[category] ?? 0) + value;
  return totals;
}

/** The merged cell lies at the weighted centroid, so the heat follows the roads and not the geohash grid. */
function mergeCells(geohash, cells) {
  const cellWeights = cells.map((cell) => sumValues(Object.values(cell.weights)));
  const getWeightedMean = (axis) =>
    sumValues(cells.map((cell, index) => cell[axis] * cellWeights[index])) / sumValues(cellWeights);
  return {
    geohash,
    lat: getWeightedMean('lat'),
    lng: getWeightedMean('lng'),
    weights: sumByCategory(cells.map((cell) => cell.weights)),
    activeCounts: sumByCategory(cells.map((cell) => cell.activeCounts)),
  };
}

export function createReportCell({ geohash, lat, lng, category, status }) {
  const activeCounts = status === 'active' ? { [category]: 1 } : {};
  return { geohash, lat, lng, weights: { [category]: getHeatWeight(category) }, activeCounts };
}

/** Sums `finerCells`, which come from reports or from child tiles, into the cells of the tile `tileId`. */
export function aggregateCells(tileId, finerCells) {
  const cellPrecision = tileId.length + CELL_PRECISION_OFFSET;
  const cellsByGeohash = groupByKey(finerCells, (cell) => cell.geohash.slice(0, cellPrecision));
  return Array.from(cellsByGeohash, ([geohash, cells]) => mergeCells(geohash, cells));
}
