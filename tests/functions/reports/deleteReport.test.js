import { callFunction, createTestUser, getDocument, getPoints, listDocuments } from '../../support/backend.js';
import { createTestReport, submitTestReport } from '../../support/reports.js';

let author;

beforeEach(async () => {
  author = await createTestUser({ points: 100 });
});

it('leaves only an empty tombstone of a report with photos, a vote and a flag', async () => {
  const voter = await createTestUser();
  const { id } = await submitTestReport(author, { photoCount: 2 });
  await callFunction(voter, 'castVote', { reportId: id, kind: 'confirm' });
  await callFunction(voter, 'castVote', { reportId: id, kind: 'flag', flagReason: 'offensive' });

  await callFunction(author, 'deleteReport', { reportId: id });

  const collections = [
    'reports',
    'publicReports',
    'votes',
    'photos',
    'photoUploads',
    'photoRemovals',
    'reportTombstones',
  ];
  expect((await Promise.all(collections.map(listDocuments))).flat()).toEqual([{ id }]);
});

it('reverses the points of the report and its confirmations once', async () => {
  const { id } = await submitTestReport(author);
  await callFunction(await createTestUser(), 'castVote', { reportId: id, kind: 'confirm' });

  await callFunction(author, 'deleteReport', { reportId: id });
  await callFunction(author, 'deleteReport', { reportId: id });

  expect(await getPoints(author)).toBe(100);
});

it('does not refund a removal penalty', async () => {
  const { id } = await createTestReport({ authorId: author.uid, status: 'removed', earnedPoints: -10 });

  await callFunction(author, 'deleteReport', { reportId: id });

  expect(await getPoints(author)).toBe(100);
});

it("refuses another user's report", async () => {
  const report = await createTestReport({ note: 'Original' });

  const response = callFunction(author, 'deleteReport', { reportId: report.id });

  await expect(response).rejects.toMatchObject({ reason: 'not_author' });
  expect(await getDocument(`reports/${report.id}`)).toMatchObject({ note: 'Original' });
});
