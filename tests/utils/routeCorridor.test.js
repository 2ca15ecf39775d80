import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { isGeohashInRanges } from '../../functions/src/domain/geohashRanges.js';
import { GEOHASH_PRECISION } from '../../functions/src/domain/reports.js';
import { getCorridorRanges } from '../../utils/routeCorridor.js';
import { createCoordinate, createRoute } from '../support/driveFixtures.js';

function isPointCovered(point, ranges) {
  const { lat, lng } = createCoordinate(point);
  return isGeohashInRanges(ngeohash.encode(lat, lng, GEOHASH_PRECISION), ranges);
}

/** Returns 101 points along the segment from `start` to `end`, each moved by 29.9 m in the direction `angleRadians`. */
function listBoundaryPoints(start, end, angleRadians) {
  const offsets = [29.9 * Math.cos(angleRadians), 29.9 * Math.sin(angleRadians)];
  return Array.from({ length: 101 }, (_, percentage) =>
    offsets.map((offsetM, axis) => start[axis] + ((end[axis] - start[axis]) * percentage) / 100 + offsetM),
  );
}

describe('getCorridorRanges', () => {
  it('covers every point within 30 m of a route', () => {
    const pointArbitrary = fc.tuple(fc.integer({ min: -1500, max: 1500 }), fc.integer({ min: -1500, max: 1500 }));
    fc.assert(
      fc.property(fc.array(pointArbitrary, { minLength: 2, maxLength: 5 }), fc.nat(100), (points, angleRadians) => {
        const boundaryPoints = points
          .slice(1)
          .flatMap((end, index) => listBoundaryPoints(points[index], end, angleRadians));

        const ranges = getCorridorRanges([createRoute(...points)]);

        expect(boundaryPoints.filter((point) => !isPointCovered(point, ranges))).toEqual([]);
      }),
    );
  });

  it('covers each of several routes', () => {
    const ranges = getCorridorRanges([createRoute([0, 0], [0, 5000]), createRoute([0, 0], [5000, 0])]);

    expect([isPointCovered([0, 4000], ranges), isPointCovered([4000, 0], ranges)]).toEqual([true, true]);
  });

  it('leaves out the area that a route goes around', () => {
    const ranges = getCorridorRanges([createRoute([0, 0], [0, 5000], [5000, 5000], [5000, 0])]);

    expect(isPointCovered([2500, 2500], ranges)).toBe(false);
  });
});
