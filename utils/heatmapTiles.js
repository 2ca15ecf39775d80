import ngeohash from 'ngeohash';
import { splitAtAntimeridian } from '../functions/src/domain/geohashRanges.js';
import { TILE_PRECISIONS } from '../functions/src/domain/heatmap.js';

/** The most documents that one view reads. The coarsest precision covers the earth with this many tiles. */
export const MAX_TILE_COUNT = 32;

function listTileIds(bounds, precision) {
  const tileIds = splitAtAntimeridian(bounds).flatMap(({ south, west, north, east }) =>
    ngeohash.bboxes(south, west, north, east, precision),
  );
  return [...new Set(tileIds)].sort();
}

/** Returns the ids of the tiles that cover `bounds`, at the finest precision that needs at most `MAX_TILE_COUNT`. */
export function getCoveringTileIds(bounds) {
  let coveringTileIds;
  for (const precision of [...TILE_PRECISIONS].reverse()) {
    const tileIds = listTileIds(bounds, precision);
    if (tileIds.length > MAX_TILE_COUNT) break;
    coveringTileIds = tileIds;
  }
  return coveringTileIds;
}

function sumCategories(valuesByCategory, categories) {
  return categories.reduce((sum, category) => sum + (valuesByCategory[category] ?? 0), 0);
}

/** Returns `[{ id, lat, lng, weight, activeCount }]` for the stored `cells` that have reports in `categories`. */
export function selectHeatmapCells(cells, categories) {
  return cells
    .map(({ geohash, lat, lng, weights, activeCounts }) => ({
      id: geohash,
      lat,
      lng,
      weight: sumCategories(weights, categories),
      activeCount: sumCategories(activeCounts, categories),
    }))
    .filter((cell) => cell.weight > 0);
}
