import { Timestamp } from 'firebase-admin/firestore';

/**
 * Reads the rolling-window limit `name` of `subject` (a uid or a keyed hash) in `transaction`.
 * `retryAfterMs` is 0 while another event is allowed. `recordEvent` and `removeEvent` write in the same transaction.
 */
export async function readRateLimit(transaction, { firestore, name, subject, maxEventCount, windowMs, nowMs }) {
  const reference = firestore.collection('rateLimits').doc(`${name}_${subject}`);
  const snapshot = await transaction.get(reference);
  const eventTimesMs = (snapshot.get('eventTimesMs') ?? []).filter((timeMs) => timeMs > nowMs - windowMs);

  function writeEventTimes(timesMs) {
    transaction.set(reference, {
      name,
      subject,
      eventTimesMs: timesMs,
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  }

  return {
    retryAfterMs: eventTimesMs.length < maxEventCount ? 0 : Math.min(...eventTimesMs) + windowMs - nowMs,
    eventTimesMs,
    recordEvent() {
      writeEventTimes([...eventTimesMs, nowMs]);
    },
    removeEvent(eventTimeMs) {
      const eventIndex = eventTimesMs.indexOf(eventTimeMs);
      writeEventTimes(eventTimesMs.filter((_timeMs, index) => index !== eventIndex));
    },
  };
}
