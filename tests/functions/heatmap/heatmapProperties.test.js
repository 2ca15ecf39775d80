import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { backend, callFunction, createTestUser, listDocuments } from '../../support/backend.js';
import { submitTestReport } from '../../support/reports.js';

// Pairs that share a cell, a subtile, a tile, only a coarser tile, or nothing.
const COORDINATES = [
  { lat: 33.31, lng: 44.36 },
  { lat: 33.3101, lng: 44.3599 },
  { lat: 33.3103, lng: 44.358 },
  { lat: 33.29, lng: 44.36 },
  { lat: 33.4, lng: 44.5 },
  { lat: -16.8, lng: 179.99 },
];

const submitStep = fc.record({
  type: fc.constant('submit'),
  coordinate: fc.constantFrom(...COORDINATES),
  category: fc.constantFrom('accident', 'pothole_crack', 'flood_obstacle'),
});
const otherStep = fc.oneof(
  fc.record({ type: fc.constantFrom('resolve', 'remove', 'delete'), reportIndex: fc.nat() }),
  fc.record({ type: fc.constant('age'), dayCount: fc.constantFrom(1, 45, 90) }),
  fc.record({ type: fc.constant('expire') }),
);
// The job runs after each group of steps.
const stepGroup = fc.array(fc.oneof(submitStep, { arbitrary: otherStep, weight: 2 }), { minLength: 1, maxLength: 4 });
const stepGroups = fc.array(stepGroup, { minLength: 8, maxLength: 8 });

async function changeReport({ type, reportIndex }, user) {
  const reports = (await listDocuments('reports')).filter((report) => type === 'delete' || !report.moderationAction);
  if (reports.length === 0) return;
  const reportId = reports[reportIndex % reports.length].id;
  if (type === 'delete') await callFunction(user, 'deleteReport', { reportId });
  else await callFunction(user, 'moderateReport', { reportId, action: type });
}

function applyStep(step, stepId, user) {
  switch (step.type) {
    case 'submit':
      return submitTestReport(user, {
        ...step.coordinate,
        reportId: `report-${stepId}`,
        category: step.category,
        allowDuplicate: true,
      });
    case 'age':
      return backend.clock.advanceMs(step.dayCount * millisecondsInDay);
    case 'expire':
      return backend.runJob('expireReports');
    default:
      return changeReport(step, user);
  }
}

/** Returns `{ '<cell> <category>': { weight, activeCount } }` for cells of every size, counted from `reports`. */
async function recountReports() {
  const totals = {};
  for (const { geohash, category, status, createdAt } of await listDocuments('reports')) {
    const isRecent = backend.clock.getNowMs() - createdAt.toMillis() < 90 * millisecondsInDay;
    if (status === 'removed' || (status === 'resolved' && !isRecent)) continue;
    for (const cellPrecision of [3, 4, 5, 6, 7]) {
      const key = `${geohash.slice(0, cellPrecision)} ${category}`;
      totals[key] ??= { weight: 0, activeCount: 0 };
      totals[key].weight += category === 'accident' ? 3 : 1;
      totals[key].activeCount += status === 'active' ? 1 : 0;
    }
  }
  return totals;
}

async function readTileTotals() {
  const cells = (await listDocuments('heatmapTiles')).flatMap((tile) => tile.cells);
  const entries = cells.flatMap(({ geohash, weights, activeCounts }) =>
    Object.entries(weights).map(([category, weight]) => [
      `${geohash} ${category}`,
      { weight, activeCount: activeCounts[category] ?? 0 },
    ]),
  );
  return Object.fromEntries(entries);
}

async function deleteAllDocuments() {
  const collections = await backend.firestore.listCollections();
  await Promise.all(collections.map((collection) => backend.firestore.recursiveDelete(collection)));
}

it('matches a recount from reports after any sequence of submit, resolve, remove, delete and ageing', async () => {
  const property = fc.asyncProperty(stepGroups, async (groups) => {
    const user = await createTestUser({ role: 'moderator' });
    backend.clock.setNowMs(Date.UTC(2027, 0, 1));

    for (const [groupIndex, steps] of groups.entries()) {
      for (const [stepIndex, step] of steps.entries()) await applyStep(step, `${groupIndex}-${stepIndex}`, user);
      await backend.runJob('updateHeatmap');

      expect(await readTileTotals()).toEqual(await recountReports());
    }
  });

  await fc.assert(property.beforeEach(deleteAllDocuments), { numRuns: 8, endOnFailure: true });
});
