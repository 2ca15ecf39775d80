import { randomUUID } from 'node:crypto';
import { getFunctionUrl } from '../../../dev/emulators/addresses.js';
import { backend, createTestUser } from '../../support/backend.js';
import { fetchPhoto, uploadTestPhoto } from '../../support/reports.js';

it('serves a JPEG that only private caches may keep, for an hour', async () => {
  const { headers } = await fetchPhoto(await uploadTestPhoto(await createTestUser(), { reportId: randomUUID() }));

  expect(headers.get('content-type')).toBe('image/jpeg');
  expect(headers.get('cache-control')).toBe('private, max-age=3600');
});

it.each(['00000000-0000-4000-8000-000000000000.jpg', '..', ''])('answers 404 for the path %j', async (path) => {
  const response = await fetchPhoto(`${getFunctionUrl('getPhoto', backend)}?path=${path}`);

  expect(response.status).toBe(404);
});

it('answers 405 for a POST', async () => {
  const response = await fetch(getFunctionUrl('getPhoto', backend), { method: 'POST' });

  expect(response.status).toBe(405);
});
