import fc from 'fast-check';
import { getBoundsAround, offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { findPoisSchema } from '../../functions/src/domain/geoSchemas.js';
import { getPoiTileAt, getPoiTiles } from '../../utils/poiTiles.js';

const createDegreesArbitrary = (max) => fc.integer({ min: -max * 1e5, max: max * 1e5 }).map((value) => value / 1e5);
const coordinateArbitrary = fc.record({ lat: createDegreesArbitrary(80), lng: createDegreesArbitrary(180) });
const offsetArbitrary = fc.integer({ min: -1490, max: 1490 });

it('covers every coordinate of the bounds, across the antimeridian too', () => {
  fc.assert(
    fc.property(coordinateArbitrary, offsetArbitrary, offsetArbitrary, (center, eastM, northM) => {
      const expectedTile = getPoiTileAt(offsetCoordinate(center, { eastM, northM }));

      expect(getPoiTiles(getBoundsAround(center, 1500)).map((tile) => tile.key)).toContain(expectedTile.key);
    }),
  );
});

it('gives each tile bounds that findPois accepts', () => {
  fc.assert(
    fc.property(coordinateArbitrary, (coordinate) => {
      const { bounds } = getPoiTileAt(coordinate);

      expect(findPoisSchema.safeParse({ bounds, language: 'en' }).error).toBeUndefined();
    }),
  );
});
