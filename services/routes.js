import { decode } from '@googlemaps/polyline-codec';
import { POLYLINE_PRECISION } from '../functions/src/domain/routes.js';

/** Allows for a cold start that loads the routing engine. */
const ROUTE_TIMEOUT_MS = 40_000;

export function decodeRoute(route) {
  return { ...route, coordinates: decode(route.polyline, POLYLINE_PRECISION).map(([lat, lng]) => ({ lat, lng })) };
}

/**
 * Returns up to 3 routes, each `{ polyline, coordinates, distanceM, durationS }`.
 * With `origin.headingDegrees`, they start in the direction that the car is moving in.
 */
export async function requestRoutes(backend, { origin, destination }) {
  const request = {
    origin: { lat: origin.lat, lng: origin.lng, headingDegrees: origin.headingDegrees },
    destination: { lat: destination.lat, lng: destination.lng },
  };
  const routes = await backend.callFunction('findRoutes', request, { timeoutMs: ROUTE_TIMEOUT_MS });
  return routes.map(decodeRoute);
}
