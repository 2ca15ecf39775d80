import { Timestamp } from 'firebase-admin/firestore';
import { createRefusal } from './refusals.js';

function createLimitRefusal({ name, maxEventCount, windowMs, refusalReason = 'rate_limited' }, retryAfterMs) {
  const message = `The rate limit "${name}" allows ${maxEventCount} events in ${windowMs} ms`;
  return createRefusal('resource-exhausted', refusalReason, message, { retryAfterMs });
}

/**
 * Reads the rolling-window limit `name` of `subject` (a uid or a keyed hash) in `transaction`. While another event is
 * allowed, `retryAfterMs` is 0 and `refusal` is null. `recordEvent` and `removeEvent` write in the same transaction.
 */
export async function readRateLimit(transaction, { firestore, subject, nowMs, ...limit }) {
  const { name, maxEventCount, windowMs } = limit;
  const reference = firestore.collection('rateLimits').doc(`${name}_${subject}`);
  const snapshot = await transaction.get(reference);
  const eventTimesMs = (snapshot.get('eventTimesMs') ?? []).filter((timeMs) => timeMs > nowMs - windowMs);
  const retryAfterMs = eventTimesMs.length < maxEventCount ? 0 : Math.min(...eventTimesMs) + windowMs - nowMs;

  function writeEventTimes(timesMs) {
    transaction.set(reference, {
      name,
      subject,
      eventTimesMs: timesMs,
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  }

  return {
    retryAfterMs,
    refusal: retryAfterMs > 0 ? createLimitRefusal(limit, retryAfterMs) : null,
    recordEvent() {
      writeEventTimes([...eventTimesMs, nowMs]);
    },
    removeEvent(eventTimeMs) {
      const eventIndex = eventTimesMs.indexOf(eventTimeMs);
      writeEventTimes(eventTimesMs.filter((_timeMs, index) => index !== eventIndex));
    },
  };
}
