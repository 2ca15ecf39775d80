import { getBearingDegrees, getDistanceM } from '../functions/src/domain/geometry.js';

const MIN_BASELINE_M = 15;
/** Over a baseline of fewer accuracy radii, GPS noise turns the heading of a standing vehicle. */
const BASELINE_ACCURACY_RATIO = 4;

export const UNKNOWN_HEADING = { degrees: null, origin: null };

/** Derives the heading from successive fixes, because Android reports an unknown heading as north. */
export function advanceHeading(heading, position) {
  if (heading.origin === null) return { ...heading, origin: position };
  const baselineM = Math.max(MIN_BASELINE_M, position.accuracyM * BASELINE_ACCURACY_RATIO);
  if (getDistanceM(heading.origin, position) < baselineM) return heading;
  return { degrees: getBearingDegrees(heading.origin, position), origin: position };
}

export function getRelativeBearingRadians(bearingDegrees, headingDegrees) {
  return ((bearingDegrees - headingDegrees) * Math.PI) / 180;
}

/** Returns whether a bearing is within 90° of the heading. With a null heading, every bearing is. */
export function isBearingAhead(bearingDegrees, headingDegrees) {
  return headingDegrees === null || Math.cos(getRelativeBearingRadians(bearingDegrees, headingDegrees)) > 0;
}
