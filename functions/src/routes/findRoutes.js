import { defineCallable } from '../core/definitions.js';
import { readRateLimit } from '../core/rateLimit.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { getDistanceM } from '../domain/geometry.js';
import { findRoutesSchema, MIN_TRIP_DISTANCE_M, ROUTE_RATE_LIMIT } from '../domain/routes.js';
import { loadTripHazards } from './loadTripHazards.js';

/** A request is CPU-bound, and Valhalla runs on Node's 4 worker threads. docs/benchmarks.md has the measurements. */
export const ROUTING_FUNCTION_OPTIONS = { memory: '2GiB', cpu: 2, concurrency: 4 };

function recordRouteRequest(uid, { firestore, clock }) {
  return runTransaction(firestore, async (transaction) => {
    const userSnapshot = await transaction.get(firestore.collection('users').doc(uid));
    if (!userSnapshot.exists) return createAccountMissingRefusal();

    const limitOptions = { ...ROUTE_RATE_LIMIT, firestore, subject: uid, nowMs: clock.getNowMs() };
    const rateLimit = await readRateLimit(transaction, limitOptions);
    if (rateLimit.refusal) return rateLimit.refusal;
    rateLimit.recordEvent();
  });
}

function assertTripDistance(distanceM) {
  if (distanceM >= MIN_TRIP_DISTANCE_M) return;
  const message = `origin and destination must be at least ${MIN_TRIP_DISTANCE_M} m apart, received ${distanceM} m`;
  throw createRefusal('invalid-argument', 'same_location', message);
}

export const findRoutes = defineCallable({
  access: 'user',
  schema: findRoutesSchema,
  options: ROUTING_FUNCTION_OPTIONS,
  async handler({ input: trip, uid }, dependencies) {
    assertTripDistance(getDistanceM(trip.origin, trip.destination));
    await recordRouteRequest(uid, dependencies);

    // The plain routes show which reports matter, so a trip without a route reads none.
    const plainRoutes = await dependencies.geo.findRoutes({ ...trip, hazardCoordinates: [] });
    if (plainRoutes.length === 0) {
      throw createRefusal('not-found', 'route_not_found', 'The road graph does not connect origin and destination');
    }
    // Two locations on opposite sides of a road snap to the same point of it.
    assertTripDistance(plainRoutes[0].distanceM);

    const hazardCoordinates = await loadTripHazards(plainRoutes, dependencies);
    return hazardCoordinates.length > 0 ? dependencies.geo.findRoutes({ ...trip, hazardCoordinates }) : plainRoutes;
  },
});
