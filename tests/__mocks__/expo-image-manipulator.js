// Decodes and encodes real images with sharp, so a file that is not an image rejects as it does on a phone.
import { File } from 'expo-file-system';
import { writeCacheFile } from '../support/cacheFiles.js';

export const SaveFormat = { JPEG: 'jpeg' };

async function renderImage(uri, size) {
  const { resizeImage } = await testHost.importModule('tests/support/host/testImages.js');
  const { data, info } = await resizeImage(await new File(uri).bytes(), size);
  const { width, height } = info;
  return { width, height, saveAsync: async () => ({ uri: writeCacheFile(data), width, height }), release() {} };
}

export const ImageManipulator = {
  manipulate(uri) {
    let targetSize = {};
    const context = {
      resize(size) {
        targetSize = size;
        return context;
      },
      renderAsync: () => renderImage(uri, targetSize),
      release() {},
    };
    return context;
  },
};
