import { MAX_PHOTO_BYTES } from '../domain/reports.js';

/**
 * Creates the production MediaStore, which keeps each file in one `photos` document.
 *
 * @param baseUrl The URL of `getPhoto`, which serves a file through `download`.
 */
export function createFirestoreMediaStore({ firestore, baseUrl }) {
  const getReference = (path) => firestore.collection('photos').doc(encodeURIComponent(path));
  return {
    async upload(path, bytes) {
      if (bytes.length > MAX_PHOTO_BYTES) {
        throw new RangeError(`bytes.length must be at most ${MAX_PHOTO_BYTES}, received ${bytes.length}`);
      }
      await getReference(path).set({ bytes: Buffer.from(bytes) });
      return `${baseUrl}?${new URLSearchParams({ path })}`;
    },
    async download(path) {
      return (await getReference(path).get()).get('bytes') ?? null;
    },
    async remove(url) {
      await getReference(new URL(url).searchParams.get('path')).delete();
    },
  };
}
