import { createHash } from 'node:crypto';

// The MediaStore takes no part in Firestore transactions. The transaction that drops the last reference to a photo
// therefore records its URL in `photoRemovals`, and the entry stays until the MediaStore has removed the photo.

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
