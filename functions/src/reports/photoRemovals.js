import { createHash } from 'node:crypto';
import { readPages } from '../core/paging.js';

// The MediaStore takes no part in Firestore transactions. The transaction that drops the last reference to a photo
// therefore records its URL in `photoRemovals`, and the entry stays until the MediaStore has removed the photo.

const PAGE_SIZE = 100;

function getRemovalReference(firestore, url) {
  return firestore.collection('photoRemovals').doc(createHash('sha256').update(url).digest('hex'));
}

/** Records in a transaction or batch that `photoUrls` must be removed. Call `removeQueuedPhotos` after the commit. */
export function queuePhotoRemovals(writer, { firestore, photoUrls }) {
  for (const url of photoUrls) writer.set(getRemovalReference(firestore, url), { url });
}

async function removeQueuedPhoto(url, { firestore, mediaStore, logger }) {
  try {
    await mediaStore.remove(url);
    await getRemovalReference(firestore, url).delete();
  } catch (error) {
    logger.warn('Photo removal failed; the URL stays in photoRemovals', { url, error: error.message });
  }
}

/** Removes queued photos from the MediaStore. Never rejects: `sweepPhotos` retries a failed removal. */
export async function removeQueuedPhotos(photoUrls, dependencies) {
  await Promise.all(photoUrls.map((url) => removeQueuedPhoto(url, dependencies)));
}

export async function retryQueuedRemovals(dependencies) {
  for await (const removals of readPages(dependencies.firestore.collection('photoRemovals'), PAGE_SIZE)) {
    const photoUrls = removals.map((removal) => removal.get('url'));
    await removeQueuedPhotos(photoUrls, dependencies);
  }
}
