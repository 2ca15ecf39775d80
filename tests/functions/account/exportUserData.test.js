import JSZip from 'jszip';
import { createDataExport } from '../../../services/dataExport.js';
import { createUserOfEveryFeature, findUserTraces } from '../../support/accounts.js';
import { backend, callFunction, createTestUser, importServerModule, listDocuments } from '../../support/backend.js';
import { submitTestReport } from '../../support/reports.js';
import { requestChallenge } from '../../support/signIn.js';

/** Runs the phone's export as `user`, and returns its result with the opened ZIP. */
async function exportToZip(user) {
  const exportFiles = { deleteArchives: jest.fn(), saveArchive: jest.fn() };
  const result = await createDataExport({ callFunction: (...args) => callFunction(user, ...args), exportFiles });
  return { ...result, zip: await JSZip.loadAsync(exportFiles.saveArchive.mock.lastCall[0].bytes) };
}

async function readJson(zip, path) {
  return JSON.parse(await zip.file(path).async('string'));
}

it('returns the profile with the e-mail address and ISO 8601 times', async () => {
  backend.clock.setNowMs(Date.UTC(2027, 0, 5));
  const user = await createTestUser({ points: 40 });

  const { profile } = await callFunction(user, 'exportUserData');

  expect(profile).toMatchObject({ id: user.uid, email: user.email, points: 40, createdAt: '2027-01-05T00:00:00.000Z' });
});

it('returns records from every collection that identifies the user', async () => {
  const { user } = await createUserOfEveryFeature();

  const { records } = await callFunction(user, 'exportUserData');

  const exportedNames = Object.keys(records).filter((name) => records[name].length > 0);
  expect(['auth', 'users', ...exportedNames].sort()).toEqual((await findUserTraces(user)).sort());
});

it('omits the hash of a sign-in code', async () => {
  const user = await createTestUser();
  await requestChallenge(user.email);

  const { records } = await callFunction(user, 'exportUserData');

  expect(records.signInCodes).toEqual([expect.not.objectContaining({ codeHash: expect.anything() })]);
});

it('omits the uid of another user', async () => {
  const { user } = await createUserOfEveryFeature();
  const voter = (await listDocuments('users')).find(({ id }) => id !== user.uid);

  const response = await callFunction(user, 'exportUserData');

  expect(JSON.stringify(response)).not.toContain(voter.id);
});

it.each([['text'], [{ reports: 'a/b' }], [{ reports: '__id__' }], [{ reports: 7 }]])(
  'refuses the cursor %j',
  async (cursor) => {
    const user = await createTestUser();

    await expect(callFunction(user, 'exportUserData', { cursor })).rejects.toMatchObject({ reason: 'invalid_input' });
  },
);

it('lists a photo that could not be downloaded in the ZIP', async () => {
  const user = await createTestUser();
  const report = await submitTestReport(user, { photoCount: 2 });
  await backend.dependencies.mediaStore.remove(report.photoUrls[0]);

  const { zip } = await exportToZip(user);

  expect(zip.file(/^photos/).map((file) => file.name)).toEqual([`photos/${report.id}-2.jpg`]);
  expect(await readJson(zip, 'missing-photos.json')).toEqual([
    { url: report.photoUrls[0], path: `photos/${report.id}-1.jpg`, error: expect.stringContaining('404') },
  ]);
});

it('saves no ZIP once the export is aborted', async () => {
  const user = await createTestUser();
  const exportFiles = { deleteArchives: jest.fn(), saveArchive: jest.fn() };
  const options = { callFunction: (...args) => callFunction(user, ...args), exportFiles, signal: AbortSignal.abort() };

  await expect(createDataExport(options)).rejects.toThrow('aborted');

  expect(exportFiles.saveArchive).not.toHaveBeenCalled();
});

it('exports a user with 1,000 reports and 200 photos', async () => {
  const { writeUserHistory } = await importServerModule('tests/support/host/testUserHistory.js');
  const user = await createTestUser();
  const history = { uid: user.uid, reportCount: 1000, photoCount: 200, photoByteCount: 100 };
  await writeUserHistory(history, backend.dependencies);

  const { zip } = await exportToZip(user);

  expect(new Set((await readJson(zip, 'reports.json')).map((report) => report.id)).size).toBe(1000);
  expect(await readJson(zip, 'pointsEntries.json')).toHaveLength(1000);
  expect(zip.file(/^photos/)).toHaveLength(200);
});
