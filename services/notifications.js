import * as Notifications from 'expo-notifications';
import { NOTIFICATION_CHANNEL_ID } from '../functions/src/domain/push.js';

// On Android the channel decides the sound, and a notification with neither sound nor vibration gets no banner.
const SILENT_CHANNEL_ID = 'silentAlerts';
const VIBRATION_PATTERN_MS = [0, 250];

/** Creates or renames the Android channels. Android 13 shows its permission prompt only once a channel exists. */
export async function createNotificationChannels(t) {
  const importance = Notifications.AndroidImportance.HIGH;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: t('permissions.notifications.channelName'),
    importance,
  });
  await Notifications.setNotificationChannelAsync(SILENT_CHANNEL_ID, {
    name: t('permissions.notifications.silentChannelName'),
    importance,
    sound: null,
    enableVibrate: true,
  });
}

/** Shows a local notification at once. A tap opens the report `data.reportId`. */
export async function showNotification({ title, body, data, hasSound }) {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data, sound: hasSound, vibrate: VIBRATION_PATTERN_MS },
    trigger: { channelId: hasSound ? NOTIFICATION_CHANNEL_ID : SILENT_CHANNEL_ID },
  });
}

/** Lets the system show notifications while the app is open, except account events, which the app shows itself. */
export function enableForegroundNotifications() {
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isShown = !request.content.data?.accountEventType;
      return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
    },
  });
}

/** Calls `onTap(data)` once for each tapped notification, including the one that launched the app. */
export function subscribeToNotificationTaps(onTap) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    onTap(response.notification.request.content.data ?? {});
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Returns `android:<token>` or `ios:<token>`. It rejects in a build without push credentials. */
export async function getPushToken() {
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return `${type}:${data}`;
}

/** Invalidates this device's push token. */
export function revokePushToken() {
  return Notifications.unregisterForNotificationsAsync();
}

export function dismissNotifications() {
  return Notifications.dismissAllNotificationsAsync();
}
