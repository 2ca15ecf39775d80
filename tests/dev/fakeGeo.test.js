import { createFakeGeo } from '../../dev/fakeGeo.js';

it('returns the preset response', async () => {
  const geo = createFakeGeo({ responses: { reverseGeocode: 'Main Street 7' } });

  expect(await geo.reverseGeocode({ lat: 1, lng: 2 })).toBe('Main Street 7');
});

it('rejects with the preset error', async () => {
  const geo = createFakeGeo({ error: new Error('The region is unreadable') });

  await expect(geo.findRoutes({})).rejects.toThrow('The region is unreadable');
});

it('lets a later request overtake a delayed one', async () => {
  const geo = createFakeGeo({ responses: { searchAddress: ['earlier'] }, delayMs: 50 });
  const earlierResponse = geo.searchAddress({ query: 'a' });
  Object.assign(geo, { responses: { searchAddress: ['later'] }, delayMs: 0 });

  expect(await Promise.race([earlierResponse, geo.searchAddress({ query: 'ab' })])).toEqual(['later']);
});
