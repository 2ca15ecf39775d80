import { setTimeout as delay } from 'node:timers/promises';

const DEFAULT_RESPONSES = {
  reverseGeocode: null,
  searchAddress: [],
  findPois: [],
  findNearestPois: [],
  findRoutes: [],
};

/**
 * Creates a `Geo` whose methods return `responses[methodName]` after `delayMs`, or reject with `error` when it is set.
 * The three options are properties of the result and can change later. `calls` records each request.
 */
export function createFakeGeo({ responses = {}, delayMs = 0, error = null } = {}) {
  const geo = { responses: { ...DEFAULT_RESPONSES, ...responses }, delayMs, error, calls: [] };
  for (const methodName of Object.keys(DEFAULT_RESPONSES)) {
    geo[methodName] = async (request) => {
      geo.calls.push({ methodName, request });
      // A request keeps the outcome that was set when it arrived, so overlapping requests can differ.
      const outcome = { response: geo.responses[methodName], error: geo.error };
      await delay(geo.delayMs);
      if (outcome.error) throw outcome.error;
      return outcome.response;
    };
  }
  return geo;
}
