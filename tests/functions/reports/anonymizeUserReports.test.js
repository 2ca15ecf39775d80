import { backend, createTestUser, getDocument, importServerModule, listDocuments } from '../../support/backend.js';
import { submitTestReport, uploadTestPhoto } from '../../support/reports.js';

async function anonymizeUserReports(user) {
  const serverModule = await importServerModule('functions/src/reports/anonymizeUserReports.js');
  await serverModule.anonymizeUserReports(user.uid, backend.dependencies);
}

it("keeps the user's report public, without its author and photos", async () => {
  const author = await createTestUser();
  const { id } = await submitTestReport(author, { photoCount: 1 });

  await anonymizeUserReports(author);

  expect(await getDocument(`publicReports/${id}`)).toMatchObject({ isAuthorDeleted: true, photoUrls: [] });
});

it("erases the user's photos, submitted or not", async () => {
  const author = await createTestUser();
  await submitTestReport(author, { photoCount: 1 });
  await uploadTestPhoto(author, { reportId: 'never-submitted' });

  await anonymizeUserReports(author);

  expect(await listDocuments('photos')).toEqual([]);
});
