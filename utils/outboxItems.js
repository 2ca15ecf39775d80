import { getExpiresAtMs } from '../functions/src/domain/reports.js';
import { getErrorReason, isTransientError } from './errors.js';

// The `status` of an Outbox item:
// - `pending`: sent automatically from `nextAttemptAtMs` on.
// - `limited`: the same, after the server refused it for a rate limit.
// - `duplicate`: waits for the user's `duplicateAnswer`, which is `confirm` or `file`.
// - `failed`: waits for a manual retry.

export const MAX_ATTEMPT_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 5000;
const RETRY_DELAY_FACTOR = 4;

/** The changes that make an item due at once, with all of its attempts available. */
export const RETRY_CHANGES = { status: 'pending', attempts: 0, lastError: null, nextAttemptAtMs: 0 };

/**
 * Creates an Outbox item. Its `id` becomes the report's id, which makes every retry idempotent.
 *
 * @param report.duplicate `{ id, isOwnReport }` of the existing report that `duplicateAnswer` refers to.
 * @param report.isDelayed Whether the user has been told that the item is waiting.
 */
export function createOutboxItem({ category, lat, lng, note = null, ...fields }) {
  return {
    photoPaths: [],
    uploadedPhotoCount: 0,
    address: null,
    duplicate: null,
    duplicateAnswer: null,
    isDelayed: false,
    ...RETRY_CHANGES,
    ...fields,
    payload: { category, lat, lng, note },
  };
}

/** Returns whether the Outbox sends `item` without an action of the user. */
export function isScheduled(item) {
  return item.status === 'pending' || item.status === 'limited';
}

/** Returns the oldest item that is due, or undefined. */
export function findDueItem(items, nowMs) {
  return items.find((item) => isScheduled(item) && item.nextAttemptAtMs <= nowMs);
}

/** Returns when the next item is due, or Infinity. */
export function getNextAttemptAtMs(items) {
  return Math.min(...items.filter(isScheduled).map((item) => item.nextAttemptAtMs));
}

/** Returns the changes to `item` after sending it failed. A rate limit or a lost connection uses up no attempt. */
export function getFailureChanges(item, error, { isOnline, nowMs }) {
  const lastError = getErrorReason(error);
  const retryAfterMs = error.details?.retryAfterMs;
  if (retryAfterMs > 0) return { status: 'limited', lastError, nextAttemptAtMs: nowMs + retryAfterMs };
  if (!isOnline && isTransientError(error)) return { status: 'pending', lastError };

  const attempts = item.attempts + 1;
  if (!isTransientError(error) || attempts >= MAX_ATTEMPT_COUNT) return { status: 'failed', attempts, lastError };
  const retryDelayMs = FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** item.attempts;
  return { status: 'pending', attempts, lastError, nextAttemptAtMs: nowMs + retryDelayMs };
}

/** Returns the reports that `items` will become, in the shape that `findDuplicateReport` compares. */
export function getUnsentReports(items) {
  return items
    .filter((item) => item.duplicateAnswer !== 'confirm')
    .map(({ id, payload, capturedAtMs }) => ({
      ...payload,
      id,
      createdAtMs: capturedAtMs,
      expiresAtMs: getExpiresAtMs(payload.category, capturedAtMs),
      isOwnReport: true,
    }));
}
