import {
  backend,
  callFunctionWithRetry,
  createTestUser,
  getDocument,
  getPoints,
  listDocuments,
} from '../../support/backend.js';
import { createTestReport, fetchPhoto, installFakeMedia, submitTestReport } from '../../support/reports.js';
import { castTestVotes, createQueuedReport } from '../../support/votes.js';

let moderator;

beforeEach(async () => {
  moderator = await createTestUser({ role: 'moderator' });
});

function moderateReport(report, action, { user = moderator, isQueueDecision } = {}) {
  return callFunctionWithRetry(user, 'moderateReport', { reportId: report.id, action, isQueueDecision });
}

const getReport = (report) => getDocument(`reports/${report.id}`);

it.each([
  ['remove', 'removed'],
  ['resolve', 'resolved'],
  ['keep', 'active'],
])('%s takes the report out of the queue with status %s', async (action, expectedStatus) => {
  const report = await createQueuedReport();

  await moderateReport(report, action);

  expect(await getReport(report)).toMatchObject({ status: expectedStatus, queuedAt: null });
});

it.each(['remove', 'resolve'])('%s takes a report without flags off the map', async (action) => {
  const report = await createTestReport();

  await moderateReport(report, action);

  expect(await listDocuments('publicReports')).toEqual([]);
});

it('records who acted and when', async () => {
  const report = await createQueuedReport();
  backend.clock.advanceMs(60_000);

  await moderateReport(report, 'keep');

  const [entry] = await listDocuments('moderationLog');
  expect(entry).toMatchObject({ reportId: report.id, action: 'keep', userId: moderator.uid, flagCount: 3 });
  expect(entry.createdAt.toMillis()).toBe(backend.clock.getNowMs());
});

describe('remove', () => {
  it.each([
    [25, 15],
    [4, 0],
  ])('takes the author from %i to %i points', async (points, expectedPoints) => {
    const author = await createTestUser({ points });

    await moderateReport(await createTestReport({ authorId: author.uid }), 'remove');

    expect(await getPoints(author)).toBe(expectedPoints);
  });

  it('deducts the penalty once when the request is retried', async () => {
    const author = await createTestUser({ points: 25 });
    const report = await createTestReport({ authorId: author.uid });

    await moderateReport(report, 'remove');
    await moderateReport(report, 'remove');

    expect(await getPoints(author)).toBe(15);
  });

  it('applies to a queued report that has ended meanwhile', async () => {
    const report = await createQueuedReport({ status: 'resolved' });

    await moderateReport(report, 'remove', { isQueueDecision: true });

    expect((await getReport(report)).status).toBe('removed');
  });

  it('erases the photos', async () => {
    const report = await submitTestReport(await createTestUser(), { photoCount: 1 });

    await moderateReport(report, 'remove');

    expect((await fetchPhoto(report.photoUrls[0])).status).toBe(404);
    expect((await getReport(report)).photoUrls).toEqual([]);
  });

  it('leaves the photos to the clean-up job when the MediaStore fails', async () => {
    const mediaStore = installFakeMedia();
    const report = await submitTestReport(await createTestUser(), { photoCount: 1 });
    mediaStore.shouldFail = () => true;
    await moderateReport(report, 'remove');
    mediaStore.shouldFail = () => false;

    await backend.runJob('deleteExpiredData');

    expect(mediaStore.files.size).toBe(0);
  });
});

describe('keep', () => {
  it.each([
    [2, false],
    [3, true],
  ])('followed by %i new flags queues the report: %s', async (flagCount, isQueueExpected) => {
    const report = await createQueuedReport();
    await moderateReport(report, 'keep');

    await castTestVotes(flagCount, { reportId: report.id, kind: 'flag' });

    expect((await getReport(report)).queuedAt !== null).toBe(isQueueExpected);
  });
});

describe('two moderators', () => {
  it.each([
    ['remove', 'remove'],
    ['keep', 'remove'],
  ])('get one outcome from a simultaneous %s and %s', async (firstAction, secondAction) => {
    const report = await createQueuedReport();
    const secondModerator = await createTestUser({ role: 'moderator' });

    await Promise.allSettled([
      moderateReport(report, firstAction, { isQueueDecision: true }),
      moderateReport(report, secondAction, { isQueueDecision: true, user: secondModerator }),
    ]);

    const { moderationAction } = await getReport(report);
    expect(await listDocuments('moderationLog')).toMatchObject([{ action: moderationAction }]);
  });

  it.each([
    ['remove', 'resolve'],
    ['resolve', 'remove'],
    ['keep', 'remove'],
  ])('cannot %s after the other has chosen %s', async (secondAction, firstAction) => {
    const report = await createQueuedReport();
    await moderateReport(report, firstAction);

    await expect(moderateReport(report, secondAction)).rejects.toMatchObject({ reason: 'already_moderated' });
  });
});

it('refuses an unknown action', async () => {
  await expect(moderateReport({ id: 'any' }, 'hide')).rejects.toMatchObject({ reason: 'invalid_input' });
});
