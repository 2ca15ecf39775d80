import { millisecondsInHour } from 'date-fns/constants';
import { HAZARD_CATEGORIES } from '../../../functions/src/domain/categories.js';
import { backend, getDocument, listDocuments } from '../../support/backend.js';
import { runJobAfter } from '../../support/jobs.js';
import { createTestReport, createTestReports } from '../../support/reports.js';

const LIFETIME_MS = 6 * millisecondsInHour;

beforeEach(() => backend.clock.setNowMs(Date.now()));

it('resolves only accident and flood reports after six hours', async () => {
  await createTestReports(HAZARD_CATEGORIES.map((category) => ({ category })));

  await runJobAfter('expireReports', LIFETIME_MS);

  const resolvedReports = (await listDocuments('reports')).filter((report) => report.status === 'resolved');
  expect(resolvedReports.map((report) => report.category).sort()).toEqual(['accident', 'flood_obstacle']);
});

it('leaves an accident on the map until its six hours are over', async () => {
  await createTestReport({ category: 'accident' });

  await runJobAfter('expireReports', LIFETIME_MS - 1);

  expect(await listDocuments('publicReports')).toHaveLength(1);
});

it('leaves a removed accident removed', async () => {
  const report = await createTestReport({ category: 'accident', status: 'removed' });

  await runJobAfter('expireReports', LIFETIME_MS);

  expect((await getDocument(`reports/${report.id}`)).status).toBe('removed');
});

it('takes more than one page of reports off the map in one run', async () => {
  await createTestReports(Array(120).fill({ category: 'accident' }));

  await runJobAfter('expireReports', LIFETIME_MS);

  expect(await listDocuments('publicReports')).toEqual([]);
});
