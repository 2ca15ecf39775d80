import { randomUUID } from 'node:crypto';
import { getFunctionUrl } from '../../dev/emulators/addresses.js';
import { createFakeMedia } from '../../dev/fakeMedia.js';
import { SAMPLE_TOWN_CENTER } from '../../dev/sampleRegion/center.js';
import { backend, callFunction, importServerModule } from './backend.js';

/**
 * Writes reports and their public copies directly, without points or limits, and returns `[{ id, ...fields }]`.
 * Each entry overrides fields of an active pothole in the sample town's centre; `createdAtMs` also sets `expiresAt`.
 */
export async function createTestReports(fieldsList) {
  const { writeTestReports } = await importServerModule('tests/support/host/testReports.js');
  return Array.from(await writeTestReports(fieldsList, backend.dependencies));
}

export async function createTestReport(fields = {}) {
  const [report] = await createTestReports([fields]);
  return report;
}

/** Returns a JPEG as a Buffer. The options are `width`, `height`, `color`, `orientation` and `hasMetadata`. */
export async function createTestJpeg(options = {}) {
  const { encodeTestJpeg } = await importServerModule('tests/support/host/testImages.js');
  return encodeTestJpeg(options);
}

/** Returns sharp's metadata of an image: `format`, `width`, `height`, `exif`, `xmp` and more. */
export async function getImageMetadata(bytes) {
  const { readImageMetadata } = await importServerModule('tests/support/host/testImages.js');
  return readImageMetadata(bytes);
}

/** Returns `{ status, headers, bytes }` of a photo URL. */
export async function fetchPhoto(url) {
  const response = await testHost.networkGlobals.fetch(url);
  return { status: response.status, headers: response.headers, bytes: Buffer.from(await response.arrayBuffer()) };
}

/** Replaces the backend's MediaStore with a fake whose URLs work, and returns the fake. */
export function installFakeMedia() {
  backend.dependencies.mediaStore = createFakeMedia({ baseUrl: getFunctionUrl('getPhoto', backend) });
  return backend.dependencies.mediaStore;
}

/** Returns a valid `submitReport` request. */
export function createSubmission(fields = {}) {
  return { reportId: randomUUID(), category: 'pothole_crack', ...SAMPLE_TOWN_CENTER, ...fields };
}

/** Calls `uploadPhoto` and returns the URL. */
export async function uploadTestPhoto(user, { reportId, photoIndex = 0, bytes }) {
  const photoBase64 = (bytes ?? (await createTestJpeg({ width: 64 + photoIndex }))).toString('base64');
  const { url } = await callFunction(user, 'uploadPhoto', { reportId, photoIndex, photoBase64 });
  return url;
}

/** Files a report through `uploadPhoto` and `submitReport`, with `photoCount` photos, and returns `{ id, photoUrls }`. */
export async function submitTestReport(user, fields = {}) {
  const submission = createSubmission({ photoCount: 0, ...fields });
  const photoUrls = [];
  for (let photoIndex = 0; photoIndex < submission.photoCount; photoIndex += 1) {
    photoUrls.push(await uploadTestPhoto(user, { reportId: submission.reportId, photoIndex }));
  }
  const { submissionResult } = await callFunction(user, 'submitReport', submission);
  if (submissionResult !== 'created')
    throw new Error(`submissionResult must be "created", received "${submissionResult}"`);
  return { id: submission.reportId, photoUrls };
}
