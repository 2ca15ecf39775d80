import { createRouteIndex, findRouteProjections } from '../../domain/routeIndex.js';
import { compareRoutes, ROUTE_HAZARD_RADIUS_M } from '../../domain/routes.js';
import { decodePolyline } from './polyline.js';

/** A route is offered only when it takes at most this many times as long as the fastest. */
const MAX_DURATION_RATIO = 1.4;
const MAX_ROUTE_COUNT = 3;
/** An additional route must differ from each selected one for this share of its length. */
const MIN_DISTINCT_RATIO = 0.15;
const SAME_ROAD_TOLERANCE_M = 5;

function isNearRoute(routeIndex, coordinate, radiusM) {
  return findRouteProjections(routeIndex, coordinate, radiusM).length > 0;
}

/** A candidate is a route with its `routeIndex` and `hazardCount`. */
export function createCandidate(route, hazardCoordinates) {
  const routeIndex = createRouteIndex(decodePolyline(route.polyline));
  const hazards = hazardCoordinates.filter((hazard) => isNearRoute(routeIndex, hazard, ROUTE_HAZARD_RADIUS_M));
  return { ...route, routeIndex, hazardCount: hazards.length };
}

export function getMaxDurationS(candidates) {
  return MAX_DURATION_RATIO * Math.min(...candidates.map((candidate) => candidate.durationS));
}

function isDistinctFrom({ routeIndex: { coordinates, distancesM, lengthM } }, otherCandidate) {
  let distinctLengthM = 0;
  for (let index = 1; index < coordinates.length; index += 1) {
    const isShared = isNearRoute(otherCandidate.routeIndex, coordinates[index], SAME_ROAD_TOLERANCE_M);
    if (!isShared) distinctLengthM += distancesM[index] - distancesM[index - 1];
  }
  return distinctLengthM > MIN_DISTINCT_RATIO * lengthM;
}

/** Returns the candidate with the fewest hazards, the fastest, and the best distinct others; fewest hazards first. */
export function selectCandidates(candidates) {
  const maxDurationS = getMaxDurationS(candidates);
  const ranked = candidates.filter((candidate) => candidate.durationS <= maxDurationS).sort(compareRoutes);
  const [fastest] = ranked.toSorted((first, second) => first.durationS - second.durationS);
  const selected = [...new Set([ranked[0], fastest])];
  for (const candidate of ranked) {
    if (selected.length === MAX_ROUTE_COUNT) break;
    if (selected.every((other) => isDistinctFrom(candidate, other))) selected.push(candidate);
  }
  return selected.sort(compareRoutes);
}
