import * as Location from 'expo-location';
import { defineTask, isTaskRegisteredAsync } from 'expo-task-manager';
import { THEME_COLORS } from '../utils/theme.js';
import { convertLocation } from './location.js';

const TASK_NAME = 'drive-location';
const UPDATE_INTERVAL_MS = 1000;
/** In the background Android runs timers only during a task, and Firestore delivers its snapshots through timers. */
const TASK_DURATION_MS = 100;

// The task must be defined at module scope, so its listener is kept there too.
let positionListener = null;

defineTask(TASK_NAME, async ({ data }) => {
  // The system restores the task after it has ended the app during a drive, when no drive exists any more.
  if (!positionListener) return stopDriveLocation();
  // Only the last location of a batch is current.
  const location = data?.locations?.at(-1);
  if (location) positionListener(convertLocation(location));
  return new Promise((resolve) => setTimeout(resolve, TASK_DURATION_MS));
});

/**
 * Delivers positions with another app in front or the screen off, on while-in-use permission. Android requires the
 * app to be in the foreground during this call, and shows `notification` (`{ title, body }`) until the updates stop.
 */
export function startDriveLocation({ notification, onPosition }) {
  positionListener = onPosition;
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.BestForNavigation,
    activityType: Location.ActivityType.AutomotiveNavigation,
    timeInterval: UPDATE_INTERVAL_MS,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: notification.title,
      notificationBody: notification.body,
      notificationColor: THEME_COLORS.light.accent,
      killServiceOnDestroy: true,
    },
  });
}

export async function stopDriveLocation() {
  positionListener = null;
  // On Android, Location.hasStartedLocationUpdatesAsync rejects without the background location permission.
  if (await isTaskRegisteredAsync(TASK_NAME)) await Location.stopLocationUpdatesAsync(TASK_NAME);
}
