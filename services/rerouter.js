import { getDistanceM } from '../functions/src/domain/geometry.js';
import { isReportExpired } from '../functions/src/domain/reports.js';
import { rankRoutes } from '../utils/routeMatching.js';
import { loadCorridorReports } from './corridorReports.js';
import { requestRoutes } from './routes.js';

const MIN_RETRY_INTERVAL_MS = 15_000;
/** A vehicle that is parked away from every road would otherwise request the same route indefinitely. */
const MIN_RETRY_DISTANCE_M = 50;

/** Finds new routes to `destination`, and limits how often a drive that stays off its route asks for one. */
export function createRerouter({ backend, destination }) {
  let lastAttemptPosition = null;

  return {
    isAttemptDue(position) {
      if (lastAttemptPosition === null) return true;
      return (
        Math.abs(position.timeMs - lastAttemptPosition.timeMs) >= MIN_RETRY_INTERVAL_MS &&
        getDistanceM(lastAttemptPosition, position) >= MIN_RETRY_DISTANCE_M
      );
    },

    /** Returns `{ route, reports, hasAllRouteHazards }`, or null when there is no connection or no route. */
    async findRoute({ position, heading }) {
      lastAttemptPosition = position;
      const origin = { ...position, headingDegrees: heading.degrees };
      const routes = await requestRoutes(backend, { origin, destination }).catch(() => null);
      if (routes === null) return null;

      const reports = await loadCorridorReports(backend.firestore, routes).catch(() => null);
      const hazards = reports && reports.filter((report) => !isReportExpired(report, Date.now()));
      return { route: rankRoutes(routes, hazards)[0], reports: hazards ?? [], hasAllRouteHazards: hazards !== null };
    },
  };
}
