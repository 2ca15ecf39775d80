import { createCandidate, getMaxDurationS, selectCandidates } from './candidates.js';
import { createHazardEdgeSet } from './hazardEdges.js';
import { openRoadGraph } from './openRoadGraph.js';

const MAX_SEARCH_COUNT = 5;
/** The first penalty for a hazard, as a share of the longest acceptable duration. */
const INITIAL_PENALTY_RATIO = 0.3;
const PENALTY_DECREASE_FACTOR = 1 / 3;
const PENALTY_INCREASE_FACTOR = 1.5;

/**
 * Searches repeatedly with a time penalty for each hazard, and returns every route found as a candidate. The penalty
 * falls after a detour that takes too long, and rises after one that does not.
 */
async function findDetourCandidates(roadGraph, { trip, hazardCoordinates, plainCandidates }) {
  if (plainCandidates.every((candidate) => candidate.hazardCount === 0)) return [];

  const hazardEdges = createHazardEdgeSet(roadGraph, hazardCoordinates);
  const maxDurationS = getMaxDurationS(plainCandidates);
  const detourCandidates = [];
  let latestCandidates = plainCandidates;
  let hazardPenaltyS = maxDurationS * INITIAL_PENALTY_RATIO;

  for (let searchCount = 0; searchCount < MAX_SEARCH_COUNT; searchCount += 1) {
    await hazardEdges.addHazardsNear(latestCandidates);
    const detours = await roadGraph.findDetours(trip, hazardEdges.getEdgePenalties(hazardPenaltyS));
    if (detours.length === 0) break;
    latestCandidates = detours.map((detour) => createCandidate(detour, hazardCoordinates));
    detourCandidates.push(...latestCandidates);

    const [{ durationS, hazardCount }] = latestCandidates;
    if (durationS > maxDurationS) hazardPenaltyS *= PENALTY_DECREASE_FACTOR;
    else if (hazardCount > 0) hazardPenaltyS *= PENALTY_INCREASE_FACTOR;
    else break;
  }
  return detourCandidates;
}

/** Creates the router of the region in `regionDirectory`. */
export async function createRouter({ regionDirectory }) {
  const roadGraph = await openRoadGraph(regionDirectory);

  return {
    /** Returns up to 3 `{ polyline, distanceM, durationS }`, fewest hazards first, or none when no road connects. */
    async findRoutes({ origin, destination, hazardCoordinates = [] }) {
      const trip = { origin, destination };
      const plainRoutes = await roadGraph.findPlainRoutes(trip);
      if (plainRoutes.length === 0) return [];

      const plainCandidates = plainRoutes.map((route) => createCandidate(route, hazardCoordinates));
      const detourCandidates = await findDetourCandidates(roadGraph, { trip, hazardCoordinates, plainCandidates });
      const candidates = selectCandidates([...plainCandidates, ...detourCandidates]);
      return candidates.map(({ polyline, distanceM, durationS }) => ({ polyline, distanceM, durationS }));
    },
  };
}
