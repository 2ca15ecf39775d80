import { backend, callFunction, createTestUser, getDocument, listDocuments } from '../../support/backend.js';
import { createTestReport } from '../../support/reports.js';

let author;
let report;

beforeEach(async () => {
  author = await createTestUser({ language: 'de' });
  report = await createTestReport({ authorId: author.uid });
});

function runTrigger(reverseGeocode) {
  backend.dependencies.geo = { reverseGeocode };
  return backend.runTrigger('writeReportAddress', { reportId: report.id });
}

it("publishes the address in the author's language", async () => {
  await runTrigger(async ({ language }) => ({ de: 'Basarstraße 1', en: 'Bazaar Street 1' })[language]);

  expect((await getDocument(`publicReports/${report.id}`)).address).toBe('Basarstraße 1');
});

it('leaves the address null outside coverage', async () => {
  await runTrigger(async () => null);

  expect((await getDocument(`publicReports/${report.id}`)).address).toBeNull();
});

it('logs a failing gazetteer and leaves the report public', async () => {
  await runTrigger(() => Promise.reject(new Error('The region file is unreadable')));

  expect(await getDocument(`publicReports/${report.id}`)).toMatchObject({ address: null, lat: report.lat });
  expect(backend.logEntries).toMatchObject([{ severity: 'error' }]);
});

it('does not restore a report that is deleted during the lookup', async () => {
  await runTrigger(async () => {
    await callFunction(author, 'deleteReport', { reportId: report.id });
    return 'Basarstraße 1';
  });

  expect(await listDocuments('reports')).toEqual([]);
});

it('adds the address to a resolved report without publishing it', async () => {
  report = await createTestReport({ status: 'resolved' });

  await runTrigger(async () => 'Bazaar Street 1');

  expect((await getDocument(`reports/${report.id}`)).address).toBe('Bazaar Street 1');
  expect(await getDocument(`publicReports/${report.id}`)).toBeUndefined();
});
