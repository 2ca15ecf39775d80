import { getBearingDegrees, getDistanceM } from '../functions/src/domain/geometry.js';
import { ROUTE_HAZARD_RADIUS_M } from '../functions/src/domain/routes.js';
import { findHazardsInRadius, WARNING_DISTANCE_M, WARNING_GROUP_DISTANCE_M } from './alertSelection.js';
import { getRelativeBearingRadians, isBearingAhead } from './heading.js';
import { matchHazardsToRoute } from './routeMatching.js';

const LOOKAHEAD_DISTANCE_M = WARNING_DISTANCE_M + WARNING_GROUP_DISTANCE_M;
/** The screen shows the next hazard and the one after it, however far they are. */
const MIN_LOOKAHEAD_COUNT = 2;
/** After a gap in the fixes, a hazard that is further behind than this is not offered for a vote. */
const MAX_PASSED_DISTANCE_M = 150;

/** Returns the route's passes of hazards, each with the number of distinct hazards from that pass on. */
export function createHazardPasses(routeIndex, hazards) {
  const remainingIds = new Set();
  const passes = [];
  for (const match of matchHazardsToRoute(routeIndex, hazards).reverse()) {
    remainingIds.add(match.hazard.id);
    passes.push({ ...match, remainingHazardCount: remainingIds.size });
  }
  return passes.reverse();
}

/** Returns the index of the first pass beyond `distanceAlongM`, by binary search. */
function findNextPassIndex(passes, distanceAlongM) {
  let lowIndex = 0;
  let highIndex = passes.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (passes[middleIndex].distanceAlongM > distanceAlongM) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Returns `upcomingHazards` as `[{ hazard, distanceM }]`, measured along the route, and `remainingHazardCount`. */
export function findHazardsAlongRoute(passes, distanceAlongM) {
  const nextIndex = findNextPassIndex(passes, distanceAlongM);
  const upcomingById = new Map();
  for (let index = nextIndex; index < passes.length; index += 1) {
    const { hazard } = passes[index];
    const distanceM = passes[index].distanceAlongM - distanceAlongM;
    if (distanceM > LOOKAHEAD_DISTANCE_M && upcomingById.size >= MIN_LOOKAHEAD_COUNT) break;
    if (!upcomingById.has(hazard.id)) upcomingById.set(hazard.id, { hazard, distanceM });
  }
  return {
    upcomingHazards: [...upcomingById.values()],
    remainingHazardCount: passes[nextIndex]?.remainingHazardCount ?? 0,
  };
}

/** The counterpart of `findHazardsAlongRoute` without a route: the hazards within `radiusM` that are not behind. */
export function findHazardsAhead(hazards, { position, headingDegrees, radiusM }) {
  const upcomingHazards = findHazardsInRadius(hazards, position, radiusM).filter(({ hazard }) =>
    isBearingAhead(getBearingDegrees(position, hazard), headingDegrees),
  );
  return { upcomingHazards, remainingHazardCount: upcomingHazards.length };
}

/** Returns the last hazard between two distances along the route, or undefined. */
export function findHazardPassedOnRoute(passes, fromDistanceM, toDistanceM) {
  const lastPass = passes[findNextPassIndex(passes, toDistanceM) - 1];
  const minDistanceM = Math.max(fromDistanceM, toDistanceM - MAX_PASSED_DISTANCE_M);
  return lastPass?.distanceAlongM > minDistanceM ? lastPass.hazard : undefined;
}

/** Returns one of `upcomingHazards` that now lies behind the vehicle, on the line that it drove, or undefined. */
export function findHazardPassedOffRoute(upcomingHazards, { position, headingDegrees }) {
  return upcomingHazards.find(({ hazard }) => {
    const bearingDegrees = getBearingDegrees(position, hazard);
    const distanceM = getDistanceM(position, hazard);
    if (isBearingAhead(bearingDegrees, headingDegrees) || distanceM > MAX_PASSED_DISTANCE_M) return false;
    const lateralDistanceM = Math.abs(distanceM * Math.sin(getRelativeBearingRadians(bearingDegrees, headingDegrees)));
    return lateralDistanceM <= ROUTE_HAZARD_RADIUS_M;
  })?.hazard;
}
