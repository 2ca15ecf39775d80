import { Timestamp } from 'firebase-admin/firestore';
import { QUEUE_FLAG_COUNT, RESOLVE_DISMISS_MARGIN } from '../domain/votes.js';
import { createEventFields } from '../push/accountEvents.js';

/** Only a confirm that earns points is an event, so a report on a busy road does not flood its author with messages. */
export function getConfirmChanges(report, { awardedPoints, nowMs }) {
  return {
    confirmCount: report.confirmCount + 1,
    lastConfirmedAt: Timestamp.fromMillis(nowMs),
    earnedPoints: report.earnedPoints + awardedPoints,
    ...(awardedPoints > 0 && createEventFields('confirmed', nowMs)),
  };
}

export function getDismissChanges(report, { nowMs }) {
  const dismissCount = report.dismissCount + 1;
  if (dismissCount - report.confirmCount < RESOLVE_DISMISS_MARGIN) return { dismissCount };
  return { dismissCount, status: 'resolved', ...createEventFields('resolved', nowMs) };
}

export function getFlagChanges(report, { flagReason, nowMs }) {
  const flagCount = report.flagCount + 1;
  const flagReasonCounts = { ...report.flagReasonCounts };
  if (flagReason) flagReasonCounts[flagReason] = (flagReasonCounts[flagReason] ?? 0) + 1;
  const entersQueue = flagCount >= QUEUE_FLAG_COUNT && !report.queuedAt;
  return { flagCount, flagReasonCounts, ...(entersQueue && { queuedAt: Timestamp.fromMillis(nowMs) }) };
}
