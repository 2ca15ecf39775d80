import { executeTask, registeredTaskNames } from 'expo-task-manager';

const watchers = new Set();

export const Accuracy = { High: 4, BestForNavigation: 6 };
export const ActivityType = { AutomotiveNavigation: 2 };

export const locationMock = {
  permissionStatus: 'granted',
  promptAnswer: 'granted',
  lastLocation: null,
  /** Delivers a fix to the location tasks and, unless `isInBackground`, to the foreground watchers. */
  async emitPosition({ lat, lng, accuracyM = 5, speedMps = 0, timeMs = Date.now() }, { isInBackground = false } = {}) {
    const location = {
      coords: { latitude: lat, longitude: lng, accuracy: accuracyM, speed: speedMps },
      timestamp: timeMs,
    };
    locationMock.lastLocation = location;
    if (!isInBackground) watchers.forEach((watcher) => watcher(location));
    await Promise.all([...registeredTaskNames].map((name) => executeTask(name, { data: { locations: [location] } })));
  },
};

function assertPermissionGranted() {
  if (locationMock.permissionStatus !== 'granted') throw new Error('Not authorized to use location services');
}

export async function getForegroundPermissionsAsync() {
  return { status: locationMock.permissionStatus, canAskAgain: locationMock.permissionStatus !== 'denied' };
}

export function requestForegroundPermissionsAsync() {
  if (locationMock.permissionStatus === 'undetermined') locationMock.permissionStatus = locationMock.promptAnswer;
  return getForegroundPermissionsAsync();
}

export async function getLastKnownPositionAsync() {
  assertPermissionGranted();
  return locationMock.lastLocation;
}

export async function watchPositionAsync(_options, watcher) {
  assertPermissionGranted();
  watchers.add(watcher);
  return { remove: () => watchers.delete(watcher) };
}

export const startLocationUpdatesAsync = jest.fn(async (taskName, options) => {
  assertPermissionGranted();
  if (!options.foregroundService)
    throw new Error('Without options.foregroundService, background permission is required');
  registeredTaskNames.add(taskName);
});

export async function stopLocationUpdatesAsync(taskName) {
  if (!registeredTaskNames.delete(taskName)) throw new Error(`Task "${taskName}" has not been started`);
}
