import seedrandom from 'seedrandom';
import { createNameTags, GRID_RADIUS, interpolatePath, RIVER_COLUMN } from './grid.js';
import { isInsidePark } from './landscape.js';
import { readTable } from './readTable.js';

const OMITTED_BLOCK_RATIO = 0.16;
const HOUSE_SETBACK = 0.14;
/** The south-east of the town has Iraqi numeric street names, `<mahalla>-<zuqaq>`. */
const MAHALLA_NUMBER = 412;
const NAME_PATTERNS = [
  ([en, de, ar, ckb]) => `${en} Street|${de}straße|شارع ${ar}|شەقامی ${ckb}`,
  ([en, de, ar, ckb]) => `${en} Lane|${de}gasse|درب ${ar}|کۆڵانی ${ckb}`,
  ([en, de, ar, ckb]) => `${en} Road|${de}weg|طريق ${ar}|ڕێگای ${ckb}`,
];

function createMainRoad({ names, corners, ...tags }) {
  const points = interpolatePath(corners.split(' ').map((corner) => corner.split(',').map(Number)));
  return { tags: { ...tags, ...createNameTags(names) }, points };
}

/** Splits a path into blocks of three points each: junction, midpoint, junction. */
function splitIntoBlocks(points) {
  return Array.from({ length: (points.length - 1) / 2 }, (_, index) => points.slice(2 * index, 2 * index + 3));
}

/** Joins consecutive blocks into the longest possible paths. */
function joinBlocks(blocks) {
  const paths = [];
  for (const block of blocks) {
    if (paths.at(-1)?.at(-1) === block[0]) paths.at(-1).push(...block.slice(1));
    else paths.push([...block]);
  }
  return paths;
}

/** Returns both banks' halves of every row, and the northern and southern halves of every column. */
function listResidentialPaths() {
  const indexes = Array.from({ length: 2 * GRID_RADIUS - 1 }, (_, index) => index - GRID_RADIUS + 1);
  // prettier-ignore
  const endpoints = indexes.flatMap((index) => [
    [[RIVER_COLUMN - 1, index], [-GRID_RADIUS, index]],
    [[RIVER_COLUMN + 1, index], [GRID_RADIUS, index]],
    [[index, 0], [index, GRID_RADIUS]],
    [[index, 0], [index, -GRID_RADIUS]],
  ]);
  return endpoints.map(interpolatePath);
}

function isBuiltUp([column, row]) {
  const townRadius = GRID_RADIUS - 0.5 + 1.2 * Math.sin(5 * Math.atan2(row, column));
  return column !== RIVER_COLUMN && Math.hypot(column, row) < townRadius && !isInsidePark([column, row]);
}

/** Returns the keys of all points that can be reached from `startPoints` along `blocks`. */
function findReachablePoints(startPoints, blocks) {
  const reachableKeys = new Set(startPoints.map(String));
  let previousSize = 0;
  while (reachableKeys.size > previousSize) {
    previousSize = reachableKeys.size;
    const reachedBlocks = blocks.filter((block) => block.some((point) => reachableKeys.has(String(point))));
    for (const point of reachedBlocks.flat()) reachableKeys.add(String(point));
  }
  return reachableKeys;
}

function createResidentialStreets(mainRoadPoints) {
  const getRandom = seedrandom('sample town');
  const mainRoadKeys = new Set(mainRoadPoints.map(String));
  const isBuilt = ([, midpoint]) =>
    isBuiltUp(midpoint) && !mainRoadKeys.has(String(midpoint)) && getRandom() > OMITTED_BLOCK_RATIO;
  const blockLists = listResidentialPaths().map((points) => splitIntoBlocks(points).filter(isBuilt));
  const reachableKeys = findReachablePoints(mainRoadPoints, blockLists.flat());
  const streetNames = readTable('streetNames.json');
  const unusedNames = NAME_PATTERNS.flatMap((formatNames) => streetNames.map((names) => formatNames(names.split('|'))));
  let zuqaqNumber = 0;

  return blockLists
    .map((blocks) => blocks.filter(([start]) => reachableKeys.has(String(start))))
    .filter((blocks) => blocks.length > 0)
    .map((blocks) => {
      const [column, row] = blocks[0][1];
      const isNumbered = column > RIVER_COLUMN && row < 0;
      if (isNumbered) zuqaqNumber += 1;
      const nameTags = isNumbered ? { name: `${MAHALLA_NUMBER}-${zuqaqNumber}` } : createNameTags(unusedNames.shift());
      return { tags: { highway: 'residential', ...nameTags }, blocks };
    });
}

/** Returns one house for each block, on alternating sides of the street. */
function createHouses({ tags, blocks }) {
  return blocks.map(([[startColumn, startRow], [column, row]], blockIndex) => {
    const offset = (blockIndex % 2 === 0 ? 2 : -2) * HOUSE_SETBACK;
    return {
      tags: { 'addr:street': tags.name, 'addr:housenumber': String(blockIndex + 1) },
      points: [[column - offset * (row - startRow), row + offset * (column - startColumn)]],
    };
  });
}

function isBridge(block) {
  return block.some(([column]) => column === RIVER_COLUMN);
}

/** Returns the roads, bridges and house numbers as `{ tags, points }`. */
export function createStreetFeatures() {
  const roads = readTable('mainRoads.json').map(createMainRoad);
  const streets = [
    ...roads.map(({ tags, points }) => ({ tags, blocks: splitIntoBlocks(points) })),
    ...createResidentialStreets(roads.flatMap((road) => road.points)),
  ];
  return streets.flatMap(({ tags, blocks }) => {
    const landBlocks = blocks.filter((block) => !isBridge(block));
    return [
      ...joinBlocks(landBlocks).map((points) => ({ tags, points })),
      ...joinBlocks(blocks.filter(isBridge)).map((points) => ({ tags: { ...tags, bridge: 'yes' }, points })),
      ...createHouses({ tags, blocks: landBlocks }),
    ];
  });
}
