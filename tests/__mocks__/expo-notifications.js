import { Platform } from 'react-native';

export const AndroidImportance = { HIGH: 6 };

/** The simulated system state. Tests set and read its fields; it is reset before each test. */
export const notificationsMock = {};

beforeEach(() => {
  Object.assign(notificationsMock, {
    permissionStatus: 'granted',
    promptAnswer: 'granted',
    devicePushToken: null,
    channels: new Map(),
    shownNotifications: [],
    handler: null,
    lastResponse: null,
    responseListeners: new Set(),
  });
});

/** Delivers `{ title, body, data }` to the open app. The system shows it only when the app's handler asks for that. */
export async function deliverNotification(content) {
  const behavior = await notificationsMock.handler?.handleNotification({ request: { content } });
  const isShown = notificationsMock.permissionStatus === 'granted' && behavior?.shouldShowBanner;
  if (isShown) notificationsMock.shownNotifications.push(content);
}

/** Taps a notification. Before the app is rendered, this is the tap that launches it. */
export function tapNotification(content) {
  const response = { notification: { request: { content } } };
  notificationsMock.lastResponse = response;
  notificationsMock.responseListeners.forEach((listener) => listener(response));
}

export async function getPermissionsAsync() {
  const status = notificationsMock.permissionStatus;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export async function requestPermissionsAsync() {
  const canPrompt = Platform.OS === 'ios' || notificationsMock.channels.size > 0;
  if (canPrompt && notificationsMock.permissionStatus === 'undetermined') {
    notificationsMock.permissionStatus = notificationsMock.promptAnswer;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId, channel) {
  notificationsMock.channels.set(channelId, channel);
}

export function setNotificationHandler(handler) {
  notificationsMock.handler = handler;
}

export async function scheduleNotificationAsync({ content, trigger }) {
  if (trigger !== null && !trigger?.type && !trigger?.channelId) {
    throw new TypeError('trigger must be null, or contain type or channelId');
  }
  const hasBanner = Platform.OS === 'ios' || content.sound !== false || Boolean(content.vibrate);
  if (hasBanner) await deliverNotification({ ...content, channelId: trigger?.channelId });
}

export async function dismissAllNotificationsAsync() {
  notificationsMock.shownNotifications = [];
}

export function getLastNotificationResponse() {
  return notificationsMock.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationsMock.lastResponse = null;
}

export function addNotificationResponseReceivedListener(listener) {
  notificationsMock.responseListeners.add(listener);
  return { remove: () => notificationsMock.responseListeners.delete(listener) };
}

export async function getDevicePushTokenAsync() {
  if (!notificationsMock.devicePushToken) throw new Error('The build has no push credentials');
  return { type: Platform.OS, data: notificationsMock.devicePushToken };
}

export async function unregisterForNotificationsAsync() {
  await getDevicePushTokenAsync();
  notificationsMock.devicePushToken = null;
}
