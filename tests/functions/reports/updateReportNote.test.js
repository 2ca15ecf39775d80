import { callFunction, createTestUser, getDocument, listDocuments } from '../../support/backend.js';
import { createTestReport } from '../../support/reports.js';

let author;

beforeEach(async () => {
  author = await createTestUser();
});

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

it("refuses another user's report", async () => {
  const report = await createTestReport({ note: 'Original' });

  const response = callFunction(author, 'updateReportNote', { reportId: report.id, note: 'Changed' });

  await expect(response).rejects.toMatchObject({ reason: 'not_author' });
  expect(await getDocument(`reports/${report.id}`)).toMatchObject({ note: 'Original' });
});
