import { createStore } from 'zustand/vanilla';
import { createDriveState } from '../utils/driveState.js';
import { createDriveController } from './driveController.js';

const IDLE_STATE = { drive: null, destination: null, hasAllRouteHazards: false, isMuted: false, isRerouting: false };

/**
 * Creates the store of the active drive, with the actions that start and end one. It lives outside React, so that
 * warnings continue while nothing renders. `drive` is described in `utils/driveState.js`, and is null between drives.
 */
export function createDriveSession() {
  const store = createStore(() => IDLE_STATE);
  let controller = null;

  async function endDrive() {
    const endedController = controller;
    controller = null;
    store.setState(IDLE_STATE);
    await endedController?.stop();
  }

  return {
    ...store,
    endDrive,

    /**
     * Starts a drive, with or without `route` and `destination`. It rejects when the location updates cannot start.
     *
     * @param plan.hasAllRouteHazards false when `hazards` may lack some on the route
     * @param plan.settings the user's `{ alertRadiusM, alertCategories, audioAlerts }`
     * @param dependencies `{ backend, driveLocation, announcer, alertLog, notification }`
     */
    async startDrive({ route = null, destination = null, hazards, hasAllRouteHazards, settings }, dependencies) {
      await endDrive();
      const drive = createDriveState({ route, hazards, alertRadiusM: settings.alertRadiusM, nowMs: Date.now() });
      store.setState({ drive, destination, hasAllRouteHazards, isMuted: !settings.audioAlerts });
      controller = createDriveController({ store, settings, ...dependencies });
      try {
        await controller.start();
      } catch (error) {
        await endDrive();
        throw error;
      }
    },

    setMuted: (isMuted) => controller?.setMuted(isMuted),
    suppressWarning: (reportId) => controller?.suppressWarning(reportId),

    dismissPassedHazard() {
      store.setState(({ drive }) => ({ drive: drive && { ...drive, passedHazard: null } }));
    },
  };
}
