import { DELETED_AUTHOR_ID } from '../../../functions/src/domain/reports.js';
import { FLAG_RATE_LIMIT, VOTE_RATE_LIMIT } from '../../../functions/src/domain/votes.js';
import {
  backend,
  callFunction,
  callFunctionWithRetry,
  getDocument,
  getPoints,
  listDocuments,
} from '../../support/backend.js';
import { recordRateLimitEvents } from '../../support/rateLimits.js';
import { createTestReport } from '../../support/reports.js';
import { castTestVotes, createTestUsers } from '../../support/votes.js';

let author;
let voter;

beforeEach(async () => {
  [author, voter] = await createTestUsers(2);
});

const createReport = (fields) => createTestReport({ authorId: author.uid, ...fields });
const castVote = (report, kind, user = voter) => callFunctionWithRetry(user, 'castVote', { reportId: report.id, kind });
const getReport = (report) => getDocument(`reports/${report.id}`);
const getPublicReport = (report) => getDocument(`publicReports/${report.id}`);

describe('confirm', () => {
  it('publishes the count and the time of the last confirm', async () => {
    const report = await createReport();
    backend.clock.advanceMs(60_000);

    await castVote(report, 'confirm');

    const { confirmCount, lastConfirmedAt } = await getPublicReport(report);
    expect([confirmCount, lastConfirmedAt.toMillis()]).toEqual([1, backend.clock.getNowMs()]);
  });

  it.each([
    [0, 2],
    [9, 2],
    [10, 0],
  ])('after %i confirms gives the author %i points', async (confirmCount, expectedPoints) => {
    await castVote(await createReport({ confirmCount }), 'confirm');

    expect(await getPoints(author)).toBe(expectedPoints);
  });

  it('gives points that deleting the report reverses', async () => {
    const report = await createReport();
    await castVote(report, 'confirm');

    await callFunction(author, 'deleteReport', { reportId: report.id });

    expect(await getPoints(author)).toBe(0);
  });

  it('counts without points on the report of a deleted user', async () => {
    const report = await createReport({ authorId: DELETED_AUTHOR_ID });

    await castVote(report, 'confirm');

    expect(await getReport(report)).toMatchObject({ confirmCount: 1, earnedPoints: 0 });
  });

  it('counts 20 simultaneous confirms and gives exactly 20 points', async () => {
    const report = await createReport();
    const voters = await createTestUsers(20);

    await Promise.all(voters.map((user) => castVote(report, 'confirm', user)));

    expect((await getPublicReport(report)).confirmCount).toBe(20);
    expect(await getPoints(author)).toBe(20);
  });
});

describe('dismiss', () => {
  it('leaves the report active at four more dismisses than confirms', async () => {
    const report = await createReport({ confirmCount: 2, dismissCount: 5 });

    await castVote(report, 'dismiss');

    expect(await getPublicReport(report)).toMatchObject({ status: 'active', dismissCount: 6 });
  });

  it('resolves the report at five more dismisses than confirms', async () => {
    const report = await createReport({ confirmCount: 2, dismissCount: 6 });

    await castVote(report, 'dismiss');

    expect((await getReport(report)).status).toBe('resolved');
    expect(await getPublicReport(report)).toBeUndefined();
  });
});

describe('flag', () => {
  it('leaves a report with two flags out of the queue', async () => {
    const report = await createReport({ flagCount: 1 });

    await castVote(report, 'flag');

    expect((await getReport(report)).queuedAt).toBeUndefined();
  });

  it('queues the report at three flags', async () => {
    const report = await createReport({ flagCount: 2 });

    await castVote(report, 'flag');

    expect((await getReport(report)).queuedAt).toBeDefined();
  });

  it('leaves a queued report on the map', async () => {
    const report = await createReport({ flagCount: 2 });

    await castVote(report, 'flag');

    expect(await getPublicReport(report)).toMatchObject({ status: 'active' });
  });

  it('keeps the position in the queue at a fourth flag', async () => {
    const report = await createReport({ flagCount: 2 });
    await castVote(report, 'flag');
    const { queuedAt } = await getReport(report);
    backend.clock.advanceMs(60_000);

    await castTestVotes(1, { reportId: report.id, kind: 'flag' });

    expect((await getReport(report)).queuedAt).toEqual(queuedAt);
  });

  it('counts each reason', async () => {
    const report = await createReport();

    await castTestVotes(2, { reportId: report.id, kind: 'flag', flagReason: 'offensive' });
    await castTestVotes(1, { reportId: report.id, kind: 'flag', flagReason: 'duplicate' });

    expect((await getReport(report)).flagReasonCounts).toEqual({ offensive: 2, duplicate: 1 });
  });

  it('is allowed for a user who has confirmed the report', async () => {
    const report = await createReport();
    await castVote(report, 'confirm');

    await castVote(report, 'flag');

    expect(await getReport(report)).toMatchObject({ confirmCount: 1, flagCount: 1 });
  });
});

describe('one vote per user', () => {
  it.each(['confirm', 'dismiss', 'flag'])('counts a retried %s once', async (kind) => {
    const report = await createReport();

    await castVote(report, kind);
    await castVote(report, kind);

    expect((await getReport(report))[`${kind}Count`]).toBe(1);
  });

  it('refuses a dismiss after a confirm', async () => {
    const report = await createReport();
    await castVote(report, 'confirm');

    await expect(castVote(report, 'dismiss')).rejects.toMatchObject({ reason: 'already_voted' });
  });

  it('counts one of a simultaneous confirm and dismiss', async () => {
    const report = await createReport();

    await Promise.allSettled([castVote(report, 'confirm'), castVote(report, 'dismiss')]);

    const { confirmCount, dismissCount } = await getReport(report);
    expect(confirmCount + dismissCount).toBe(1);
    expect(await listDocuments('votes')).toHaveLength(1);
  });
});

describe('refusals', () => {
  it.each(['confirm', 'dismiss', 'flag'])('refuses a %s by the author', async (kind) => {
    await expect(castVote(await createReport(), kind, author)).rejects.toMatchObject({ reason: 'self_vote_forbidden' });
  });

  it.each([
    ['resolved', { status: 'resolved' }],
    ['expired but not yet resolved', { category: 'accident', createdAtMs: 0 }],
  ])('refuses a report that is %s', async (_description, fields) => {
    await expect(castVote(await createReport(fields), 'confirm')).rejects.toMatchObject({ reason: 'report_ended' });
  });

  it.each([
    { kind: 'confirm' },
    { reportId: 'a/b', kind: 'confirm' },
    { reportId: 'any', kind: 'like' },
    { reportId: 'any', kind: 'flag', flagReason: 'boring' },
  ])('refuses the input %j', async (request) => {
    await expect(callFunction(voter, 'castVote', request)).rejects.toMatchObject({ reason: 'invalid_input' });
  });

  it.each([
    ['dismiss', VOTE_RATE_LIMIT],
    ['flag', FLAG_RATE_LIMIT],
  ])('refuses a %s above the rate limit', async (kind, limit) => {
    backend.clock.setNowMs(Date.now());
    await recordRateLimitEvents(voter, limit, limit.maxEventCount - 1);
    await castVote(await createReport(), kind);

    await expect(castVote(await createReport(), kind)).rejects.toMatchObject({
      details: { reason: 'rate_limited', retryAfterMs: limit.windowMs },
    });
  });
});
