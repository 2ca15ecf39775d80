import {
  backend,
  callFunction,
  createTestUser,
  getDocument,
  getPoints,
  importServerModule,
  listDocuments,
} from '../../support/backend.js';
import { createTestReport, submitTestReport, uploadTestPhoto } from '../../support/reports.js';

let author;

beforeEach(async () => {
  author = await createTestUser({ points: 100 });
});

describe.each(['updateReportNote', 'deleteReport'])('%s', (functionName) => {
  it("refuses another user's report", async () => {
    const report = await createTestReport({ note: 'Original' });

    const request = callFunction(author, functionName, { reportId: report.id, note: 'Changed' });

    await expect(request).rejects.toMatchObject({ reason: 'not_author' });
    expect(await getDocument(`reports/${report.id}`)).toMatchObject({ note: 'Original' });
  });

  it('refuses an unknown report', async () => {
    const request = callFunction(author, functionName, { reportId: 'unknown', note: 'Changed' });

    await expect(request).rejects.toMatchObject({ reason: 'report_not_found' });
  });
});

describe('updateReportNote', () => {
  it.each([
    ['Now in both lanes', 'Now in both lanes'],
    ['  ', null],
  ])('stores %j as %j in the report and its public copy', async (note, expectedNote) => {
    const { id } = await createTestReport({ authorId: author.uid, note: 'Original' });

    await callFunction(author, 'updateReportNote', { reportId: id, note });

    expect((await getDocument(`reports/${id}`)).note).toBe(expectedNote);
    expect((await getDocument(`publicReports/${id}`)).note).toBe(expectedNote);
  });

  it('does not publish a removed report', async () => {
    const { id } = await createTestReport({ authorId: author.uid, status: 'removed' });

    await callFunction(author, 'updateReportNote', { reportId: id, note: 'Changed' });

    expect(await listDocuments('publicReports')).toEqual([]);
  });
});

describe('deleteReport', () => {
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
});

it("anonymizeUserReports keeps a user's reports public and erases all their photos", async () => {
  const { anonymizeUserReports } = await importServerModule('functions/src/reports/anonymizeUserReports.js');
  const { id } = await submitTestReport(author, { photoCount: 1 });
  await uploadTestPhoto(author, { reportId: 'never-submitted' });

  await anonymizeUserReports(author.uid, backend.dependencies);

  expect(await getDocument(`publicReports/${id}`)).toMatchObject({ isAuthorDeleted: true, photoUrls: [] });
  expect(await listDocuments('photos')).toEqual([]);
});
