import { getBearingDegrees, getDistanceM } from '../functions/src/domain/geometry.js';

/** A hazard within this distance of a POI is listed with it. */
export const POI_HAZARD_RADIUS_M = 200;
/** The Nearby tab lists the hazards within the first of these radii that holds `MIN_NEARBY_REPORT_COUNT`. */
export const NEARBY_RADII_M = [700, 1500, 3000, 6000];
export const MIN_NEARBY_REPORT_COUNT = 8;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns the `items` within `radiusM` of `origin`, nearest first. */
export function selectNearest(items, origin, radiusM = Infinity) {
  return items
    .map((item) => ({ item, distanceM: getDistanceM(origin, item) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ item }) => item);
}

/** Returns the nearest of the eight compass points to the direction from `origin` to `target`. */
export function getCompassPoint(origin, target) {
  return COMPASS_POINTS[Math.round(getBearingDegrees(origin, target) / 45) % COMPASS_POINTS.length];
}
