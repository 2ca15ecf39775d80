import { backend } from './backend.js';

/** Records `eventCount` events of the rate limit `name` for `user`, at the server's current time. */
export async function recordRateLimitEvents(user, { name }, eventCount) {
  const eventTimesMs = Array(eventCount).fill(backend.clock.getNowMs());
  await backend.firestore.doc(`rateLimits/${name}_${user.uid}`).set({ subject: user.uid, eventTimesMs });
}
