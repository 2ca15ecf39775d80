import { getDistanceM } from '../functions/src/domain/geometry.js';
import { isReportExpired } from '../functions/src/domain/reports.js';
import { createRouteIndex } from '../functions/src/domain/routeIndex.js';
import { advanceAreaCenter } from './alertArea.js';
import { advanceHeading, UNKNOWN_HEADING } from './heading.js';
import { advanceRouteProgress, createRouteProgress, getSegmentBearingDegrees, isOffRoute } from './routeProgress.js';
import {
  createHazardPasses,
  findHazardPassedOffRoute,
  findHazardPassedOnRoute,
  findHazardsAhead,
  findHazardsAlongRoute,
} from './upcomingHazards.js';

const ARRIVAL_DISTANCE_M = 30;
/** A fix from cell towers or from an approximate-location permission cannot tell one street from the next. */
const MAX_USABLE_ACCURACY_M = 100;
const NO_UPCOMING_HAZARDS = { upcomingHazards: [], remainingHazardCount: 0 };

/**
 * Returns the state of a new drive; the `apply…` functions return its successors. `phase` is `no_route`, `on_route`,
 * `off_route` or `arrived`. `upcomingHazards` is measured along the route in `on_route`, otherwise in a straight line.
 */
export function createDriveState({ route, hazards, alertRadiusM, nowMs }) {
  const emptyDrive = {
    phase: 'no_route',
    alertRadiusM,
    position: null,
    areaCenter: null,
    heading: UNKNOWN_HEADING,
    route: null,
    routeIndex: null,
    progress: null,
    passedHazard: null,
  };
  return route ? applyRoute(emptyDrive, { route, hazards, nowMs }) : applyHazards(emptyDrive, hazards, nowMs);
}

export function applyRoute(drive, { route, hazards, nowMs }) {
  const routeIndex = createRouteIndex(route.coordinates);
  const progress = createRouteProgress(routeIndex);
  return applyHazards({ ...drive, phase: 'on_route', route, routeIndex, progress }, hazards, nowMs);
}

export function applyHazards(drive, reports, nowMs) {
  const hazards = reports.filter((report) => !isReportExpired(report, nowMs));
  return updateUpcomingHazards({
    ...drive,
    hazards,
    hazardPasses: drive.route ? createHazardPasses(drive.routeIndex, hazards) : [],
    nextExpiryAtMs: Math.min(...hazards.map((hazard) => hazard.expiresAtMs ?? Infinity)),
  });
}

export function applyPosition(drive, position, nowMs) {
  if (drive.phase === 'arrived' || position.accuracyM > MAX_USABLE_ACCURACY_M) return drive;

  const heading = advanceHeading(drive.heading, position);
  const progress = drive.route && advanceRouteProgress(drive.routeIndex, drive.progress, position, heading.degrees);
  const phase = drive.route ? getRoutePhase(drive.routeIndex, progress, position) : 'no_route';
  const passedHazard =
    phase === 'on_route'
      ? findHazardPassedOnRoute(drive.hazardPasses, drive.progress.distanceAlongM, progress.distanceAlongM)
      : findHazardPassedOffRoute(drive.upcomingHazards, { position, headingDegrees: heading.degrees });

  const nextDrive = {
    ...drive,
    position,
    heading,
    progress,
    phase,
    areaCenter: advanceAreaCenter(drive.areaCenter, position),
    passedHazard: passedHazard ?? drive.passedHazard,
  };
  if (nowMs >= drive.nextExpiryAtMs) return applyHazards(nextDrive, drive.hazards, nowMs);
  return updateUpcomingHazards(nextDrive);
}

function getRoutePhase({ coordinates, lengthM }, progress, position) {
  if (isOffRoute(progress)) {
    return getDistanceM(position, coordinates.at(-1)) <= ARRIVAL_DISTANCE_M ? 'arrived' : 'off_route';
  }
  return progress.isMatched && lengthM - progress.distanceAlongM <= ARRIVAL_DISTANCE_M ? 'arrived' : 'on_route';
}

function updateUpcomingHazards(drive) {
  const { phase, position, heading, alertRadiusM: radiusM } = drive;
  if (phase === 'on_route') {
    return { ...drive, ...findHazardsAlongRoute(drive.hazardPasses, drive.progress.distanceAlongM) };
  }
  if (phase === 'arrived' || position === null) return { ...drive, ...NO_UPCOMING_HAZARDS };
  return { ...drive, ...findHazardsAhead(drive.hazards, { position, headingDegrees: heading.degrees, radiusM }) };
}

/** Returns the remaining distance and, in proportion to it, the remaining time of a drive that has a route. */
export function getRemainingTrip({ route, routeIndex, progress }) {
  const distanceM = routeIndex.lengthM - progress.distanceAlongM;
  return { distanceM, durationS: routeIndex.lengthM > 0 ? (route.durationS * distanceM) / routeIndex.lengthM : 0 };
}

/** Returns `{ lat, lng, headingDegrees }` for the map, snapped to the route while on it, or null before it is known. */
export function getVehiclePose({ position, heading, routeIndex, progress }) {
  if (progress && (progress.isMatched || position === null)) {
    return { ...progress.coordinate, headingDegrees: getSegmentBearingDegrees(routeIndex, progress.segmentIndex) };
  }
  return position && { lat: position.lat, lng: position.lng, headingDegrees: heading.degrees ?? 0 };
}
