import { createFakeGeo } from '../../../dev/fakeGeo.js';
import { offsetCoordinate } from '../../../functions/src/domain/geometry.js';
import { ROUTE_RATE_LIMIT } from '../../../functions/src/domain/routes.js';
import { backend, callFunction, createTestUser } from '../../support/backend.js';
import { recordRateLimitEvents } from '../../support/rateLimits.js';
import { createTestReport } from '../../support/reports.js';
import { countHazards } from '../../support/routes.js';
import {
  CENTRAL_BRIDGE,
  NORTH_BRIDGE,
  OUTSIDE_COVERAGE,
  TWO_BRIDGE_TRIP,
  UNCONNECTED_ROAD,
} from '../../support/sampleTrips.js';

let user;

beforeEach(async () => {
  user = await createTestUser();
});

function findRoutes(fields = {}) {
  return callFunction(user, 'findRoutes', { ...TWO_BRIDGE_TRIP, ...fields });
}

describe('hazards', () => {
  it('puts first a route that avoids an active report', async () => {
    await createTestReport(NORTH_BRIDGE);

    const [route] = await findRoutes();

    expect(countHazards(route, [NORTH_BRIDGE])).toBe(0);
  });

  it.each([
    ['a resolved report', { status: 'resolved' }],
    ['an expired accident that is still stored as active', { category: 'accident', createdAtMs: Date.UTC(2020, 0) }],
  ])('does not avoid %s', async (_description, fields) => {
    await createTestReport({ ...NORTH_BRIDGE, ...fields });

    const [route] = await findRoutes();

    expect(countHazards(route, [NORTH_BRIDGE])).toBe(1);
  });

  it('loads only the reports around the trip', async () => {
    const geo = createFakeGeo({ responses: { findRoutes: await findRoutes() } });
    backend.dependencies.geo = geo;
    await createTestReport(NORTH_BRIDGE);
    await createTestReport(OUTSIDE_COVERAGE);

    await findRoutes();

    expect(geo.calls.at(-1).request.hazardCoordinates).toEqual([NORTH_BRIDGE]);
  });

  it('ignores hazardCoordinates in the request', async () => {
    const [route] = await findRoutes({ hazardCoordinates: [NORTH_BRIDGE] });

    expect(countHazards(route, [NORTH_BRIDGE])).toBe(1);
  });
});

describe('refusals', () => {
  it.each([
    ['a destination outside every region', { destination: OUTSIDE_COVERAGE }, 'outside_coverage'],
    ['a destination on an unconnected road', { destination: UNCONNECTED_ROAD }, 'route_not_found'],
    ['a destination at the origin', { destination: TWO_BRIDGE_TRIP.origin }, 'same_location'],
    [
      'locations on opposite sides of a road',
      {
        origin: offsetCoordinate(CENTRAL_BRIDGE, { northM: 20 }),
        destination: offsetCoordinate(CENTRAL_BRIDGE, { northM: -20 }),
      },
      'same_location',
    ],
    ['a missing origin', { origin: null }, 'invalid_input'],
    ['a latitude out of range', { destination: { lat: 91, lng: 43.8 } }, 'invalid_input'],
    ['a coordinate given as text', { destination: { lat: '35.9', lng: '43.8' } }, 'invalid_input'],
    ['a heading out of range', { origin: { ...TWO_BRIDGE_TRIP.origin, headingDegrees: -1 } }, 'invalid_input'],
  ])('refuses %s', async (_description, fields, expectedReason) => {
    await expect(findRoutes(fields)).rejects.toMatchObject({ reason: expectedReason });
  });

  it('refuses the request after the last one that the rate limit allows', async () => {
    backend.clock.setNowMs(Date.now());
    await recordRateLimitEvents(user, ROUTE_RATE_LIMIT, ROUTE_RATE_LIMIT.maxEventCount - 1);
    await findRoutes();

    await expect(findRoutes()).rejects.toMatchObject({
      details: { reason: 'rate_limited', retryAfterMs: ROUTE_RATE_LIMIT.windowMs },
    });
  });
});
