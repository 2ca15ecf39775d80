import { millisecondsInHour } from 'date-fns/constants';
import { SAMPLE_TOWN_CENTER } from '../../../dev/sampleRegion/center.js';
import { offsetCoordinate } from '../../../functions/src/domain/geometry.js';
import { REPORT_RATE_LIMIT } from '../../../functions/src/domain/reports.js';
import { isTransientError } from '../../../utils/errors.js';
import {
  backend,
  callFunction,
  callFunctionWithRetry,
  createTestUser,
  getDocument,
  getPoints,
  listDocuments,
} from '../../support/backend.js';
import { recordRateLimitEvents } from '../../support/rateLimits.js';
import { createSubmission, createTestReport, submitTestReport } from '../../support/reports.js';

const NOW_MS = Date.UTC(2027, 0, 7, 12);
let user;

beforeEach(async () => {
  backend.clock.setNowMs(NOW_MS);
  user = await createTestUser();
});

function submitReport(submission) {
  return callFunction(user, 'submitReport', submission);
}

/**
 * Sends all `submissions` at once, and returns the result or refusal reason of each. A transient error is
 * retried in turn, as the Outbox does: the emulator ends a lock conflict only by timeout, so joint retries can starve.
 */
async function submitSimultaneously(submissions) {
  const getOutcome = (submission) =>
    submitReport(submission).then(
      (result) => result.submissionResult,
      (error) => (isTransientError(error) ? 'transient' : error.reason),
    );
  const outcomes = await Promise.all(submissions.map(getOutcome));
  for (const [index, submission] of submissions.entries()) {
    while (outcomes[index] === 'transient') outcomes[index] = await getOutcome(submission);
  }
  return outcomes;
}

async function submitAndReadReport(fields) {
  const { id } = await submitTestReport(user, fields);
  return { id, ...(await getDocument(`reports/${id}`)) };
}

describe('a new report', () => {
  it('is stored with its author, position and trimmed note', async () => {
    const report = await submitAndReadReport({ lat: 57.64911, lng: 10.40744, note: ' Deep hole ' });

    expect(report).toMatchObject({ authorId: user.uid, status: 'active', geohash: 'u4pruydqqv', note: 'Deep hole' });
  });

  it('earns 10 points', async () => {
    const report = await submitAndReadReport();

    expect(report.earnedPoints).toBe(10);
    expect(await getPoints(user)).toBe(10);
  });

  it('has a public copy without the private fields', async () => {
    const { id, authorId, flagCount, earnedPoints, updatedAt, ...publicFields } = await submitAndReadReport();

    expect(await getDocument(`publicReports/${id}`)).toEqual({ ...publicFields, isAuthorDeleted: false });
  });

  it.each([
    [60_000, NOW_MS - 60_000],
    [-60_000, NOW_MS],
  ])('with captureAgeMs %d is dated %d', async (captureAgeMs, expectedCreatedAtMs) => {
    const report = await submitAndReadReport({ captureAgeMs });

    expect(report.createdAt.toMillis()).toBe(expectedCreatedAtMs);
  });

  it('of an accident expires 6 hours after its capture', async () => {
    const report = await submitAndReadReport({ category: 'accident', captureAgeMs: millisecondsInHour });

    expect(report.expiresAt.toMillis()).toBe(NOW_MS + 5 * millisecondsInHour);
  });

  it('of an accident that arrives after 6 hours is resolved and earns nothing', async () => {
    const report = await submitAndReadReport({ category: 'accident', captureAgeMs: 6 * millisecondsInHour });

    expect(report.status).toBe('resolved');
    expect(await listDocuments('publicReports')).toEqual([]);
    expect(await getPoints(user)).toBe(0);
  });
});

it.each([
  { category: 'meteor' },
  { lat: 90.1 },
  { note: 'x'.repeat(501) },
  { photoCount: 5 },
  { reportId: 'a/b' },
  { captureAgeMs: 1e18 },
])('refuses invalid input %#', async (fields) => {
  await expect(submitReport(createSubmission(fields))).rejects.toMatchObject({ reason: 'invalid_input' });
});

