import * as Location from 'expo-location';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: 2000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Converts an expo-location fix to the app's position. An approximate permission shows as a large `accuracyM`. */
export function convertLocation({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports an unknown speed as -1.
    speedMps: Math.max(coords.speed ?? 0, 0),
    timeMs: timestamp,
  };
}

/**
 * Calls `onPosition` with the last known position and then with each foreground fix, or `onError` when the phone's
 * location service is off. Returns the unsubscribe function.
 */
export function subscribeToPosition(onPosition, onError) {
  const handleLocation = (location) => onPosition(convertLocation(location));

  async function startWatching() {
    const lastLocation = await Location.getLastKnownPositionAsync();
    if (lastLocation) handleLocation(lastLocation);
    return Location.watchPositionAsync(WATCH_OPTIONS, handleLocation);
  }

  const subscriptionPromise = startWatching().catch((error) => void onError(error));
  return () => void subscriptionPromise.then((subscription) => subscription?.remove());
}
