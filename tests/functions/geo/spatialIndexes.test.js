import fc from 'fast-check';
import { isWithinBounds } from '../../../functions/src/domain/geometry.js';
import { createPointIndex } from '../../../functions/src/geo/spatialIndexes.js';

const coordinateArbitrary = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lng: fc.integer({ min: -179, max: 179 }),
});

it('finds the same points in bounds as a linear scan, also across the antimeridian', () => {
  fc.assert(
    fc.property(fc.array(coordinateArbitrary), coordinateArbitrary, coordinateArbitrary, (points, first, second) => {
      const bounds = {
        south: Math.min(first.lat, second.lat),
        north: Math.max(first.lat, second.lat),
        west: first.lng,
        east: second.lng,
      };

      const foundPoints = createPointIndex(points).findInBounds(bounds);

      expect(new Set(foundPoints)).toEqual(new Set(points.filter((point) => isWithinBounds(point, bounds))));
    }),
  );
});
