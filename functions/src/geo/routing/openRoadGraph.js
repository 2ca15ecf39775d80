import { ROUTE_HAZARD_RADIUS_M } from '../../domain/routes.js';
import { reversePolyline } from './polyline.js';
import { createValhallaConfig } from './valhallaConfig.js';

/** An origin or destination farther than this from a connected road has no route. */
const MAX_SNAP_DISTANCE_M = 500;
/** Valhalla's codes for unconnected regions, no road near a location, an unreachable location, and no path. */
const NO_ROUTE_ERROR_CODES = [170, 171, 441, 442];
const MAX_VALHALLA_PENALTY_S = 43_200;

/** A hazard can cost more than Valhalla's default penalties, which would open private and unpaved roads to a detour. */
const DETOUR_COSTING = {
  destination_only_penalty: MAX_VALHALLA_PENALTY_S,
  private_access_penalty: MAX_VALHALLA_PENALTY_S,
  gate_penalty: MAX_VALHALLA_PENALTY_S,
  exclude_unpaved: true,
};

function createRouteLocation({ lat, lng, headingDegrees }) {
  const location = { lat, lon: lng, search_cutoff: MAX_SNAP_DISTANCE_M };
  return Number.isFinite(headingDegrees) ? { ...location, heading: Math.round(headingDegrees) } : location;
}

function createHazardLocation({ lat, lng }) {
  const radiusM = ROUTE_HAZARD_RADIUS_M;
  return { lat, lon: lng, radius: radiusM, search_cutoff: radiusM, minimum_reachability: 0, node_snap_tolerance: 0 };
}

/** Valhalla multiplies the cost of an edge, so this factor adds about `penaltyS` to an edge of any length. */
function createCostFactor({ edge, penaltyS }) {
  return { shape: edge.polyline, factor: 1 + penaltyS / edge.durationS };
}

function parseRoute({ trip: { legs, summary } }) {
  return { polyline: legs[0].shape, distanceM: Math.round(summary.length * 1000), durationS: Math.round(summary.time) };
}

function parseEdge({ edge_id: id, edge_info: { shape }, edge }) {
  const speedMps = edge.speeds.default / 3.6;
  return {
    id: id.value,
    polyline: edge.forward ? shape : reversePolyline(shape),
    durationS: edge.geo_attributes.length / speedMps,
  };
}

/** Opens the Valhalla tiles in `regionDirectory`. It writes no files. */
export async function openRoadGraph(regionDirectory) {
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(await createValhallaConfig(regionDirectory));

  async function requestRoutes({ origin, destination }, options) {
    const locations = [origin, destination].map(createRouteLocation);
    try {
      const response = await actor.route({
        locations,
        costing: 'auto',
        alternates: 2,
        directions_type: 'none',
        ...options,
      });
      return [response, ...(response.alternates ?? [])].map(parseRoute);
    } catch (error) {
      if (NO_ROUTE_ERROR_CODES.includes(error.code)) return [];
      throw error;
    }
  }

  return {
    /** Returns Valhalla's preferred route for `trip` and up to 2 alternatives, or none. */
    findPlainRoutes: (trip) => requestRoutes(trip),

    /** Does the same with `edgePenalties`, each `{ edge, penaltyS }`. A penalty does not change `durationS`. */
    findDetours: (trip, edgePenalties) =>
      requestRoutes(trip, {
        costing_options: { auto: DETOUR_COSTING },
        linear_cost_factors: edgePenalties.map(createCostFactor),
      }),

    /** Returns the directed edges within `ROUTE_HAZARD_RADIUS_M` of a hazard, once for each such hazard. */
    async findHazardEdges(hazardCoordinates) {
      if (hazardCoordinates.length === 0) return [];
      const locations = hazardCoordinates.map(createHazardLocation);
      const results = await actor.locate({ locations, costing: 'auto', verbose: true });
      return results.flatMap((result) => result.edges ?? []).map(parseEdge);
    },
  };
}
