import { writeCacheFile } from '../support/cacheFiles.js';

export const launchImageLibraryAsync = jest.fn();
export const getPendingResultAsync = jest.fn();

beforeEach(() => {
  launchImageLibraryAsync.mockReset().mockResolvedValue({ canceled: true, assets: null });
  getPendingResultAsync.mockReset().mockResolvedValue(null);
});

/** For tests: returns the result of picking `images`, an array of Buffers. */
export function createPickerResult(images) {
  return { canceled: false, assets: images.map((bytes) => ({ type: 'image', uri: writeCacheFile(bytes) })) };
}
