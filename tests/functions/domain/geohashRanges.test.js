import fc from 'fast-check';
import ngeohash from 'ngeohash';
import {
  areBoundsCovered,
  getGeohashRanges,
  getGridRanges,
  getRangesForCells,
  isGeohashInRanges,
  MAX_RANGE_COUNT,
} from '../../../functions/src/domain/geohashRanges.js';
import {
  getBoundsAround,
  normalizeBounds,
  offsetCoordinate,
  wrapLongitude,
} from '../../../functions/src/domain/geometry.js';
import { GEOHASH_PRECISION } from '../../../functions/src/domain/reports.js';

const BAGHDAD = { lat: 33.3152, lng: 44.3661 };

const createNumberArbitrary = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
const spanArbitrary = createNumberArbitrary(-4, 2.5).map((exponent) => 10 ** exponent);
const fractionArbitrary = fc.oneof(fc.constantFrom(0, 1), createNumberArbitrary(0, 1));

/** Bounds of any size anywhere on earth, with a coordinate inside them or on their edge. */
const areaArbitrary = fc
  .tuple(
    createNumberArbitrary(-90, 90),
    createNumberArbitrary(-180, 180),
    spanArbitrary,
    spanArbitrary,
    fractionArbitrary,
    fractionArbitrary,
  )
  .map(([south, west, latSpan, lngSpan, latFraction, lngFraction]) => ({
    bounds: normalizeBounds({ south, west, north: south + latSpan, east: west + lngSpan }),
    coordinate: { lat: Math.min(south + latSpan * latFraction, 90), lng: wrapLongitude(west + lngSpan * lngFraction) },
  }));

function isCoordinateInRanges({ lat, lng }, ranges) {
  return isGeohashInRanges(ngeohash.encode(lat, lng, GEOHASH_PRECISION), ranges);
}

describe('getGeohashRanges', () => {
  it('contains every coordinate in the bounds', () => {
    fc.assert(
      fc.property(areaArbitrary, ({ bounds, coordinate }) =>
        isCoordinateInRanges(coordinate, getGeohashRanges(bounds)),
      ),
      { numRuns: 300 },
    );
  });

  it('returns at most MAX_RANGE_COUNT ranges', () => {
    fc.assert(fc.property(areaArbitrary, ({ bounds }) => getGeohashRanges(bounds).length <= MAX_RANGE_COUNT));
  });

  it('returns disjoint ranges, so that no report is read twice', () => {
    fc.assert(
      fc.property(areaArbitrary, ({ bounds }) => {
        const endpoints = getGeohashRanges(bounds).flatMap(({ start, end }) => [start, end]);

        expect(endpoints).toEqual([...new Set(endpoints)].sort());
      }),
    );
  });

  it('covers both sides of the antimeridian and not the longitudes between them', () => {
    const ranges = getGeohashRanges({ south: -17, west: 179.9, north: -16.8, east: -179.9 });

    const results = [179.95, -179.95, 0].map((lng) => isCoordinateInRanges({ lat: -16.9, lng }, ranges));

    expect(results).toEqual([true, true, false]);
  });
});

describe('getRangesForCells', () => {
  it('contains every geohash in the cells', () => {
    const geohashArbitrary = fc.stringMatching(/^[0-9b-hjkmnp-z]{10}$/);
    fc.assert(
      fc.property(fc.array(geohashArbitrary), fc.integer({ min: 1, max: 8 }), (geohashes, cellLength) => {
        const ranges = getRangesForCells(
          geohashes.map((geohash) => geohash.slice(0, cellLength)),
          3,
        );

        return geohashes.every((geohash) => isGeohashInRanges(geohash, ranges));
      }),
    );
  });

  it('splits the cells at their largest gap', () => {
    expect(getRangesForCells(['u0', 'u2', 'uy'], 2)).toEqual([
      { start: 'u0000000', end: 'u2zzzzzz~' },
      { start: 'uy000000', end: 'uyzzzzzz~' },
    ]);
  });
});

describe('areBoundsCovered', () => {
  const ranges = getGeohashRanges(getBoundsAround(BAGHDAD, 1000));

  it('accepts a view that zooms in', () => {
    expect(areBoundsCovered(getBoundsAround(BAGHDAD, 300), ranges)).toBe(true);
  });

  it('accepts only views whose corners are all in the ranges', () => {
    const offsetArbitrary = fc.integer({ min: -1500, max: 1500 });
    fc.assert(
      fc.property(offsetArbitrary, offsetArbitrary, (eastM, northM) => {
        const bounds = getBoundsAround(offsetCoordinate(BAGHDAD, { eastM, northM }), 400);
        const corners = [bounds.south, bounds.north].flatMap((lat) =>
          [bounds.west, bounds.east].map((lng) => ({ lat, lng })),
        );

        return !areBoundsCovered(bounds, ranges) || corners.every((corner) => isCoordinateInRanges(corner, ranges));
      }),
    );
  });
});

describe('getGridRanges', () => {
  it('contains every coordinate in the bounds', () => {
    fc.assert(
      fc.property(areaArbitrary, ({ bounds, coordinate }) => isCoordinateInRanges(coordinate, getGridRanges(bounds))),
    );
  });

  it('keeps most ranges when the bounds move by 500 m', () => {
    const getRangeStarts = (center) => getGridRanges(getBoundsAround(center, 1200)).map((range) => range.start);
    const previousStarts = getRangeStarts(BAGHDAD);

    const starts = getRangeStarts(offsetCoordinate(BAGHDAD, { northM: 500 }));

    expect(starts.filter((start) => previousStarts.includes(start)).length / starts.length).toBeGreaterThan(0.7);
  });
});
