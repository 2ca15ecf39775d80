import ngeohash from 'ngeohash';

// A range is `{ start, end }`, and contains every geohash with `start <= geohash <= end`.
// An interval is `{ first, last }`: the same, as integer geohashes of MAX_BIT_DEPTH bits.

export const MAX_RANGE_COUNT = 8;
const MAX_CELL_COUNT = 1000;
const MAX_GRID_CELL_COUNT = 32;
const BITS_PER_CHARACTER = 5;
/** Cells of 38 by 19 m. */
const MAX_BIT_DEPTH = 8 * BITS_PER_CHARACTER;
const GEOHASH_ALPHABET = '0123456789bcdefghjkmnpqrstuvwxyz';
/** Sorts after every character of the alphabet, so `prefix + '~'` follows all geohashes with that prefix. */
const PREFIX_TERMINATOR = '~';

function formatGeohash(integerGeohash) {
  const digits = integerGeohash.toString(32).padStart(MAX_BIT_DEPTH / BITS_PER_CHARACTER, '0');
  return Array.from(digits, (digit) => GEOHASH_ALPHABET[parseInt(digit, 32)]).join('');
}

function formatRange({ first, last }) {
  return { start: formatGeohash(first), end: formatGeohash(last) + PREFIX_TERMINATOR };
}

function parseGeohash(geohash) {
  return [...geohash].reduce((value, character) => value * 32 + GEOHASH_ALPHABET.indexOf(character), 0);
}

function getCellInterval(cell, bitDepth) {
  const cellSize = 2 ** (MAX_BIT_DEPTH - bitDepth);
  return { first: cell * cellSize, last: (cell + 1) * cellSize - 1 };
}

/** Returns the ascending indexes of the intervals that follow the `gapCount` largest gaps in the sorted `intervals`. */
function findLargestGapIndexes(intervals, gapCount) {
  const gaps = [];
  for (let index = 1; index < intervals.length; index += 1) {
    const size = intervals[index].first - intervals[index - 1].last - 1;
    if (size > 0) gaps.push({ index, size });
  }
  const largestGaps = gaps.sort((a, b) => b.size - a.size).slice(0, gapCount);
  return largestGaps.map(({ index }) => index).sort((a, b) => a - b);
}

/** Splits the intervals into ranges at their largest gaps, which minimises the area that the ranges add to them. */
function mergeIntervals(unsortedIntervals, maxRangeCount) {
  if (unsortedIntervals.length === 0) return [];
  const intervals = [...unsortedIntervals].sort((a, b) => a.first - b.first);
  const splitIndexes = findLargestGapIndexes(intervals, maxRangeCount - 1);
  const endIndexes = [...splitIndexes, intervals.length];
  return [0, ...splitIndexes].map((startIndex, rangeIndex) =>
    formatRange({ first: intervals[startIndex].first, last: intervals[endIndexes[rangeIndex] - 1].last }),
  );
}

export function splitAtAntimeridian(bounds) {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

function estimateCellCount(boxes, bitDepth) {
  const cellsPerAxis = 2 ** (bitDepth / 2);
  const countBoxCells = ({ south, west, north, east }) =>
    (((north - south) / 180) * cellsPerAxis + 1) * (((east - west) / 360) * cellsPerAxis + 1);
  return boxes.reduce((cellCount, box) => cellCount + countBoxCells(box), 0);
}

/** Returns the intervals of the finest cells that cover `bounds` without exceeding about `maxCellCount`. */
function getCoveringIntervals(bounds, maxCellCount) {
  const boxes = splitAtAntimeridian(bounds);
  let bitDepth = MAX_BIT_DEPTH;
  while (estimateCellCount(boxes, bitDepth) > maxCellCount) bitDepth -= 2;

  return boxes
    .flatMap(({ south, west, north, east }) => ngeohash.bboxes_int(south, west, north, east, bitDepth))
    .map((cell) => getCellInterval(cell, bitDepth));
}

/** Returns at most `maxRangeCount` sorted, disjoint ranges that contain every coordinate in `bounds`. */
export function getGeohashRanges(bounds, maxRangeCount = MAX_RANGE_COUNT) {
  return mergeIntervals(getCoveringIntervals(bounds, MAX_CELL_COUNT), maxRangeCount);
}

/** Returns one range for each coarse cell in `bounds`. Bounds that follow a vehicle keep most of these ranges. */
export function getGridRanges(bounds) {
  return getCoveringIntervals(bounds, MAX_GRID_CELL_COUNT).map(formatRange);
}

/** Returns at most `maxRangeCount` sorted, disjoint ranges that contain `cells`: geohashes of one length, up to 8. */
export function getRangesForCells(cells, maxRangeCount = MAX_RANGE_COUNT) {
  const intervals = cells.map((cell) => getCellInterval(parseGeohash(cell), cell.length * BITS_PER_CHARACTER));
  return mergeIntervals(intervals, maxRangeCount);
}

export function isGeohashInRanges(geohash, ranges) {
  return ranges.some(({ start, end }) => geohash >= start && geohash <= end);
}

export function areBoundsCovered(bounds, ranges) {
  return getGeohashRanges(bounds, Infinity).every((requiredRange) =>
    ranges.some(({ start, end }) => start <= requiredRange.start && end >= requiredRange.end),
  );
}
