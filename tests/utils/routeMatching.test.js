import fc from 'fast-check';
import { distanceBetween } from 'geofire-common';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { createRouteIndex } from '../../functions/src/domain/routeIndex.js';
import { classifyRoute, matchHazardsToRoute, rankRoutes } from '../../utils/routeMatching.js';
import { createHazard, createRoute } from '../support/driveFixtures.js';

/** A straight road anywhere outside the polar circles, in any direction. */
const roadArbitrary = fc.record({
  start: fc.record({ lat: fc.integer({ min: -66, max: 66 }), lng: fc.integer({ min: -179, max: 179 }) }),
  bearingDegrees: fc.integer({ min: 0, max: 359 }),
  lengthM: fc.integer({ min: 10, max: 2000 }),
});
const fractionArbitrary = fc.integer({ min: 0, max: 100 }).map((percentage) => percentage / 100);
const sideArbitrary = fc.constantFrom(-1, 1);
const pointArbitrary = fc.tuple(fc.integer({ min: 0, max: 500 }), fc.integer({ min: 0, max: 500 }));

function getRoadCoordinate({ start, bearingDegrees }, { alongM, acrossM = 0 }) {
  const sine = Math.sin((bearingDegrees * Math.PI) / 180);
  const cosine = Math.cos((bearingDegrees * Math.PI) / 180);
  return offsetCoordinate(start, { eastM: alongM * sine + acrossM * cosine, northM: alongM * cosine - acrossM * sine });
}

function matchToRoad(road, hazardOffset) {
  const routeIndex = createRouteIndex([road.start, getRoadCoordinate(road, { alongM: road.lengthM })]);
  return matchHazardsToRoute(routeIndex, [getRoadCoordinate(road, hazardOffset)]);
}

/** Returns `[hazardId, distanceAlongM]` for each match, rounded to metres. */
function listMatches(route, hazards) {
  const matches = matchHazardsToRoute(createRouteIndex(route.coordinates), hazards);
  return matches.map(({ hazard, distanceAlongM }) => [hazard.id, Math.round(distanceAlongM)]);
}

describe('matchHazardsToRoute', () => {
  describe.each([
    { offsetM: 29, expectedMatchCount: 1 },
    { offsetM: 31, expectedMatchCount: 0 },
  ])('for a hazard $offsetM m away', ({ offsetM, expectedMatchCount }) => {
    it(`finds ${expectedMatchCount} beside a road`, () => {
      fc.assert(
        fc.property(roadArbitrary, fractionArbitrary, sideArbitrary, (road, fraction, side) => {
          expect(matchToRoad(road, { alongM: fraction * road.lengthM, acrossM: side * offsetM })).toHaveLength(
            expectedMatchCount,
          );
        }),
      );
    });

    it(`finds ${expectedMatchCount} beyond the end of a road`, () => {
      fc.assert(
        fc.property(roadArbitrary, (road) => {
          expect(matchToRoad(road, { alongM: road.lengthM + offsetM })).toHaveLength(expectedMatchCount);
        }),
      );
    });
  });

  it('measures the distance along a road within 1% of the haversine formula', () => {
    fc.assert(
      fc.property(roadArbitrary, fractionArbitrary, (road, fraction) => {
        const alongM = fraction * road.lengthM;
        const { lat, lng } = getRoadCoordinate(road, { alongM });
        const expectedDistanceM = 1000 * distanceBetween([road.start.lat, road.start.lng], [lat, lng]);

        const [{ distanceAlongM }] = matchToRoad(road, { alongM, acrossM: 20 });

        expect(Math.abs(distanceAlongM - expectedDistanceM)).toBeLessThan(0.01 * expectedDistanceM + 0.1);
      }),
    );
  });

  it('passes the same hazards equally often in both directions of a route', () => {
    const routePointsArbitrary = fc.array(pointArbitrary, { minLength: 2, maxLength: 40, size: 'max' });
    fc.assert(
      fc.property(routePointsArbitrary, fc.array(pointArbitrary), (routePoints, hazardPoints) => {
        // The fractional offset keeps a hazard from lying exactly on the 30 m boundary.
        const hazards = hazardPoints.map(([eastM, northM], id) => createHazard(id, [eastM + 0.3, northM + 0.3]));
        const listHazardIds = (points) =>
          listMatches(createRoute(...points), hazards)
            .map(([id]) => id)
            .sort();

        expect(listHazardIds(routePoints.toReversed())).toEqual(listHazardIds(routePoints));
      }),
    );
  });

  it('orders hazards by their distance along the route, around corners', () => {
    const route = createRoute([0, 0], [0, 400], [100, 400], [100, 0]);

    expect(listMatches(route, [createHazard('late', [100, 50]), createHazard('early', [0, 300])])).toEqual([
      ['early', 300],
      ['late', 850],
    ]);
  });

  it('ignores a hazard that lies straight on after the route has turned', () => {
    expect(listMatches(createRoute([0, 0], [0, 100], [500, 100]), [createHazard('a', [0, 300])])).toEqual([]);
  });

  it('returns one match for a pass that spans several segments', () => {
    const route = createRoute([0, 0], [0, 90], [0, 100], [0, 100], [0, 110], [0, 200]);

    expect(listMatches(route, [createHazard('a', [5, 104])])).toEqual([['a', 104]]);
  });

  it('returns both passes of a route that doubles back', () => {
    expect(listMatches(createRoute([0, 0], [0, 500], [0, 0]), [createHazard('a', [0, 200])])).toEqual([
      ['a', 200],
      ['a', 800],
    ]);
  });
});

describe('ranking', () => {
  const direct = { id: 'direct', ...createRoute([0, 0], [0, 1000]) };
  const eastern = { id: 'eastern', ...createRoute([0, 0], [200, 500], [0, 1000]) };
  const western = { id: 'western', ...createRoute([0, 0], [-400, 500], [0, 1000]) };
  const hazardOnDirectRoute = createHazard('a', [0, 500]);

  it('puts the fewest hazards first, and the faster route first among equals', () => {
    expect(rankRoutes([western, direct, eastern], [hazardOnDirectRoute])).toMatchObject([
      { id: 'eastern', hazardCount: 0 },
      { id: 'western', hazardCount: 0 },
      { id: 'direct', hazardCount: 1 },
    ]);
  });

  it('counts a hazard that is passed twice once, at its first pass', () => {
    const [route] = rankRoutes([createRoute([0, 0], [0, 800], [0, 0])], [hazardOnDirectRoute]);

    expect(route).toMatchObject({ hazardCount: 1, warnings: [{ distanceAlongM: expect.closeTo(500, 0) }] });
  });

  it('orders by duration and leaves the count unknown when the hazards are not loaded', () => {
    expect(rankRoutes([eastern, direct], null)).toMatchObject([
      { id: 'direct', hazardCount: null },
      { id: 'eastern', hazardCount: null },
    ]);
  });

  it.each([
    { situation: 'no hazards', hazards: [], expectedKinds: ['best', 'alternative', 'alternative'] },
    {
      situation: 'a hazard on the fastest',
      hazards: [hazardOnDirectRoute],
      expectedKinds: ['fewestHazards', 'alternative', 'fastest'],
    },
    { situation: 'unknown hazards', hazards: null, expectedKinds: ['fastest', 'alternative', 'alternative'] },
  ])('classifies routes with $situation', ({ hazards, expectedKinds }) => {
    const routes = rankRoutes([direct, eastern, western], hazards);

    expect(routes.map((route) => classifyRoute(route, routes))).toEqual(expectedKinds);
  });
});
