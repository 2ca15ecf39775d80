import fc from 'fast-check';
import { isInsideOutline } from '../../../functions/src/geo/shapes.js';

const coordinateArbitrary = fc.record({
  lat: fc.integer({ min: -80, max: 80 }),
  lng: fc.integer({ min: -179, max: 179 }),
});

it('tests a point against an outline whose lines are not joined', () => {
  const radius = 60.5;
  const [west, north, east, south] = [
    [-radius, 0],
    [0, radius],
    [radius, 0],
    [0, -radius],
  ];
  const diamond = [
    [west, north, east],
    [west, south, east],
  ];

  fc.assert(
    fc.property(coordinateArbitrary, (point) => {
      expect(isInsideOutline(point, diamond)).toBe(Math.abs(point.lat) + Math.abs(point.lng) < radius);
    }),
  );
});
