import { defineCallable } from '../core/definitions.js';
import { readRateLimit } from '../core/rateLimit.js';
import { createAccountMissingRefusal, createRefusal } from '../core/refusals.js';
import { runTransaction } from '../core/runTransaction.js';
import { REPORT_POINTS } from '../domain/points.js';
import {
  getExpiresAtMs,
  isReportExpired,
  MAX_PHOTO_COUNT,
  REPORT_RATE_LIMIT,
  submitReportSchema,
} from '../domain/reports.js';
import { applyPoints } from '../rewards/applyPoints.js';
import { createReportFields } from './createReportFields.js';
import { getUploadReference } from './photoUploads.js';
import { readDuplicateReport } from './readDuplicateReport.js';
import { readSubmissionState } from './readSubmissionState.js';
import { getAuthorRefusal } from './reportRefusals.js';
import { writeReport } from './writeReport.js';

/** Returns a snapshot for each of `photoCount` photos, existing or not. Without `photoCount`, returns all that exist. */
async function readUploads(transaction, { firestore, uid, reportId, photoCount }) {
  const uploads = await Promise.all(
    Array.from({ length: photoCount ?? MAX_PHOTO_COUNT }, (_value, photoIndex) =>
      transaction.get(getUploadReference(firestore, { userId: uid, reportId, photoIndex })),
    ),
  );
  return photoCount ? uploads : uploads.filter((upload) => upload.exists);
}

async function createReport(transaction, { firestore, uid, input, nowMs }) {
  const { reportId, category, lat, lng, note, photoCount } = input;
  const { userSnapshot, reportSnapshot, isSubmitted } = await readSubmissionState(transaction, {
    firestore,
    uid,
    reportId,
  });
  if (!userSnapshot.exists) return createAccountMissingRefusal();

  // A retry must succeed even when the first request used the last of the daily limit or now counts as its duplicate.
  const createdResult = { submissionResult: 'created', reportId };
  if (reportSnapshot.exists) return getAuthorRefusal(reportSnapshot, uid) ?? createdResult;
  if (isSubmitted) return createdResult;

  const rateLimit = await readRateLimit(transaction, { ...REPORT_RATE_LIMIT, firestore, subject: uid, nowMs });
  if (rateLimit.refusal) return rateLimit.refusal;

  const createdAtMs = nowMs - Math.max(input.captureAgeMs ?? 0, 0);
  const isExpired = isReportExpired({ expiresAtMs: getExpiresAtMs(category, createdAtMs) }, nowMs);
  const duplicate = isExpired
    ? null
    : await readDuplicateReport(transaction, { firestore, uid, candidate: input, nowMs });
  if (duplicate && !input.allowDuplicate) return { submissionResult: 'duplicate', reportId: duplicate.id };

  const uploads = await readUploads(transaction, { firestore, uid, reportId, photoCount });
  const missingIndex = uploads.findIndex((upload) => !upload.exists);
  if (missingIndex !== -1) {
    return createRefusal('failed-precondition', 'photo_missing', `No upload exists for photoIndex ${missingIndex}`);
  }

  // Nobody can check an expired report, and repeating one's own report tells the community nothing new.
  const delta = isExpired || duplicate?.isOwnReport ? 0 : REPORT_POINTS;
  const changes = {
    ...createReportFields({ authorId: uid, category, lat, lng, createdAtMs }),
    note,
    photoUrls: uploads.map((upload) => upload.get('url')),
    status: isExpired ? 'resolved' : 'active',
    earnedPoints: applyPoints(transaction, { userSnapshot, delta, reason: 'report', refId: reportId, nowMs }),
  };
  writeReport(transaction, { snapshot: reportSnapshot, changes, nowMs });
  for (const upload of uploads) transaction.delete(upload.ref);
  rateLimit.recordEvent();
  return createdResult;
}

export const submitReport = defineCallable({
  access: 'user',
  schema: submitReportSchema,
  handler({ input, uid }, { firestore, clock }) {
    const nowMs = clock.getNowMs();
    return runTransaction(firestore, (transaction) => createReport(transaction, { firestore, uid, input, nowMs }));
  },
});
