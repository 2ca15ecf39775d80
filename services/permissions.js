import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { i18n } from './i18n.js';
import { createNotificationChannels } from './notifications.js';

/** Android 13 shows its notification prompt only when a channel exists. */
async function requestNotificationPermission() {
  await createNotificationChannels(i18n.t);
  return Notifications.requestPermissionsAsync();
}

const PERMISSION_APIS = {
  location: { get: Location.getForegroundPermissionsAsync, request: Location.requestForegroundPermissionsAsync },
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  notifications: { get: Notifications.getPermissionsAsync, request: requestNotificationPermission },
};

function convertResponse({ status, canAskAgain }) {
  return { status, canAskAgain };
}

/** Returns `{ status: 'granted' | 'denied' | 'undetermined', canAskAgain }` for a key of `PERMISSION_APIS`. */
export async function getPermission(name) {
  return convertResponse(await PERMISSION_APIS[name].get());
}

export async function requestPermission(name) {
  return convertResponse(await PERMISSION_APIS[name].request());
}

export function openSystemSettings() {
  return Linking.openSettings();
}
