import { listFileUris } from 'expo-file-system';
import { deleteUserPhotos, getPhotoUri, readPhotoBase64, storePhoto } from '../../services/photos.js';
import { writeCacheFile } from '../support/cacheFiles.js';
import { createTestJpeg, getImageMetadata } from '../support/reports.js';

async function storeTestPhoto(uid, imageOptions) {
  return storePhoto(uid, writeCacheFile(await createTestJpeg(imageOptions)));
}

async function getStoredMetadata(imageOptions) {
  const photoPath = await storeTestPhoto('driver', imageOptions);
  return getImageMetadata(Buffer.from(await readPhotoBase64(photoPath), 'base64'));
}

it.each([
  [
    { width: 2000, height: 1500 },
    { width: 1280, height: 960 },
  ],
  [
    { width: 1500, height: 2000 },
    { width: 960, height: 1280 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
])('stores an image of %j at %j', async (size, expectedSize) => {
  expect(await getStoredMetadata(size)).toMatchObject(expectedSize);
});

it('stores a small JPEG with GPS and camera tags without them', async () => {
  const { exif, xmp } = await getStoredMetadata({ hasMetadata: true });

  expect([exif, xmp]).toEqual([undefined, undefined]);
});

it('keeps only the encoded copy, under a path relative to the document directory', async () => {
  const photoPath = await storeTestPhoto('driver');

  expect(listFileUris()).toEqual([`file:///app/documents/${photoPath}`]);
});

it("deletes one user's photos and keeps another's", async () => {
  await storeTestPhoto('driver');
  const otherPhotoPath = await storeTestPhoto('other');

  deleteUserPhotos('driver');

  expect(listFileUris()).toEqual([getPhotoUri(otherPhotoPath)]);
});
