import fc from 'fast-check';
import JSZip from 'jszip';
import { createArchiveWriter, listExportPhotos } from '../../utils/exportArchives.js';

const MAX_PHOTO_BYTES = 50;
const photosArbitrary = fc.array(fc.uint8Array({ minLength: 1, maxLength: MAX_PHOTO_BYTES, size: 'max' }));

/** Writes `photos`, and returns the photos that each resulting ZIP holds. */
async function writeAndReadArchives(photos) {
  const archives = [];
  const writer = createArchiveWriter({ maxPhotoBytes: MAX_PHOTO_BYTES, onArchive: (bytes) => archives.push(bytes) });
  for (const [index, bytes] of photos.entries()) await writer.addPhoto(`photos/${index}.jpg`, bytes);
  await writer.finishArchive();

  const zips = await Promise.all(archives.map((bytes) => JSZip.loadAsync(bytes)));
  return Promise.all(zips.map((zip) => Promise.all(zip.file(/\.jpg$/).map((file) => file.async('uint8array')))));
}

describe('createArchiveWriter', () => {
  it('writes each photo once, unchanged', () =>
    fc.assert(
      fc.asyncProperty(photosArbitrary, async (photos) => {
        expect((await writeAndReadArchives(photos)).flat()).toEqual(photos);
      }),
      { numRuns: 30 },
    ));

  it('keeps the photos of each archive within maxPhotoBytes', () =>
    fc.assert(
      fc.asyncProperty(photosArbitrary, async (photos) => {
        const byteCounts = (await writeAndReadArchives(photos)).map((archive) => Buffer.concat(archive).length);
        expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
      }),
      { numRuns: 30 },
    ));

  it('starts a further archive only above maxPhotoBytes', async () => {
    const archives = await writeAndReadArchives([25, 25, 1].map((length) => new Uint8Array(length)));

    expect(archives.map((archive) => archive.length)).toEqual([2, 1]);
  });
});

it('lists the photos of reports and of unsent uploads under distinct paths', () => {
  const reports = [{ id: 'report', photoUrls: ['first', 'second'] }];
  const photoUploads = [{ reportId: 'report', photoIndex: 0, url: 'third' }];

  expect(listExportPhotos({ reports, photoUploads })).toEqual([
    { url: 'first', path: 'photos/report-1.jpg' },
    { url: 'second', path: 'photos/report-2.jpg' },
    { url: 'third', path: 'photos/unsent/report-1.jpg' },
  ]);
});
