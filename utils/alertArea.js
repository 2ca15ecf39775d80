import { getBoundsAround, getDistanceM } from '../functions/src/domain/geometry.js';

/** The area of live reports follows the user in steps, since each step subscribes to it again. */
const AREA_STEP_M = 500;
/** Covers the distance that a vehicle travels while the next area loads. */
const AREA_MARGIN_M = 200;

/** Returns `areaCenter` itself until `position` is a step away from it. */
export function advanceAreaCenter(areaCenter, position) {
  return areaCenter && getDistanceM(areaCenter, position) < AREA_STEP_M ? areaCenter : position;
}

/** Returns the bounds that contain `radiusM` around every position that keeps `areaCenter`. */
export function getAreaBounds(areaCenter, radiusM) {
  return getBoundsAround(areaCenter, radiusM + AREA_STEP_M + AREA_MARGIN_M);
}
