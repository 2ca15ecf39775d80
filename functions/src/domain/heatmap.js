import { millisecondsInDay } from 'date-fns/constants';

/** A tile's id is a geohash. These are the id lengths, from tiles about 5 km wide to the 32 that cover the earth. */
export const TILE_PRECISIONS = [5, 4, 3, 2, 1];

/** A cell's geohash is this much longer than its tile's id, so a tile has up to 32 × 32 cells. */
export const CELL_PRECISION_OFFSET = 2;

export const HEAT_RETENTION_DAYS = 90;
export const HEAT_RETENTION_MS = HEAT_RETENTION_DAYS * millisecondsInDay;
export const ACCIDENT_HEAT_WEIGHT = 3;

export function getHeatWeight(category) {
  return category === 'accident' ? ACCIDENT_HEAT_WEIGHT : 1;
}
