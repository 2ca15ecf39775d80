import { createFakeMedia } from '../../../dev/fakeMedia.js';
import { MAX_PHOTO_BYTES } from '../../../functions/src/domain/reports.js';
import { backend } from '../../support/backend.js';

describe.each([
  ['the Firestore MediaStore', () => backend.dependencies.mediaStore],
  ['the fake MediaStore', createFakeMedia],
])('%s', (_name, createMediaStore) => {
  let mediaStore;

  beforeEach(() => {
    mediaStore = createMediaStore();
  });

  it('returns the bytes of a file of the maximum size', async () => {
    const bytes = Buffer.alloc(MAX_PHOTO_BYTES, 'photo');

    await mediaStore.upload('a/1.jpg', bytes);

    expect(bytes.equals(await mediaStore.download('a/1.jpg'))).toBe(true);
  });

  it('rejects a larger file', async () => {
    await expect(mediaStore.upload('1.jpg', Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toThrow('bytes.length');
  });

  it('removes only the file at the given URL', async () => {
    const url = await mediaStore.upload('a b/1.jpg', Buffer.from('first'));
    await mediaStore.upload('a b/2.jpg', Buffer.from('second'));

    await mediaStore.remove(url);

    expect(await mediaStore.download('a b/1.jpg')).toBeNull();
    expect(String(await mediaStore.download('a b/2.jpg'))).toBe('second');
  });

  it('accepts a repeated removal', async () => {
    const url = await mediaStore.upload('1.jpg', Buffer.from('photo'));
    await mediaStore.remove(url);

    await expect(mediaStore.remove(url)).resolves.toBeUndefined();
  });
});
