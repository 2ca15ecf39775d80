import { createFakeGeo } from '../../../dev/fakeGeo.js';
import { SAMPLE_TOWN_CENTER } from '../../../dev/sampleRegion/center.js';
import { POI_CATEGORIES } from '../../../functions/src/domain/categories.js';
import { getBoundsAround } from '../../../functions/src/domain/geometry.js';
import { MAX_POI_COUNT, MAX_SEARCH_QUERY_LENGTH } from '../../../functions/src/domain/geoSchemas.js';
import { backend, callFunction, createTestUser } from '../../support/backend.js';
import { BAGHDAD, createNode, createRoad, createTestGeo, HEIDELBERG } from '../../support/regions.js';

function callAsGuest(functionName, request) {
  return callFunction(null, functionName, { language: 'en', ...request });
}

it.each([
  ['en', 'Zerin Hospital'],
  ['de', 'Krankenhaus Zerin'],
  ['ar', 'مستشفى زيرين'],
  ['ku', 'نەخۆشخانەی زێڕین'],
])('searchAddress answers a guest in %s', async (language, expectedName) => {
  const results = await callAsGuest('searchAddress', { query: 'zerin hosp', language, biasCoordinate: null });

  expect(results[0]).toMatchObject({ kind: 'poi', category: 'hospital', name: expectedName });
});

it('findPois returns every category of the sample town to a guest', async () => {
  const pois = await callAsGuest('findPois', { bounds: getBoundsAround(SAMPLE_TOWN_CENTER, 2500) });

  expect(new Set(pois.map(({ category }) => category))).toEqual(new Set(POI_CATEGORIES));
});

it('findPois returns at most MAX_POI_COUNT POIs', async () => {
  const features = Array.from({ length: MAX_POI_COUNT + 1 }, () => createNode({ amenity: 'parking' }));
  backend.dependencies.geo = await createTestGeo([createRoad(), ...features]);

  const pois = await callAsGuest('findPois', { bounds: getBoundsAround(BAGHDAD, 500) });

  expect(pois).toHaveLength(MAX_POI_COUNT);
});

it("findNearestPois applies isOpenNow at the server's time", async () => {
  backend.clock.setNowMs(Date.parse('2027-01-07T03:00+03:00'));

  const pois = await callAsGuest('findNearestPois', {
    ...SAMPLE_TOWN_CENTER,
    categories: ['tyres'],
    isOpenNow: true,
  });

  expect(pois).toMatchObject([{ name: 'Karwan Tyres' }]);
});

it('reverseGeocode returns the address to a user', async () => {
  const request = { lat: 35.9, lng: 43.8005, language: 'de' };

  const address = await callFunction(await createTestUser(), 'reverseGeocode', request);

  expect(address).toBe('Basarstraße 19, Altstadt');
});

it('reverseGeocode returns no address outside coverage', async () => {
  const address = await callFunction(await createTestUser(), 'reverseGeocode', { lat: 90, lng: -180, language: 'de' });

  expect(address).toBeNull();
});

it.each([
  ['findPois', { bounds: getBoundsAround(HEIDELBERG, 500) }],
  ['findNearestPois', HEIDELBERG],
])('%s refuses a request outside coverage', async (functionName, request) => {
  await expect(callAsGuest(functionName, request)).rejects.toMatchObject({ reason: 'outside_coverage' });
});

it.each([
  ['searchAddress', 'a blank query', { query: '  ' }],
  ['searchAddress', 'an oversized query', { query: 'a'.repeat(MAX_SEARCH_QUERY_LENGTH + 1) }],
  ['searchAddress', 'an unknown language', { query: 'Bazaar', language: 'xx' }],
  ['findPois', 'missing bounds', {}],
  ['findPois', 'oversized bounds', { bounds: getBoundsAround(SAMPLE_TOWN_CENTER, 10_000) }],
  ['findPois', 'swapped latitudes', { bounds: { south: 35.91, north: 35.9, west: 43.8, east: 43.81 } }],
  ['findPois', 'swapped longitudes', { bounds: { south: 35.9, north: 35.91, west: 43.81, east: 43.8 } }],
  ['findNearestPois', 'a latitude above 90', { lat: 91, lng: 0 }],
  ['findNearestPois', 'an unknown category', { ...SAMPLE_TOWN_CENTER, categories: ['bakery'] }],
])('%s refuses %s without a lookup', async (functionName, _description, request) => {
  backend.dependencies.geo = createFakeGeo();

  await expect(callAsGuest(functionName, request)).rejects.toMatchObject({ reason: 'invalid_input' });
  expect(backend.dependencies.geo.calls).toEqual([]);
});
