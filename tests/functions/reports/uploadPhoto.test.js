import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES, PHOTO_RATE_LIMIT } from '../../../functions/src/domain/reports.js';
import { createTestUser, listDocuments } from '../../support/backend.js';
import { recordRateLimitEvents } from '../../support/rateLimits.js';
import {
  createTestJpeg,
  fetchPhoto,
  getImageMetadata,
  submitTestReport,
  uploadTestPhoto,
} from '../../support/reports.js';

let user;
let reportId;

beforeEach(async () => {
  user = await createTestUser();
  reportId = randomUUID();
});

async function uploadAndFetchPhoto(bytes) {
  return fetchPhoto(await uploadTestPhoto(user, { reportId, bytes }));
}

it('stores a small JPEG without its EXIF and XMP tags', async () => {
  const original = await createTestJpeg({ hasMetadata: true });

  const stored = await uploadAndFetchPhoto(original);

  expect(await getImageMetadata(original)).toMatchObject({ exif: expect.anything(), xmp: expect.anything() });
  const { exif, xmp, width } = await getImageMetadata(stored.bytes);
  expect({ exif, xmp, width }).toEqual({ exif: undefined, xmp: undefined, width: 64 });
});

it('stores a large, rotated JPEG upright at 1280 px', async () => {
  const stored = await uploadAndFetchPhoto(await createTestJpeg({ width: 2000, height: 1000, orientation: 6 }));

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

it('refuses uploads beyond the rate limit', async () => {
  await recordRateLimitEvents(user, PHOTO_RATE_LIMIT, PHOTO_RATE_LIMIT.maxEventCount - 1);
  await uploadTestPhoto(user, { reportId });

  await expect(uploadTestPhoto(user, { reportId })).rejects.toMatchObject({ reason: 'rate_limited' });
});
