import { groupByKey } from '../../core/collections.js';
import { findRouteProjections } from '../../domain/routeIndex.js';

const SEARCH_RADIUS_M = 500;
const MAX_HAZARDS_PER_BATCH = 100;

/** Returns the distance to the nearest of `candidates`, or Infinity beyond `SEARCH_RADIUS_M`. */
function getOffsetM(hazard, candidates) {
  const projections = candidates.flatMap(({ routeIndex }) => findRouteProjections(routeIndex, hazard, SEARCH_RADIUS_M));
  return Math.min(...projections.map((projection) => projection.offsetM));
}

function selectNearestHazards(hazards, candidates) {
  return hazards
    .map((hazard) => ({ hazard, offsetM: getOffsetM(hazard, candidates) }))
    .filter(({ offsetM }) => offsetM <= SEARCH_RADIUS_M)
    .sort((first, second) => first.offsetM - second.offsetM)
    .slice(0, MAX_HAZARDS_PER_BATCH)
    .map(({ hazard }) => hazard);
}

/**
 * Collects the road edges that pass a hazard. Each penalised edge slows every later search, so hazards are added in
 * batches, and only near the routes found so far.
 */
export function createHazardEdgeSet(roadGraph, hazardCoordinates) {
  const remainingHazards = new Set(hazardCoordinates);
  const edgeOccurrences = [];

  return {
    async addHazardsNear(candidates) {
      const hazards = selectNearestHazards([...remainingHazards], candidates);
      hazards.forEach((hazard) => remainingHazards.delete(hazard));
      edgeOccurrences.push(...(await roadGraph.findHazardEdges(hazards)));
    },

    /** Returns `[{ edge, penaltyS }]`, with `hazardPenaltyS` for each hazard that the edge passes. */
    getEdgePenalties(hazardPenaltyS) {
      return Array.from(groupByKey(edgeOccurrences, (edge) => edge.id).values(), (occurrences) => ({
        edge: occurrences[0],
        penaltyS: occurrences.length * hazardPenaltyS,
      }));
    },
  };
}
