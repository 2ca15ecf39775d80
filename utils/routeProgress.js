import { getBearingDegrees, getDistanceM } from '../functions/src/domain/geometry.js';
import { findRouteProjections } from '../functions/src/domain/routeIndex.js';
import { isBearingAhead } from './heading.js';

const OFF_ROUTE_DISTANCE_M = 50;
const OFF_ROUTE_FIX_COUNT = 3;
/** A less accurate fix can lie 50 m off the route while the vehicle is on it. */
const ACCURATE_FIX_RADIUS_M = 30;
/** How far GPS noise can move a fix along the route, in either direction. */
const NOISE_ALLOWANCE_M = 75;
/** The largest assumed ratio of road distance to straight distance between two fixes. */
const MAX_DETOUR_RATIO = 2;
const FORWARD_COST_PER_M = 0.2;
const BACKWARD_COST_PER_M = 0.6;

export function createRouteProgress({ coordinates }) {
  return { distanceAlongM: 0, segmentIndex: 0, coordinate: coordinates[0], isMatched: false, missedFixCount: 0 };
}

export function isOffRoute(progress) {
  return progress.missedFixCount >= OFF_ROUTE_FIX_COUNT;
}

export function getSegmentBearingDegrees({ coordinates }, segmentIndex) {
  return getBearingDegrees(coordinates[segmentIndex], coordinates[segmentIndex + 1]);
}

/** Where a route doubles back, both legs are equally near, so the step along the route decides between them. */
function selectProjection(projections, progress) {
  function getCost({ offsetM, distanceAlongM }) {
    const stepM = distanceAlongM - progress.distanceAlongM;
    return offsetM + Math.abs(stepM) * (stepM >= 0 ? FORWARD_COST_PER_M : BACKWARD_COST_PER_M);
  }
  return projections.sort((first, second) => getCost(first) - getCost(second))[0];
}

function createMatchedProgress({ segmentIndex, coordinate }, distanceAlongM) {
  return { distanceAlongM, segmentIndex, coordinate, isMatched: true, missedFixCount: 0 };
}

/**
 * Returns the progress after one fix. A fix matches only the part of the route that the vehicle can have reached. After
 * `OFF_ROUTE_FIX_COUNT` misses it matches any part that runs in the direction of `headingDegrees`.
 */
export function advanceRouteProgress(routeIndex, progress, position, headingDegrees) {
  const projections = findRouteProjections(routeIndex, position, OFF_ROUTE_DISTANCE_M);
  const maxStepM = getDistanceM(progress.coordinate, position) * MAX_DETOUR_RATIO + NOISE_ALLOWANCE_M;
  const reachableProjections = projections.filter(({ distanceAlongM }) => {
    const stepM = distanceAlongM - progress.distanceAlongM;
    return stepM >= -NOISE_ALLOWANCE_M && stepM <= maxStepM;
  });
  if (reachableProjections.length > 0) {
    const projection = selectProjection(reachableProjections, progress);
    return createMatchedProgress(projection, Math.max(projection.distanceAlongM, progress.distanceAlongM));
  }

  const isAccurate = position.accuracyM <= ACCURATE_FIX_RADIUS_M;
  const missedFixCount = progress.missedFixCount + (isAccurate ? 1 : 0);
  const unmatchedProgress = { ...progress, isMatched: false, missedFixCount };
  if (!isOffRoute(unmatchedProgress)) return unmatchedProgress;

  const alignedProjections = projections.filter(({ segmentIndex }) =>
    isBearingAhead(getSegmentBearingDegrees(routeIndex, segmentIndex), headingDegrees),
  );
  const projection = selectProjection(alignedProjections, progress);
  return projection ? createMatchedProgress(projection, projection.distanceAlongM) : unmatchedProgress;
}
