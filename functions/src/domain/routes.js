import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { coordinateSchema } from './commonSchemas.js';

/** A hazard counts for a route when it lies at most this far from the polyline. */
export const ROUTE_HAZARD_RADIUS_M = 30;

/** An origin and a destination that are closer than this count as the same location. */
export const MIN_TRIP_DISTANCE_M = 25;

/** Allows a drive to reroute every 10 seconds. */
export const ROUTE_RATE_LIMIT = { name: 'routes', maxEventCount: 60, windowMs: 10 * millisecondsInMinute };

export const POLYLINE_PRECISION = 6;

export const findRoutesSchema = z.object({
  origin: coordinateSchema.extend({ headingDegrees: z.number().min(0).max(360).nullish() }),
  destination: coordinateSchema,
});

/** Orders routes by `hazardCount`, then by `durationS`. */
export function compareRoutes(first, second) {
  return first.hazardCount - second.hazardCount || first.durationS - second.durationS;
}