describe('a repeated reportId', () => {
  it('succeeds without a second report or more points', async () => {
    const submission = createSubmission();
    await submitReport(submission);

    expect(await submitReport(submission)).toEqual({ submissionResult: 'created', reportId: submission.reportId });
    expect(await getPoints(user)).toBe(10);
  });

  it('is refused for another user', async () => {
    const report = await createTestReport();

    await expect(submitReport(createSubmission({ reportId: report.id }))).rejects.toMatchObject({
      reason: 'not_author',
    });
  });

  it('does not restore a deleted report', async () => {
    const submission = createSubmission();
    await submitReport(submission);
    await callFunction(user, 'deleteReport', { reportId: submission.reportId });

    await submitReport(submission);

    expect(await listDocuments('reports')).toEqual([]);
  });
});

describe('the duplicate check', () => {
  it('returns the existing report 24 m away and stores nothing', async () => {
    const existing = await createTestReport(offsetCoordinate(SAMPLE_TOWN_CENTER, { northM: 24 }));

    expect(await submitReport(createSubmission())).toEqual({ submissionResult: 'duplicate', reportId: existing.id });
    expect(await listDocuments('reports')).toHaveLength(1);
  });

  it('accepts one of two simultaneous submissions at the same coordinate', async () => {
    const users = [user, await createTestUser()];

    const results = await Promise.all(
      users.map((author) => callFunctionWithRetry(author, 'submitReport', createSubmission())),
    );

    expect(results.map((result) => result.submissionResult).sort()).toEqual(['created', 'duplicate']);
  });

  it('matches across the antimeridian', async () => {
    await createTestReport({ lat: -16.8, lng: 179.99995 });

    const { submissionResult } = await submitReport(createSubmission({ lat: -16.8, lng: -179.99995 }));

    expect(submissionResult).toBe('duplicate');
  });

  it('ignores reports that are too far, too old, resolved or of another category', async () => {
    await createTestReport(offsetCoordinate(SAMPLE_TOWN_CENTER, { eastM: 26 }));
    await createTestReport({ createdAtMs: NOW_MS - 24 * millisecondsInHour });
    await createTestReport({ status: 'resolved' });
    await createTestReport({ category: 'other' });

    expect(await submitReport(createSubmission())).toMatchObject({ submissionResult: 'created' });
  });

  it("gives points for filing anyway beside another user's report", async () => {
    await createTestReport();

    expect(await submitAndReadReport({ allowDuplicate: true })).toMatchObject({ status: 'active', earnedPoints: 10 });
  });

  it("gives no points for filing anyway beside the user's own report", async () => {
    await createTestReport({ authorId: user.uid });

    expect(await submitAndReadReport({ allowDuplicate: true })).toMatchObject({ status: 'active', earnedPoints: 0 });
    expect(await getPoints(user)).toBe(0);
  });
});

describe('the daily limit', () => {
  it('refuses the 21st report until the oldest is 24 hours old', async () => {
    await recordRateLimitEvents(user, REPORT_RATE_LIMIT, 20);
    backend.clock.advanceMs(23 * millisecondsInHour);

    await expect(submitReport(createSubmission())).rejects.toMatchObject({
      details: { reason: 'daily_limit_reached', retryAfterMs: millisecondsInHour },
    });
  });

  it('accepts a retry of the 20th report', async () => {
    await recordRateLimitEvents(user, REPORT_RATE_LIMIT, 19);
    const submission = createSubmission();
    await submitReport(submission);

    expect(await submitReport(submission)).toMatchObject({ submissionResult: 'created' });
  });

  it('counts a backdated report that was deleted', async () => {
    await recordRateLimitEvents(user, REPORT_RATE_LIMIT, 19);
    const { id } = await submitTestReport(user, { captureAgeMs: 48 * millisecondsInHour });
    await callFunction(user, 'deleteReport', { reportId: id });

    await expect(submitReport(createSubmission())).rejects.toMatchObject({ reason: 'daily_limit_reached' });
  });

  it('turns 30 simultaneous submissions into exactly 20 reports and 200 points', async () => {
    const submissions = Array.from({ length: 30 }, (_value, index) =>
      createSubmission(offsetCoordinate(SAMPLE_TOWN_CENTER, { northM: 100 * index })),
    );

    const outcomes = await submitSimultaneously(submissions);

    expect(outcomes.sort()).toEqual([...Array(20).fill('created'), ...Array(10).fill('daily_limit_reached')]);
    expect(await listDocuments('reports')).toHaveLength(20);
    expect(await getPoints(user)).toBe(200);
  });
});
