import JSZip from 'jszip';

/** JSZip holds an archive's content and its output in memory at once, so this bounds the export's peak memory. */
const MAX_ARCHIVE_PHOTO_BYTES = 50_000_000;

/** Returns `{ url, path }` for each photo: those of reports, and uploads that have not become a report. */
export function listExportPhotos({ reports, photoUploads }) {
  const reportPhotos = reports.flatMap((report) =>
    report.photoUrls.map((url, index) => ({ url, path: `photos/${report.id}-${index + 1}.jpg` })),
  );
  const unsentPhotos = photoUploads.map(({ url, reportId, photoIndex }) => ({
    url,
    path: `photos/unsent/${reportId}-${photoIndex + 1}.jpg`,
  }));
  return [...reportPhotos, ...unsentPhotos];
}

/**
 * Creates a writer that calls `onArchive(bytes)` for each finished ZIP: when the next photo would take it above
 * `maxPhotoBytes`, and on `finishArchive`.
 */
export function createArchiveWriter({ onArchive, maxPhotoBytes = MAX_ARCHIVE_PHOTO_BYTES }) {
  let zip;
  let photoByteCount;

  function startArchive() {
    zip = new JSZip();
    zip.folder('photos');
    photoByteCount = 0;
  }

  async function finishArchive() {
    // JPEGs do not compress, and deflating them would block the JavaScript thread.
    onArchive(await zip.generateAsync({ type: 'uint8array', compression: 'STORE' }));
    startArchive();
  }

  startArchive();
  return {
    finishArchive,
    addJson(path, value) {
      zip.file(path, JSON.stringify(value, null, 2));
    },
    async addPhoto(path, bytes) {
      if (photoByteCount + bytes.length > maxPhotoBytes) await finishArchive();
      zip.file(path, bytes);
      photoByteCount += bytes.length;
    },
  };
}
