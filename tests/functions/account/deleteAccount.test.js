import { createUserOfEveryFeature, findUserTraces } from '../../support/accounts.js';
import {
  backend,
  callFunction,
  createTestUser,
  getDocument,
  importServerModule,
  listDocuments,
} from '../../support/backend.js';
import { fetchPhoto, submitTestReport } from '../../support/reports.js';

it('leaves no trace of a user of every feature in Firestore, Auth or the MediaStore', async () => {
  const { user } = await createUserOfEveryFeature();
  expect(await findUserTraces(user)).toEqual(expect.arrayContaining(['auth', 'users', 'moderationLog']));

  expect(await callFunction(user, 'deleteAccount')).toEqual({ isComplete: true });

  expect(await findUserTraces(user)).toEqual([]);
  expect(await listDocuments('photos')).toEqual([]);
  expect(await listDocuments('rateLimits')).toMatchObject([{ name: 'signInIpAddress' }, { name: 'votes' }]);
});

it('keeps the reports on the map, without author and photos', async () => {
  const user = await createTestUser();
  const report = await submitTestReport(user, { photoCount: 1 });

  await callFunction(user, 'deleteAccount');

  expect(await getDocument(`reports/${report.id}`)).toMatchObject({ authorId: 'deleted', photoUrls: [] });
  expect(await getDocument(`publicReports/${report.id}`)).toMatchObject({ isAuthorDeleted: true, photoUrls: [] });
});

it('keeps the data of other users', async () => {
  const { user: otherUser, report } = await createUserOfEveryFeature();
  const expectedData = await callFunction(otherUser, 'exportUserData');

  await callFunction(await createTestUser(), 'deleteAccount');

  expect(await callFunction(otherUser, 'exportUserData')).toEqual(expectedData);
  expect(await fetchPhoto(report.photoUrls[0])).toMatchObject({ status: 200 });
});

it('succeeds when repeated, and recreates nothing', async () => {
  const user = await createTestUser();
  await callFunction(user, 'deleteAccount');

  expect(await callFunction(user, 'deleteAccount')).toEqual({ isComplete: true });

  expect(await findUserTraces(user)).toEqual([]);
});

it('leaves no trace of a user with 1,000 reports and 200 photos', async () => {
  const { writeUserHistory } = await importServerModule('tests/support/host/testUserHistory.js');
  const user = await createTestUser();
  await writeUserHistory(
    { uid: user.uid, reportCount: 1000, photoCount: 200, photoByteCount: 100 },
    backend.dependencies,
  );

  await callFunction(user, 'deleteAccount');

  expect(await findUserTraces(user)).toEqual([]);
  expect(await listDocuments('photos')).toEqual([]);
});
