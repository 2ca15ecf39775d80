import { getGridRanges } from '../functions/src/domain/geohashRanges.js';
import { getAreaBounds } from '../utils/alertArea.js';
import { createWarningSelector, WARNING_DISTANCE_M } from '../utils/alertSelection.js';
import { applyHazards, applyPosition, applyRoute } from '../utils/driveState.js';
import { mergeReports } from '../utils/reportMerging.js';
import { formatSpokenWarning } from '../utils/warningText.js';
import { loadCorridorReports } from './corridorReports.js';
import { subscribeToReports } from './reportQueries.js';
import { createRerouter } from './rerouter.js';

/** A new route usually arrives within this many fixes off the old one, and makes warnings by radius unnecessary. */
const RADIUS_FALLBACK_FIX_COUNT = 6;

/** Runs the drive in `store`. Warnings, rerouting and arrival follow from location events, never from a timer. */
export function createDriveController({ store, settings, backend, driveLocation, announcer, alertLog, notification }) {
  const rerouter = createRerouter({ backend, destination: store.getState().destination });
  const takeDueWarnings = createWarningSelector({ settings, alertLog });
  let unsubscribeFromReports = null;
  let isStopped = false;

  function announceText(formatText) {
    announcer.announceText(formatText, { isMuted: store.getState().isMuted });
  }

  function announceDueWarnings(nowMs) {
    const { drive, isRerouting } = store.getState();
    if (isRerouting && drive.phase === 'off_route' && drive.progress.missedFixCount < RADIUS_FALLBACK_FIX_COUNT) return;
    const warnings = takeDueWarnings(drive, nowMs);
    if (warnings.length === 0) return;
    announceText((t) => formatSpokenWarning({ warnings, isOnRoute: drive.phase === 'on_route' }, t));
  }

  function addReports(update) {
    const { drive } = store.getState();
    store.setState({ drive: applyHazards(drive, mergeReports(drive.hazards, update), Date.now()) });
  }

  async function loadMissingRouteHazards() {
    const { drive, hasAllRouteHazards } = store.getState();
    if (drive.phase !== 'on_route' || hasAllRouteHazards) return;
    const reports = await loadCorridorReports(backend.firestore, [drive.route]).catch(() => null);
    if (reports === null || isStopped || store.getState().drive.route !== drive.route) return;
    addReports({ reports });
    store.setState({ hasAllRouteHazards: true });
  }

  function subscribeToArea(areaCenter) {
    const bounds = getAreaBounds(areaCenter, Math.max(settings.alertRadiusM, WARNING_DISTANCE_M));
    unsubscribeFromReports?.();
    unsubscribeFromReports = subscribeToReports(backend.firestore, getGridRanges(bounds), {
      onChange: ({ reports, isTruncated }) => addReports({ reports, completeBounds: isTruncated ? null : bounds }),
      // The known hazards still warn, and the next area subscribes again.
      onError() {},
    });
  }

  function handlePosition(position) {
    if (isStopped) return;
    const nowMs = Date.now();
    const { drive: previousDrive, isRerouting } = store.getState();
    const drive = applyPosition(previousDrive, position, nowMs);
    if (drive === previousDrive) return;
    store.setState({ drive });

    if (drive.phase === 'arrived') {
      announceText((t) => t('speech.arrived'));
      stopUpdates();
      return;
    }
    if (drive.phase === 'off_route' && !isRerouting && rerouter.isAttemptDue(position)) replaceRoute();
    announceDueWarnings(nowMs);
    if (drive.areaCenter !== previousDrive.areaCenter) {
      subscribeToArea(drive.areaCenter);
      loadMissingRouteHazards();
    }
  }

  async function replaceRoute() {
    store.setState({ isRerouting: true });
    const result = await rerouter.findRoute(store.getState().drive);
    if (isStopped) return;
    store.setState({ isRerouting: false });

    const { drive } = store.getState();
    if (result === null || drive.phase !== 'off_route') return;
    const { route, reports, hasAllRouteHazards } = result;
    const hazards = mergeReports(drive.hazards, { reports });
    store.setState({ drive: applyRoute(drive, { route, hazards, nowMs: Date.now() }), hasAllRouteHazards });
  }

  async function stopUpdates() {
    if (isStopped) return;
    isStopped = true;
    unsubscribeFromReports?.();
    await driveLocation.stopDriveLocation();
  }

  return {
    start: () => driveLocation.startDriveLocation({ notification, onPosition: handlePosition }),
    stop: () => Promise.all([stopUpdates(), announcer.stopAudio()]),
    suppressWarning: (reportId) => alertLog.recordAlerts([reportId], Date.now()),

    setMuted(isMuted) {
      store.setState({ isMuted });
      if (isMuted) announcer.stopAudio();
    },
  };
}
