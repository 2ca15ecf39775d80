import { decodeRoute } from '../../services/routes.js';
import { rankRoutes } from '../../utils/routeMatching.js';

/** Counts `hazards` along a route of `findRoutes`, as the app does. */
export function countHazards(route, hazards) {
  return rankRoutes([decodeRoute(route)], hazards)[0].hazardCount;
}
