import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { getBoundsAround } from '../../functions/src/domain/geometry.js';
import { getCoveringTileIds, MAX_TILE_COUNT, selectHeatmapCells } from '../../utils/heatmapTiles.js';

const createDouble = (min, max) => fc.integer({ min: min * 1e4, max: max * 1e4 }).map((value) => value / 1e4);
const anyBounds = fc
  .tuple(createDouble(-80, 80), createDouble(-180, 180), createDouble(2, 7))
  .map(([lat, lng, radiusExponent]) => getBoundsAround({ lat, lng }, 10 ** radiusExponent));

describe('getCoveringTileIds', () => {
  it('never needs more than the maximum tile count', () => {
    fc.assert(fc.property(anyBounds, (bounds) => getCoveringTileIds(bounds).length <= MAX_TILE_COUNT));
  });

  it('covers every point of the bounds', () => {
    fc.assert(
      fc.property(anyBounds, createDouble(0, 1), createDouble(0, 1), (bounds, northFraction, eastFraction) => {
        const { south, west, north, east } = bounds;
        const lng = west + (east >= west ? east - west : east - west + 360) * eastFraction;
        const geohash = ngeohash.encode(south + (north - south) * northFraction, lng > 180 ? lng - 360 : lng);

        return getCoveringTileIds(bounds).some((tileId) => geohash.startsWith(tileId));
      }),
    );
  });

  it('uses the finest tiles for a neighbourhood', () => {
    expect(getCoveringTileIds(getBoundsAround({ lat: 33.29, lng: 44.36 }, 500))).toEqual([
      ngeohash.encode(33.29, 44.36, 5),
    ]);
  });

  it('covers the earth with 32 tiles', () => {
    expect(getCoveringTileIds({ south: -90, west: -180, north: 90, east: 180 })).toHaveLength(32);
  });
});

describe('selectHeatmapCells', () => {
  const cell = { geohash: 'svzt6ab', lat: 33, lng: 44, weights: { accident: 6, other: 1 }, activeCounts: { other: 1 } };

  it('sums the selected categories', () => {
    expect(selectHeatmapCells([cell], ['accident', 'other'])).toEqual([
      { id: 'svzt6ab', lat: 33, lng: 44, weight: 7, activeCount: 1 },
    ]);
  });

  it('ignores the other categories', () => {
    expect(selectHeatmapCells([cell], ['accident'])).toMatchObject([{ weight: 6, activeCount: 0 }]);
  });

  it('omits a cell that has none of the categories', () => {
    expect(selectHeatmapCells([cell], ['construction'])).toEqual([]);
  });
});
