import { MAX_CAPTURE_AGE_MS } from '../functions/src/domain/reports.js';
import { getErrorReason } from '../utils/errors.js';

/** A 300 KB photo takes about 40 s on a 2G connection. */
const UPLOAD_TIMEOUT_MS = 60_000;

async function uploadPhotos(item, startIndex, { callFunction, photos, onPhotoUploaded }) {
  for (let photoIndex = startIndex; photoIndex < item.photoPaths.length; photoIndex += 1) {
    const photoBase64 = await photos.readPhotoBase64(item.photoPaths[photoIndex]);
    if (photoBase64 === null) {
      const error = new Error(`The file of photoIndex ${photoIndex} does not exist`);
      throw Object.assign(error, { details: { reason: 'invalid_photo' } });
    }
    await callFunction('uploadPhoto', { reportId: item.id, photoIndex, photoBase64 }, { timeoutMs: UPLOAD_TIMEOUT_MS });
    await onPhotoUploaded(photoIndex + 1);
  }
}

async function uploadAndSubmit(item, startIndex, context) {
  await uploadPhotos(item, startIndex, context);
  const { submissionResult, reportId } = await context.callFunction('submitReport', {
    ...item.payload,
    reportId: item.id,
    photoCount: item.photoPaths.length,
    captureAgeMs: Math.min(Math.max(Date.now() - item.capturedAtMs, 0), MAX_CAPTURE_AGE_MS),
    allowDuplicate: item.duplicateAnswer === 'file',
  });
  return submissionResult === 'created' ? { outcome: 'filed' } : { outcome: 'duplicate', duplicateId: reportId };
}

async function submitItem(item, context) {
  try {
    return await uploadAndSubmit(item, item.uploadedPhotoCount, context);
  } catch (error) {
    const reason = getErrorReason(error);
    // The server removes the uploads of an item that has waited for more than a day.
    if (reason === 'photo_missing') return uploadAndSubmit(item, 0, context);
    if (reason === 'report_already_submitted') return { outcome: 'filed' };
    throw error;
  }
}

async function confirmDuplicate(item, context) {
  try {
    await context.callFunction('castVote', { reportId: item.duplicate.id, kind: 'confirm' });
    return { outcome: 'confirmed' };
  } catch (error) {
    const reason = getErrorReason(error);
    // The user saw the hazard, so it needs a report when the existing one has ended in the meantime.
    if (reason === 'report_ended') return submitItem(item, context);
    if (reason === 'self_vote_forbidden' || reason === 'already_voted') {
      return { outcome: 'duplicate', duplicateId: item.duplicate.id, lastError: reason };
    }
    throw error;
  }
}

/**
 * Makes one attempt to send an Outbox item. Resolves with `{ outcome: 'filed' | 'confirmed' }`, or with
 * `{ outcome: 'duplicate', duplicateId, lastError? }` when the user has to decide.
 *
 * @param context `{ callFunction, photos, onPhotoUploaded(uploadedPhotoCount) }`
 */
export function sendOutboxItem(item, context) {
  return item.duplicateAnswer === 'confirm' ? confirmDuplicate(item, context) : submitItem(item, context);
}
