import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import { backend, callFunction, createTestUser, getDocument, listDocuments } from '../../support/backend.js';
import {
  createSubmission,
  fetchPhoto,
  installFakeMedia,
  submitTestReport,
  uploadTestPhoto,
} from '../../support/reports.js';

let user;
let reportId;

beforeEach(async () => {
  user = await createTestUser();
  reportId = randomUUID();
});

describe('submitReport', () => {
  it.each([2, undefined])(
    'attaches the uploads in the order of their indexes for photoCount %s',
    async (photoCount) => {
      const secondUrl = await uploadTestPhoto(user, { reportId, photoIndex: 1 });
      const firstUrl = await uploadTestPhoto(user, { reportId, photoIndex: 0 });

      await callFunction(user, 'submitReport', createSubmission({ reportId, photoCount }));

      expect((await getDocument(`publicReports/${reportId}`)).photoUrls).toEqual([firstUrl, secondUrl]);
    },
  );

  it("does not attach another user's upload", async () => {
    await uploadTestPhoto(await createTestUser(), { reportId });

    const submission = callFunction(user, 'submitReport', createSubmission({ reportId, photoCount: 1 }));

    await expect(submission).rejects.toMatchObject({ reason: 'photo_missing' });
  });
});

describe('deleteExpiredData', () => {
  it('removes only the uploads that did not become a report within a day', async () => {
    const abandonedUrl = await uploadTestPhoto(user, { reportId });
    const {
      photoUrls: [attachedUrl],
    } = await submitTestReport(user, { photoCount: 1 });
    backend.clock.advanceMs(25 * millisecondsInHour);
    const recentUrl = await uploadTestPhoto(user, { reportId: randomUUID() });

    await backend.runJob('deleteExpiredData');

    const responses = await Promise.all([abandonedUrl, attachedUrl, recentUrl].map(fetchPhoto));
    expect(responses.map((response) => response.status)).toEqual([404, 200, 200]);
  });

  it('finishes a removal that the MediaStore failed', async () => {
    const mediaStore = installFakeMedia();
    await submitTestReport(user, { reportId, photoCount: 1 });
    mediaStore.shouldFail = () => true;
    await callFunction(user, 'deleteReport', { reportId });
    mediaStore.shouldFail = () => false;

    await backend.runJob('deleteExpiredData');

    expect(mediaStore.files.size).toBe(0);
    expect(await listDocuments('photoRemovals')).toEqual([]);
  });
});
