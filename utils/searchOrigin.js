import { getDistanceM } from '../functions/src/domain/geometry.js';

/** Below this zoom the map spans several cities, so its centre is not a location that the user chose. */
const MIN_CITY_ZOOM = 10;
const MAX_SAME_CITY_DISTANCE_M = 25_000;

/**
 * Returns the `{ coordinate, isOwnPosition }` by which search results are ranked and from which their distances are
 * measured: the user's `position`, unless the map shows another city. It is null when neither is known.
 */
export function getSearchOrigin(position, viewport) {
  const isNearPosition = position && getDistanceM(position, viewport.center) <= MAX_SAME_CITY_DISTANCE_M;
  if (viewport.zoom >= MIN_CITY_ZOOM && !isNearPosition) return { coordinate: viewport.center, isOwnPosition: false };
  return position && { coordinate: position, isOwnPosition: true };
}
