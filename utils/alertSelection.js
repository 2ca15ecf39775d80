import { getBoundsAround, getDistanceM, isWithinBounds } from '../functions/src/domain/geometry.js';
import { isReportExpired } from '../functions/src/domain/reports.js';

export const WARNING_DISTANCE_M = 500;
/** A hazard at most this far beyond an announced one joins its sentence. */
export const WARNING_GROUP_DISTANCE_M = 100;
/** The time that one sentence needs. A later warning is computed after it, with its distance at that time. */
const MIN_WARNING_INTERVAL_MS = 5000;
/** A hazard this near interrupts the previous sentence: at 130 km/h the interval covers 180 m. */
const URGENT_DISTANCE_M = 250;
/** At start-up the phone first delivers its last known position, which can be from another town. */
const MAX_POSITION_AGE_MS = 120_000;

/** Returns `[{ hazard, distanceM }]` for the hazards within `radiusM` of `center`, nearest first. */
export function findHazardsInRadius(hazards, center, radiusM) {
  const bounds = getBoundsAround(center, radiusM);
  return hazards
    .filter((hazard) => isWithinBounds(hazard, bounds))
    .map((hazard) => ({ hazard, distanceM: getDistanceM(center, hazard) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

function isAlertDue(hazard, { settings, alertLog, nowMs }) {
  return (
    settings.alertCategories.includes(hazard.category) &&
    !isReportExpired(hazard, nowMs) &&
    !alertLog.hasRecentAlert(hazard.id, nowMs)
  );
}

function getReportId({ hazard }) {
  return hazard.id;
}

/** Returns the `[{ hazard, distanceM }]` that are due for one notification, nearest first, and logs them. */
export function takeDueProximityAlerts({ reports, position, settings, alertLog, nowMs }) {
  if (nowMs - position.timeMs > MAX_POSITION_AGE_MS || position.accuracyM > settings.alertRadiusM) return [];
  const nearbyHazards = findHazardsInRadius(reports, position, settings.alertRadiusM);
  const alerts = nearbyHazards.filter(({ hazard }) => isAlertDue(hazard, { settings, alertLog, nowMs }));
  if (alerts.length > 0) alertLog.recordAlerts(alerts.map(getReportId), nowMs);
  return alerts;
}

function selectDriveWarnings({ drive, lastWarningAtMs, ...criteria }) {
  const isOnRoute = drive.phase === 'on_route';
  if (drive.position === null || (isOnRoute && !drive.progress.isMatched)) return [];

  const dueHazards = drive.upcomingHazards.filter(({ hazard }) => isAlertDue(hazard, criteria));
  const rangeM = isOnRoute ? WARNING_DISTANCE_M : criteria.settings.alertRadiusM;
  const nearestDistanceM = dueHazards[0]?.distanceM ?? Infinity;
  if (nearestDistanceM > rangeM) return [];

  const isSpeaking = Math.abs(criteria.nowMs - lastWarningAtMs) < MIN_WARNING_INTERVAL_MS;
  if (isSpeaking && nearestDistanceM > URGENT_DISTANCE_M) return [];

  const groupRangeM = Math.max(rangeM, nearestDistanceM + WARNING_GROUP_DISTANCE_M);
  return dueHazards.filter(({ distanceM }) => distanceM <= groupRangeM);
}

/**
 * Creates `takeDueWarnings(drive, nowMs)` for one drive. It returns the `[{ hazard, distanceM }]` that are due for one
 * spoken sentence, nearest first, and logs them.
 */
export function createWarningSelector({ settings, alertLog }) {
  let lastWarningAtMs = -Infinity;

  return function takeDueWarnings(drive, nowMs) {
    const warnings = selectDriveWarnings({ drive, lastWarningAtMs, settings, alertLog, nowMs });
    if (warnings.length > 0) {
      alertLog.recordAlerts(warnings.map(getReportId), nowMs);
      lastWarningAtMs = nowMs;
    }
    return warnings;
  };
}
