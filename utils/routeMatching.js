import { createRouteIndex, findRoutePasses } from '../functions/src/domain/routeIndex.js';
import { compareRoutes, ROUTE_HAZARD_RADIUS_M } from '../functions/src/domain/routes.js';

/**
 * Returns `[{ hazard, distanceAlongM }]` in driving order, with one entry for each time the route passes within
 * `ROUTE_HAZARD_RADIUS_M` of a hazard.
 */
export function matchHazardsToRoute(routeIndex, hazards) {
  return hazards
    .flatMap((hazard) =>
      findRoutePasses(routeIndex, hazard, ROUTE_HAZARD_RADIUS_M).map(({ distanceAlongM }) => ({
        hazard,
        distanceAlongM,
      })),
    )
    .sort((first, second) => first.distanceAlongM - second.distanceAlongM);
}

function addWarnings(route, hazards) {
  const matches = matchHazardsToRoute(createRouteIndex(route.coordinates), hazards);
  const firstMatchByHazard = new Map();
  for (const match of matches) {
    if (!firstMatchByHazard.has(match.hazard)) firstMatchByHazard.set(match.hazard, match);
  }
  return { ...route, warnings: [...firstMatchByHazard.values()], hazardCount: firstMatchByHazard.size };
}

/**
 * Adds `warnings` (the first pass of each hazard) and `hazardCount` to each route, and orders the routes by hazard
 * count, then duration. When `hazards` is null because they could not be loaded, `hazardCount` is null, never 0.
 */
export function rankRoutes(routes, hazards) {
  if (hazards === null) {
    return routes
      .map((route) => ({ ...route, warnings: [], hazardCount: null }))
      .sort((first, second) => first.durationS - second.durationS);
  }
  return routes.map((route) => addWarnings(route, hazards)).sort(compareRoutes);
}

/** Returns what sets `route` apart among the ranked `routes`: `best`, `fewestHazards`, `fastest` or `alternative`. */
export function classifyRoute(route, routes) {
  const isFastest = routes.every(({ durationS }) => route.durationS <= durationS);
  const hasFewestHazards = route === routes[0] && route.hazardCount !== null;
  if (hasFewestHazards) return isFastest ? 'best' : 'fewestHazards';
  return isFastest ? 'fastest' : 'alternative';
}
