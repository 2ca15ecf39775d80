import { createNameTags, createRectangle, GRID_RADIUS, interpolatePath, RIVER_COLUMN } from './grid.js';

const RIVER_HALF_WIDTH = 0.62;
const RIVER_END_ROW = GRID_RADIUS + 4;
const PARKS = [
  { names: 'Citadel Gardens|Zitadellengarten|حدائق القلعة|باخەکانی قەڵا', from: [-2.9, 2.1], to: [-0.1, 3.9] },
  { names: 'Azadi Park|Azadi-Park|متنزه آزادي|پارکی ئازادی', from: [4.1, 7.1], to: [7.9, 10.9] },
  { names: 'Old Orchard|Alter Obstgarten|البستان القديم|باخی کۆن', from: [-11.9, -9.9], to: [-8.1, -6.1] },
  { names: 'Family Park|Familienpark|متنزه العائلة|پارکی خێزان', from: [4.1, -4.9], to: [5.9, -2.1] },
];

export function isInsidePark([column, row]) {
  return PARKS.some(({ from, to }) => column > from[0] && column < to[0] && row > from[1] && row < to[1]);
}

/** Returns the river's centre line, its water surface and the parks as `{ tags, points }`. */
export function createLandscapeFeatures() {
  const riverSource = [RIVER_COLUMN, RIVER_END_ROW];
  const riverMouth = [RIVER_COLUMN, -RIVER_END_ROW];
  return [
    {
      tags: { waterway: 'river', ...createNameTags('Blue River|Blauer Fluss|النهر الأزرق|ڕووباری شین') },
      points: interpolatePath([riverSource, riverMouth]),
    },
    {
      tags: { natural: 'water', water: 'river' },
      points: createRectangle(
        [RIVER_COLUMN - RIVER_HALF_WIDTH, -RIVER_END_ROW],
        [RIVER_COLUMN + RIVER_HALF_WIDTH, RIVER_END_ROW],
      ),
    },
    ...PARKS.map(({ names, from, to }) => ({
      tags: { leisure: 'park', ...createNameTags(names) },
      points: createRectangle(from, to),
    })),
  ];
}
