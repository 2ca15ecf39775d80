import { splitAtAntimeridian } from '../functions/src/domain/geohashRanges.js';

/** POIs are requested per cell of a fixed grid, 0.02° (about 2 km) on each side, so a response can be reused. */
const TILES_PER_DEGREE = 50;

function getTileIndex(degrees, maxDegrees) {
  return Math.min(Math.floor(degrees * TILES_PER_DEGREE), maxDegrees * TILES_PER_DEGREE - 1);
}

function createTile(rowIndex, columnIndex) {
  return {
    key: `tile/${rowIndex}/${columnIndex}`,
    bounds: {
      south: rowIndex / TILES_PER_DEGREE,
      west: columnIndex / TILES_PER_DEGREE,
      north: (rowIndex + 1) / TILES_PER_DEGREE,
      east: (columnIndex + 1) / TILES_PER_DEGREE,
    },
  };
}

function listTileIndexes(fromDegrees, toDegrees, maxDegrees) {
  const firstIndex = getTileIndex(fromDegrees, maxDegrees);
  const lastIndex = getTileIndex(toDegrees, maxDegrees);
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => firstIndex + offset);
}

export function getPoiTileAt({ lat, lng }) {
  return createTile(getTileIndex(lat, 90), getTileIndex(lng, 180));
}

/** Returns the tiles, each `{ key, bounds }`, that cover `bounds`. */
export function getPoiTiles(bounds) {
  return splitAtAntimeridian(bounds).flatMap(({ south, west, north, east }) =>
    listTileIndexes(south, north, 90).flatMap((rowIndex) =>
      listTileIndexes(west, east, 180).map((columnIndex) => createTile(rowIndex, columnIndex)),
    ),
  );
}
