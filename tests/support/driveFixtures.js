import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../functions/src/domain/geometry.js';
import { createRouteIndex } from '../../functions/src/domain/routeIndex.js';
import { createUserDefaults } from '../../functions/src/domain/users.js';
import { createAlertLog } from '../../utils/alertLog.js';
import { createWarningSelector } from '../../utils/alertSelection.js';
import { applyPosition, createDriveState } from '../../utils/driveState.js';

// A point is `[eastM, northM]` from the sample town's centre.

export const START_TIME_MS = Date.UTC(2027, 0, 1);
const ROUTE_SPEED_MPS = 10;

export function createCoordinate([eastM, northM]) {
  return offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM, northM });
}

export function createRoute(...points) {
  const coordinates = points.map(createCoordinate);
  const { lengthM } = createRouteIndex(coordinates);
  return { coordinates, distanceM: lengthM, durationS: lengthM / ROUTE_SPEED_MPS };
}

export function createHazard(id, point, fields = {}) {
  return { id, category: 'pothole_crack', expiresAtMs: null, ...createCoordinate(point), ...fields };
}

export function createFix(point, fields = {}) {
  return { ...createCoordinate(point), accuracyM: 5, ...fields };
}

/**
 * Applies one fix a second to a new drive. Returns its final state, and `announcements`: the `hazardIds` of each
 * sentence with the `fixIndex` that caused it.
 */
export function replayFixes({ route = null, hazards = [], fixes, ...settingsFields }) {
  const settings = { ...createUserDefaults(), ...settingsFields };
  const takeDueWarnings = createWarningSelector({ settings, alertLog: createAlertLog() });
  const announcements = [];
  let drive = createDriveState({ route, hazards, alertRadiusM: settings.alertRadiusM, nowMs: START_TIME_MS });
  fixes.forEach((fix, fixIndex) => {
    const nowMs = START_TIME_MS + fixIndex * 1000;
    drive = applyPosition(drive, fix, nowMs);
    const hazardIds = takeDueWarnings(drive, nowMs).map(({ hazard }) => hazard.id);
    if (hazardIds.length > 0) announcements.push({ fixIndex, hazardIds });
  });
  return { drive, announcements };
}

export function replayPoints({ points, ...options }) {
  return replayFixes({ ...options, fixes: points.map((point) => createFix(point)) });
}
