// The town is laid out on a grid of columns (west to east) and rows (south to north), with (0, 0) at its centre.
// A smooth distortion turns the grid into curved streets and uneven blocks.
import { offsetCoordinate } from '../../../functions/src/domain/geometry.js';
import { SAMPLE_TOWN_CENTER } from '../center.js';

const BLOCK_SIZE_M = 112;
const ROTATION_RADIANS = 0.3;

/** The largest absolute column and row. */
export const GRID_RADIUS = 18;
/** The river takes the position of this column's street. */
export const RIVER_COLUMN = 3;

export function getGridCoordinate([column, row]) {
  const x = column + 0.3 * Math.sin(column * 1.05) + 1.5 * Math.sin(row / 4.4) * Math.cos(column / 8);
  const y = row + 0.28 * Math.sin(row * 1.4) + 1.7 * Math.sin(column / 5.2) * Math.sin(row / 7 - 0.6);
  return offsetCoordinate(SAMPLE_TOWN_CENTER, {
    eastM: BLOCK_SIZE_M * (x * Math.cos(ROTATION_RADIANS) - y * Math.sin(ROTATION_RADIANS)),
    northM: BLOCK_SIZE_M * (x * Math.sin(ROTATION_RADIANS) + y * Math.cos(ROTATION_RADIANS)),
  });
}

/** Returns the grid points along `corners`, every half block. Each leg is horizontal, vertical or diagonal. */
export function interpolatePath(corners) {
  const points = [corners[0]];
  for (const [endColumn, endRow] of corners.slice(1)) {
    const [startColumn, startRow] = points.at(-1);
    const stepCount = Math.ceil(2 * Math.max(Math.abs(endColumn - startColumn), Math.abs(endRow - startRow)));
    for (let step = 1; step <= stepCount; step += 1) {
      points.push([
        startColumn + ((endColumn - startColumn) * step) / stepCount,
        startRow + ((endRow - startRow) * step) / stepCount,
      ]);
    }
  }
  return points;
}

export function createRectangle([west, south], [east, north]) {
  // prettier-ignore
  return interpolatePath([[west, south], [east, south], [east, north], [west, north], [west, south]]);
}

/** Converts `English|German|Arabic|Sorani` to OpenStreetMap name tags. */
export function createNameTags(names) {
  const [en, de, ar, ckb] = names.split('|');
  return { name: ar, 'name:en': en, 'name:de': de, 'name:ar': ar, 'name:ckb': ckb };
}
