import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPoiCache, MAX_CACHE_CHARACTER_COUNT } from '../../services/poiCache.js';
import { createPoiRequests } from '../../services/poiRequests.js';
import { getPoiTileAt } from '../../utils/poiTiles.js';

const tile = getPoiTileAt({ lat: 33.3, lng: 44.4 });

function createRequests(pois = [{ id: 'node/1' }]) {
  const callFunction = jest.fn(async () => pois);
  return { callFunction, ...createPoiRequests({ callFunction }, createPoiCache()) };
}

beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.useRealTimers());

it('sends one request for a tile that is loaded twice at the same time', async () => {
  const { loadTile, callFunction } = createRequests();

  await Promise.all([loadTile(tile, 'en'), loadTile(tile, 'en')]);

  expect(callFunction).toHaveBeenCalledTimes(1);
});

it('reads a tile from the phone after a restart', async () => {
  await createRequests().loadTile(tile, 'en');

  const entry = await createRequests([]).loadTile(tile, 'en');

  expect(entry.pois).toMatchObject([{ id: 'node/1' }]);
});

it('requests a tile again in another language', async () => {
  const { loadTile, callFunction } = createRequests();
  await loadTile(tile, 'en');

  await loadTile(tile, 'ar');

  expect(callFunction).toHaveBeenLastCalledWith('findPois', { bounds: tile.bounds, language: 'ar' });
});

it('requests a tile again on the next day', async () => {
  const { loadTile, callFunction } = createRequests();
  await loadTile(tile, 'en');

  jest.useFakeTimers({ now: Date.now() + 86_400_000 });
  await loadTile(tile, 'en');

  expect(callFunction).toHaveBeenCalledTimes(2);
});

it('removes the oldest tile from the phone when the cache is full', async () => {
  const { loadTile } = createRequests([{ name: 'x'.repeat(MAX_CACHE_CHARACTER_COUNT * 0.4) }]);
  const tiles = [1, 2, 3].map((lat) => getPoiTileAt({ lat, lng: 0 }));

  for (const nextTile of tiles) await loadTile(nextTile, 'en');

  expect(await AsyncStorage.getAllKeys()).toEqual([`pois/${tiles[1].key}`, `pois/${tiles[2].key}`]);
});
