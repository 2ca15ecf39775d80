import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { defineCallable } from '../core/definitions.js';
import { readRateLimit } from '../core/rateLimit.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { PHOTO_RATE_LIMIT, uploadPhotoSchema } from '../domain/reports.js';
import { queuePhotoRemovals, removeQueuedPhotos } from './photoRemovals.js';
import { getUploadReference } from './photoUploads.js';
import { readSubmissionState } from './readSubmissionState.js';
import { sanitizePhoto } from './sanitizePhoto.js';

async function readUploadRefusal(transaction, { userId, reportId }, firestore) {
  const { userSnapshot, isSubmitted } = await readSubmissionState(transaction, { firestore, uid: userId, reportId });
  if (!userSnapshot.exists) return createAccountMissingRefusal();
  if (!isSubmitted) return null;
  return createRefusal('failed-precondition', 'report_already_submitted', `Report ${reportId} has been submitted`);
}

function consumeUploadQuota(upload, { firestore, clock }) {
  return runTransaction(firestore, async (transaction) => {
    const refusal = await readUploadRefusal(transaction, upload, firestore);
    if (refusal) return refusal;
    const limitOptions = { ...PHOTO_RATE_LIMIT, firestore, subject: upload.userId, nowMs: clock.getNowMs() };
    const rateLimit = await readRateLimit(transaction, limitOptions);
    if (rateLimit.refusal) return rateLimit.refusal;
    rateLimit.recordEvent();
  });
}

/** Each upload gets a new path, so no request can replace the bytes behind a URL that a report already has. */
async function storePhoto(bytes, { mediaStore, logger }) {
  try {
    return await mediaStore.upload(`${randomUUID()}.jpg`, bytes);
  } catch (error) {
    logger.error('MediaStore.upload failed', { error: error.message });
    throw createRefusal('unavailable', 'photo_storage_unavailable', 'The MediaStore did not accept the photo');
  }
}

/** Records `url` as the photo at `upload.photoIndex`, and returns the URLs that it replaces. */
function recordUpload(upload, url, { firestore, clock }) {
  return runTransaction(firestore, async (transaction) => {
    // The report can have been submitted, or the account deleted, while the photo was being stored.
    const refusal = await readUploadRefusal(transaction, upload, firestore);
    if (refusal) return refusal;
    const snapshot = await transaction.get(getUploadReference(firestore, upload));
    // Firestore runs the transaction again when the response to its commit is lost, and then finds `url` itself.
    const replacedUrls = snapshot.exists && snapshot.get('url') !== url ? [snapshot.get('url')] : [];
    queuePhotoRemovals(transaction, { firestore, photoUrls: replacedUrls });
    transaction.set(snapshot.ref, { ...upload, url, createdAt: Timestamp.fromMillis(clock.getNowMs()) });
    return replacedUrls;
  });
}

async function removeUnrecordedPhoto(url, dependencies) {
  const { firestore } = dependencies;
  const batch = firestore.batch();
  queuePhotoRemovals(batch, { firestore, photoUrls: [url] });
  await batch.commit();
  await removeQueuedPhotos([url], dependencies);
}

export const uploadPhoto = defineCallable({
  access: 'user',
  schema: uploadPhotoSchema,
  options: { memory: '1GiB', concurrency: 16 },
  async handler({ input: { reportId, photoIndex, photoBase64 }, uid }, dependencies) {
    const upload = { userId: uid, reportId, photoIndex };
    const bytes = await sanitizePhoto(Buffer.from(photoBase64, 'base64'));
    await consumeUploadQuota(upload, dependencies);
    const url = await storePhoto(bytes, dependencies);
    try {
      const replacedUrls = await recordUpload(upload, url, dependencies);
      await removeQueuedPhotos(replacedUrls, dependencies);
      return { url };
    } catch (error) {
      await removeUnrecordedPhoto(url, dependencies);
      throw error;
    }
  },
});
