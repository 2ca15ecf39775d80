import pTimeout from 'p-timeout';

const UNREGISTER_TIMEOUT_MS = 3000;

/**
 * Stores this device's push token for the signed-in user, unless it equals `registeredToken`. It never rejects: push is
 * optional, the app shows the same events itself, and the next start tries again.
 */
export async function registerForPush({ backend, notifications }, registeredToken) {
  try {
    const token = await notifications.getPushToken();
    if (token !== registeredToken) await backend.callFunction('registerPushToken', { token });
  } catch {
    // A build without push credentials has no token.
  }
}

async function clearPushToken({ backend, notifications }) {
  const token = await notifications.getPushToken();
  await Promise.allSettled([backend.callFunction('clearPushToken', { token }), notifications.revokePushToken()]);
}

/** Ends the user's notifications on this device. Call it before sign-out, which it never fails or blocks for long. */
export async function unregisterFromPush(services) {
  await Promise.allSettled([
    services.notifications.dismissNotifications(),
    pTimeout(clearPushToken(services), { milliseconds: UNREGISTER_TIMEOUT_MS }),
  ]);
}
