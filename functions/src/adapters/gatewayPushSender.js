import { NOTIFICATION_CHANNEL_ID } from '../domain/push.js';

/** The vote or moderation that caused a push waits for the gateway, at most this long. */
const REQUEST_TIMEOUT_MS = 2000;

/** Creates the PushSender that posts to the operator's gateway. With an empty `gatewayUrl` it sends nothing. */
export function createGatewayPushSender({ firestore, gatewayUrl, gatewayToken }) {
  if (!gatewayUrl) return { async register() {}, async send() {} };

  async function postMessage(message) {
    const response = await fetch(gatewayUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${gatewayToken}`, 'content-type': 'application/json' },
      body: JSON.stringify(message),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`The push gateway answered "${message.type}" with status ${response.status}`);
  }

  return {
    register: (token) => postMessage({ type: 'register', token }),
    async send(userId, payload) {
      const token = (await firestore.collection('users').doc(userId).get()).get('pushToken');
      if (token) await postMessage({ type: 'send', token, channelId: NOTIFICATION_CHANNEL_ID, ...payload });
    },
  };
}
