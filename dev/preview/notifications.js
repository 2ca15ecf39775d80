// A browser has no notification tray or push token, so the preview shows only the in-app banners.

export async function createNotificationChannels() {}

export async function showNotification() {}

export function enableForegroundNotifications() {}

export function subscribeToNotificationTaps() {
  return () => {};
}

export async function getPushToken() {
  throw new Error('The preview has no push token');
}

export async function revokePushToken() {}

export async function dismissNotifications() {}
