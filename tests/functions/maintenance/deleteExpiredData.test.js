import { randomUUID } from 'node:crypto';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { backend, callFunction, createTestUser, createTimestamp, listDocuments } from '../../support/backend.js';
import { runJobAfter } from '../../support/jobs.js';
import { fetchPhoto, submitTestReport, uploadTestPhoto } from '../../support/reports.js';

const requestSignInCode = () => callFunction(null, 'requestSignInCode', { email: 'a@example.test', language: 'en' });

it('deletes the code and the rate limits of an abandoned sign-in', async () => {
  await requestSignInCode();

  await runJobAfter('deleteExpiredData', millisecondsInHour);

  expect(await listDocuments('signInCodes')).toEqual([]);
  expect(await listDocuments('rateLimits')).toEqual([]);
});

it('keeps a sign-in code that is still valid', async () => {
  await requestSignInCode();

  await runJobAfter('deleteExpiredData', 60_000);

  expect(await listDocuments('signInCodes')).toHaveLength(1);
});

it('deletes more than one page in one run', async () => {
  const expiresAt = await createTimestamp(0);
  const batch = backend.firestore.batch();
  for (let index = 0; index < 250; index += 1) batch.set(backend.firestore.doc(`rateLimits/${index}`), { expiresAt });
  await batch.commit();

  await backend.runJob('deleteExpiredData');

  expect(await listDocuments('rateLimits')).toEqual([]);
});

it('removes an upload that never became a report', async () => {
  const url = await uploadTestPhoto(await createTestUser(), { reportId: randomUUID() });

  await runJobAfter('deleteExpiredData', millisecondsInDay);

  expect((await fetchPhoto(url)).status).toBe(404);
});

it('keeps the photo of a submitted report', async () => {
  const { photoUrls } = await submitTestReport(await createTestUser(), { photoCount: 1 });

  await runJobAfter('deleteExpiredData', millisecondsInDay);

  expect((await fetchPhoto(photoUrls[0])).status).toBe(200);
});
