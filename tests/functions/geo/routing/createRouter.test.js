import { readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import fc from 'fast-check';
import { decodeRoute } from '../../../../services/routes.js';
import { createCoordinate } from '../../../support/driveFixtures.js';
import { createTemporaryDirectory } from '../../../support/regions.js';
import { countHazards } from '../../../support/routes.js';
import {
  CENTRAL_BRIDGE,
  NORTH_BRIDGE,
  ONE_BRIDGE_TRIP,
  ONE_WAY_TRIP,
  TWO_BRIDGE_TRIP,
  UNCONNECTED_ROAD,
} from '../../../support/sampleTrips.js';

let workDirectory;
let router;

// The graph is moved after its build, as a deployment moves it.
beforeAll(async () => {
  const { SAMPLE_EXTRACT_PATH } = await testHost.importModule('dev/sampleRegion/extractPath.js');
  const { buildRoadGraph } = await testHost.importModule('scripts/geo/buildRoadGraph.js');
  const { createRouter } = await testHost.importModule('functions/src/geo/routing/createRouter.js');
  workDirectory = await createTemporaryDirectory();
  const buildDirectory = path.join(workDirectory, 'built region');
  const regionDirectory = path.join(workDirectory, 'deployed region');
  await buildRoadGraph({ extractPath: SAMPLE_EXTRACT_PATH, regionDirectory: buildDirectory });
  await rename(buildDirectory, regionDirectory);
  router = await createRouter({ regionDirectory });
});

function getMiddleCoordinate(route) {
  const { coordinates } = decodeRoute(route);
  return coordinates[Math.floor(coordinates.length / 2)];
}

describe('without hazards', () => {
  it('returns three different routes, fastest first', async () => {
    const durationsS = (await router.findRoutes(TWO_BRIDGE_TRIP)).map((route) => route.durationS);

    expect(new Set(durationsS).size).toBe(3);
    expect(durationsS).toEqual(durationsS.toSorted((first, second) => first - second));
  });

  it('does not drive against a one-way street', async () => {
    const [forwardRoute] = await router.findRoutes(ONE_WAY_TRIP);

    const [returnRoute] = await router.findRoutes({
      origin: ONE_WAY_TRIP.destination,
      destination: ONE_WAY_TRIP.origin,
    });

    expect(countHazards(returnRoute, [getMiddleCoordinate(forwardRoute)])).toBe(0);
  });

  it('starts in the direction of origin.headingDegrees, also away from the destination', async () => {
    const origin = { lat: 35.90022, lng: 43.8018, headingDegrees: 265.5 };

    const [route] = await router.findRoutes({ ...ONE_BRIDGE_TRIP, origin });

    expect(decodeRoute(route).coordinates[1].lng).toBeLessThan(origin.lng);
  });

  it('returns no route to an unconnected road', async () => {
    expect(await router.findRoutes({ ...TWO_BRIDGE_TRIP, destination: UNCONNECTED_ROAD })).toEqual([]);
  });
});

describe('with hazards', () => {
  it('finds a detour that no plain alternative offers', async () => {
    const hazardCoordinates = (await router.findRoutes(TWO_BRIDGE_TRIP)).map(getMiddleCoordinate);

    const [route] = await router.findRoutes({ ...TWO_BRIDGE_TRIP, hazardCoordinates });

    expect(countHazards(route, hazardCoordinates)).toBe(0);
  });

  it('still offers the fastest route, with its duration unchanged', async () => {
    const [fastestRoute] = await router.findRoutes(TWO_BRIDGE_TRIP);

    expect(await router.findRoutes({ ...TWO_BRIDGE_TRIP, hazardCoordinates: [NORTH_BRIDGE] })).toContainEqual(
      fastestRoute,
    );
  });

  it('offers no detour that takes more than 1.4 times as long', async () => {
    const routes = await router.findRoutes({ ...ONE_BRIDGE_TRIP, hazardCoordinates: [CENTRAL_BRIDGE] });

    expect(routes.map((route) => countHazards(route, [CENTRAL_BRIDGE]))).toEqual([1]);
  });

  it('takes the bridge with fewer hazards when both have some', async () => {
    const hazardCoordinates = [NORTH_BRIDGE, { ...NORTH_BRIDGE }, CENTRAL_BRIDGE];

    const [route] = await router.findRoutes({ ...TWO_BRIDGE_TRIP, hazardCoordinates });

    expect(countHazards(route, hazardCoordinates)).toBe(1);
  });

  it('avoids the other hazards when one lies at the origin', async () => {
    const [route] = await router.findRoutes({
      ...TWO_BRIDGE_TRIP,
      hazardCoordinates: [TWO_BRIDGE_TRIP.origin, NORTH_BRIDGE],
    });

    expect(countHazards(route, [NORTH_BRIDGE])).toBe(0);
  });

  it('creates no file in the region', async () => {
    const expectedFileNames = await readdir(workDirectory, { recursive: true });

    await router.findRoutes({ ...TWO_BRIDGE_TRIP, hazardCoordinates: [NORTH_BRIDGE] });

    expect(await readdir(workDirectory, { recursive: true })).toEqual(expectedFileNames);
  });
});

describe('for any trip across the town', () => {
  const offsetArbitrary = fc.noBias(fc.integer({ min: -1200, max: 1200 }));
  const coordinateArbitrary = fc.tuple(offsetArbitrary, offsetArbitrary).map(createCoordinate);
  const requestArbitrary = fc.record({
    origin: coordinateArbitrary,
    destination: coordinateArbitrary,
    hazardCoordinates: fc.array(coordinateArbitrary, { minLength: 40, maxLength: 60 }),
  });

  function assertForAnyRequest(checkRequest) {
    return fc.assert(fc.asyncProperty(requestArbitrary, checkRequest), { numRuns: 15 });
  }

  it('returns at most 3 routes and none twice', () =>
    assertForAnyRequest(async (request) => {
      const polylines = (await router.findRoutes(request)).map((route) => route.polyline);

      expect(polylines).toEqual([...new Set(polylines)].slice(0, 3));
    }));

  it('keeps every route within 1.4 times the duration of the fastest', () =>
    assertForAnyRequest(async (request) => {
      const durationsS = (await router.findRoutes(request)).map((route) => route.durationS);

      expect(Math.max(...durationsS)).toBeLessThanOrEqual(1.4 * Math.min(...durationsS));
    }));

  it('puts first the route on which the app counts the fewest hazards', () =>
    assertForAnyRequest(async (request) => {
      const hazardCounts = (await router.findRoutes(request)).map((route) =>
        countHazards(route, request.hazardCoordinates),
      );

      expect(hazardCounts[0]).toBe(Math.min(...hazardCounts));
    }));
});
