import { randomUUID } from 'node:crypto';
import { millisecondsInHour } from 'date-fns/constants';
import { MAX_PHOTO_BYTES, PHOTO_RATE_LIMIT } from '../../../functions/src/domain/reports.js';
import {
  backend,
  callFunction,
  createTestUser,
  getDocument,
  importServerModule,
  listDocuments,
} from '../../support/backend.js';
import {
  createSubmission,
  createTestJpeg,
  fetchPhoto,
  getImageMetadata,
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

async function uploadAndFetch(bytes) {
  return fetchPhoto(await uploadTestPhoto(user, { reportId, bytes }));
}

async function sweepPhotos() {
  const photoUploads = await importServerModule('functions/src/reports/photoUploads.js');
  await photoUploads.sweepPhotos(backend.dependencies);
}

describe('uploadPhoto', () => {
  it('stores a small JPEG without its EXIF and XMP tags', async () => {
    const original = await createTestJpeg({ hasMetadata: true });

    const stored = await uploadAndFetch(original);

    expect(await getImageMetadata(original)).toMatchObject({ exif: expect.anything(), xmp: expect.anything() });
    const { exif, xmp, width } = await getImageMetadata(stored.bytes);
    expect({ exif, xmp, width }).toEqual({ exif: undefined, xmp: undefined, width: 64 });
  });

  it('stores a large, rotated JPEG upright at 1280 px', async () => {
    const stored = await uploadAndFetch(await createTestJpeg({ width: 2000, height: 1000, orientation: 6 }));

    expect(await getImageMetadata(stored.bytes)).toMatchObject({ width: 640, height: 1280 });
  });

  it.each([
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a truncated JPEG', (jpeg) => jpeg.subarray(0, 100)],
    ['an oversized JPEG', (jpeg) => Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)])],
  ])('refuses %s', async (_description, createBytes) => {
    const bytes = createBytes(await createTestJpeg());

    await expect(uploadTestPhoto(user, { reportId, bytes })).rejects.toMatchObject({ reason: 'invalid_photo' });
  });

  it('keeps the uid out of the URL', async () => {
    expect(await uploadTestPhoto(user, { reportId })).not.toContain(user.uid);
  });

  it('keeps only the latest photo of a repeated upload', async () => {
    await uploadTestPhoto(user, { reportId });
    const url = await uploadTestPhoto(user, { reportId });

    expect((await fetchPhoto(url)).status).toBe(200);
    expect(await listDocuments('photos')).toHaveLength(1);
  });

  it('refuses a photo for a submitted report', async () => {
    await submitTestReport(user, { reportId });

    await expect(uploadTestPhoto(user, { reportId })).rejects.toMatchObject({ reason: 'report_already_submitted' });
  });

  it('keeps no photo when the account is deleted during the upload', async () => {
    const { mediaStore } = backend.dependencies;
    const upload = (path, bytes) =>
      backend.firestore
        .doc(`users/${user.uid}`)
        .delete()
        .then(() => mediaStore.upload(path, bytes));
    backend.dependencies.mediaStore = { ...mediaStore, upload };

    await expect(uploadTestPhoto(user, { reportId })).rejects.toMatchObject({ reason: 'account_missing' });
    expect(await listDocuments('photos')).toEqual([]);
  });

  it('refuses uploads beyond the rate limit', async () => {
    const eventTimesMs = Array(PHOTO_RATE_LIMIT.maxEventCount - 1).fill(Date.now());
    await backend.firestore.doc(`rateLimits/photos_${user.uid}`).set({ eventTimesMs });
    await uploadTestPhoto(user, { reportId });

    await expect(uploadTestPhoto(user, { reportId })).rejects.toMatchObject({ reason: 'rate_limited' });
  });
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

describe('getPhoto', () => {
  it('serves a JPEG that only private caches may keep, for an hour', async () => {
    const { headers } = await uploadAndFetch();

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('private, max-age=3600');
  });

  it.each([`${randomUUID()}.jpg`, '..', ''])('answers 404 for unknown path %#', async (path) => {
    const [baseUrl] = (await uploadTestPhoto(user, { reportId })).split('?');

    expect((await fetchPhoto(`${baseUrl}?path=${path}`)).status).toBe(404);
  });
});

describe('sweepPhotos', () => {
  it('removes only the uploads that did not become a report within a day', async () => {
    const abandonedUrl = await uploadTestPhoto(user, { reportId });
    const {
      photoUrls: [attachedUrl],
    } = await submitTestReport(user, { photoCount: 1 });
    backend.clock.advanceMs(25 * millisecondsInHour);
    const recentUrl = await uploadTestPhoto(user, { reportId: randomUUID() });

    await sweepPhotos();

    const responses = await Promise.all([abandonedUrl, attachedUrl, recentUrl].map(fetchPhoto));
    expect(responses.map((response) => response.status)).toEqual([404, 200, 200]);
  });

  it('finishes a removal that the MediaStore failed', async () => {
    const mediaStore = installFakeMedia();
    await submitTestReport(user, { reportId, photoCount: 1 });
    mediaStore.shouldFail = () => true;
    await callFunction(user, 'deleteReport', { reportId });
    mediaStore.shouldFail = () => false;

    await sweepPhotos();

    expect(mediaStore.files.size).toBe(0);
    expect(await listDocuments('photoRemovals')).toEqual([]);
  });
});
