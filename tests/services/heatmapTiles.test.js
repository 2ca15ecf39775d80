import { waitFor } from '@testing-library/react-native';
import { createHeatmapStore } from '../../services/heatmapTiles.js';
import { backend } from '../support/backend.js';
import { createTestServices, setOnline } from '../support/renderApp.jsx';
import { createTestReport } from '../support/reports.js';

let store;

beforeEach(async () => {
  store = createHeatmapStore((await createTestServices()).backend.firestore);
});

/** Creates a report, runs the job, and returns the id of the report's tile. */
async function createTile(fields) {
  const report = await createTestReport(fields);
  await backend.runJob('updateHeatmap');
  return report.geohash.slice(0, 5);
}

async function loadTiles(tileIds) {
  store.getState().setTileIds(tileIds);
  await waitFor(() => expect(store.getState().status).toBe('ready'));
}

const getWeights = () => store.getState().cells.map((cell) => cell.weights);

it('gives a guest the cells of the tiles that exist', async () => {
  await loadTiles([await createTile({ category: 'accident' }), 'zzzzz']);

  expect(getWeights()).toEqual([{ accident: 3 }]);
});

it('follows a later run of the job', async () => {
  await loadTiles([await createTile({ category: 'other' })]);

  await createTile({ category: 'other' });

  await waitFor(() => expect(getWeights()).toEqual([{ other: 2 }]));
});

it('keeps the previous cells while other tiles load', async () => {
  await loadTiles([await createTile({ category: 'other' })]);

  store.getState().setTileIds(['zzzzz']);

  expect(store.getState()).toMatchObject({ status: 'loading', cells: [{ weights: { other: 1 } }] });
});

it('drops a tile that leaves the view without loading the others again', async () => {
  const tileIds = [await createTile({ category: 'other' }), await createTile({ category: 'accident', lat: 0, lng: 0 })];
  await loadTiles(tileIds);

  store.getState().setTileIds([tileIds[0]]);

  expect(store.getState()).toMatchObject({ status: 'ready', cells: [{ weights: { other: 1 } }] });
});

it('keeps its cells when the connection drops', async () => {
  await loadTiles([await createTile({ category: 'other' })]);

  await setOnline(false);

  await waitFor(() =>
    expect(store.getState()).toMatchObject({ status: 'offline', cells: [{ weights: { other: 1 } }] }),
  );
});
