import { millisecondsInDay } from 'date-fns/constants';
import ngeohash from 'ngeohash';
import { backend, getDocument, listDocuments } from '../../support/backend.js';
import { runJobAfter } from '../../support/jobs.js';
import { createTestReport, createTestReports } from '../../support/reports.js';

const RETENTION_MS = 90 * millisecondsInDay;

beforeEach(() => backend.clock.setNowMs(Date.now()));

function getCenter(geohash) {
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lng: longitude };
}

async function getCells(report, tilePrecision = 5) {
  return (await getDocument(`heatmapTiles/${report.geohash.slice(0, tilePrecision)}`)).cells;
}

it('weighs an accident three times as much as another report', async () => {
  const [report] = await createTestReports([{ category: 'accident' }, { category: 'other' }]);

  await backend.runJob('updateHeatmap');

  expect(await getCells(report)).toMatchObject([{ weights: { accident: 3, other: 1 } }]);
});

it('leaves resolved reports out of the active count', async () => {
  const [report] = await createTestReports([{ status: 'active' }, { status: 'resolved' }]);

  await backend.runJob('updateHeatmap');

  expect(await getCells(report)).toMatchObject([{ weights: { pothole_crack: 2 }, activeCounts: { pothole_crack: 1 } }]);
});

it('positions a coarse cell at the weighted centroid of its reports', async () => {
  const [report] = await createTestReports([
    { lat: 33, lng: 44, category: 'accident' },
    { lat: 33.4, lng: 44.4, category: 'other' },
  ]);

  await backend.runJob('updateHeatmap');

  expect(await getCells(report, 1)).toMatchObject([{ lat: expect.closeTo(33.1, 6), lng: expect.closeTo(44.1, 6) }]);
});

it('keeps the weight of a resolved report until it is 90 days old', async () => {
  const report = await createTestReport({ status: 'resolved' });

  await runJobAfter('updateHeatmap', RETENTION_MS - 1);

  expect(await getCells(report)).toHaveLength(1);
});

it('deletes the tiles of a resolved report that turns 90 days old without any write', async () => {
  await createTestReport({ status: 'resolved' });
  await backend.runJob('updateHeatmap');

  await runJobAfter('updateHeatmap', RETENTION_MS);

  expect(await listDocuments('heatmapTiles')).toEqual([]);
});

it('keeps the weight of an active report after 90 days', async () => {
  const report = await createTestReport();

  await runJobAfter('updateHeatmap', 2 * RETENTION_MS);

  expect(await getCells(report)).toHaveLength(1);
});

it('ages out a report after another subtile of its tile has been recounted', async () => {
  await createTestReport({ ...getCenter('svzt30'), status: 'resolved' });
  await backend.runJob('updateHeatmap');
  const report = await createTestReport({ ...getCenter('svzt3z'), category: 'other' });
  await backend.runJob('updateHeatmap');

  await runJobAfter('updateHeatmap', RETENTION_MS);

  expect(await getCells(report)).toMatchObject([{ weights: { other: 1 } }]);
});

it.each([
  ['one subtile', '1'],
  ['most subtiles', '123456789bcdefghjkmn'],
])('keeps an earlier report counted once when the tile changes in %s', async (_description, suffixes) => {
  const report = await createTestReport(getCenter('svzt30'));
  await backend.runJob('updateHeatmap');
  await createTestReports([...suffixes].map((suffix) => getCenter(`svzt3${suffix}`)));

  await backend.runJob('updateHeatmap');

  expect(await getCells(report, 1)).toMatchObject([{ weights: { pothole_crack: suffixes.length + 1 } }]);
});

it('counts each report once when its changes fill more than one page', async () => {
  const [report] = await createTestReports(Array(510).fill({}));

  await backend.runJob('updateHeatmap');

  expect(await getCells(report, 1)).toMatchObject([{ weights: { pothole_crack: 510 } }]);
  expect(await listDocuments('heatmapChanges')).toEqual([]);
});
