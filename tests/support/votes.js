import { QUEUE_FLAG_COUNT } from '../../functions/src/domain/votes.js';
import { callFunction, createTestUser, createTimestamp } from './backend.js';
import { createTestReport } from './reports.js';

export function createTestUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

/** Sends the `castVote` request from `voterCount` new users, one after another. */
export async function castTestVotes(voterCount, request) {
  for (const voter of await createTestUsers(voterCount)) await callFunction(voter, 'castVote', request);
}

/** Writes a report that entered the moderation queue at `queuedAtMs`. */
export async function createQueuedReport({ queuedAtMs = Date.now(), ...fields } = {}) {
  return createTestReport({
    flagCount: QUEUE_FLAG_COUNT,
    flagReasonCounts: { false_report: QUEUE_FLAG_COUNT },
    queuedAt: await createTimestamp(queuedAtMs),
    ...fields,
  });
}
