import { setTimeout as delay } from 'node:timers/promises';
import { MAX_PHOTO_BYTES } from '../functions/src/domain/reports.js';

/**
 * Creates a MediaStore that keeps its files in `files`, a map from URL to bytes.
 * Set `delayMs` to delay each call, and `shouldFail` to a function of the method name to make calls reject.
 *
 * @param baseUrl The URL of `getPhoto`, for tests that fetch the files.
 */
export function createFakeMedia({ baseUrl = 'https://media.agadar.test/photo' } = {}) {
  const getUrl = (path) => `${baseUrl}?path=${encodeURIComponent(path)}`;

  async function simulateRequest(methodName) {
    await delay(mediaStore.delayMs);
    if (mediaStore.shouldFail(methodName)) throw new Error(`Simulated failure of MediaStore.${methodName}`);
  }

  const mediaStore = {
    files: new Map(),
    delayMs: 0,
    shouldFail: () => false,
    async upload(path, bytes) {
      await simulateRequest('upload');
      if (bytes.length > MAX_PHOTO_BYTES) {
        throw new RangeError(`bytes.length must be at most ${MAX_PHOTO_BYTES}, received ${bytes.length}`);
      }
      mediaStore.files.set(getUrl(path), Buffer.from(bytes));
      return getUrl(path);
    },
    async download(path) {
      await simulateRequest('download');
      return mediaStore.files.get(getUrl(path)) ?? null;
    },
    async remove(url) {
      await simulateRequest('remove');
      mediaStore.files.delete(url);
    },
  };
  return mediaStore;
}
