import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { z } from 'zod';
import { HAZARD_CATEGORIES } from './categories.js';
import { coordinateSchema, documentIdSchema } from './commonSchemas.js';
import { getDistanceM } from './geometry.js';

export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_EDGE_PX = 1280;
/** A photo is stored in one Firestore document, which holds at most 1 MiB. */
export const MAX_PHOTO_BYTES = 900 * 1024;
export const REPORT_RATE_LIMIT = {
  name: 'reports',
  maxEventCount: 20,
  windowMs: millisecondsInDay,
  refusalReason: 'daily_limit_reached',
};
/** Allows every photo of a day's reports to be uploaded twice, since a lost response repeats an upload. */
export const PHOTO_RATE_LIMIT = {
  name: 'photos',
  maxEventCount: 2 * MAX_PHOTO_COUNT * REPORT_RATE_LIMIT.maxEventCount,
  windowMs: millisecondsInDay,
};
export const DUPLICATE_RADIUS_M = 25;
export const DUPLICATE_WINDOW_MS = millisecondsInDay;
/** The length of `Report.geohash`: a cell of about 1 m. */
export const GEOHASH_PRECISION = 10;
/** The `authorId` of a report whose author has deleted their account. */
export const DELETED_AUTHOR_ID = 'deleted';
export const MAX_CAPTURE_AGE_MS = 365 * millisecondsInDay;

const EXPIRING_CATEGORIES = ['accident', 'flood_obstacle'];
const EXPIRING_REPORT_LIFETIME_MS = 6 * millisecondsInHour;

/** Trims a note, and turns a blank or absent one into null. */
export const noteSchema = z
  .string()
  .trim()
  .max(MAX_NOTE_LENGTH)
  .nullish()
  .transform((note) => note || null);

export const reportIdSchema = z.object({ reportId: documentIdSchema });

export const updateReportNoteSchema = reportIdSchema.extend({ note: z.string().nullable().pipe(noteSchema) });

export const uploadPhotoSchema = reportIdSchema.extend({
  photoIndex: z.int().min(0).lt(MAX_PHOTO_COUNT),
  photoBase64: z.string(),
});

export const submitReportSchema = reportIdSchema.extend({
  ...coordinateSchema.shape,
  category: z.enum(HAZARD_CATEGORIES),
  note: noteSchema,
  photoCount: z.int().min(0).max(MAX_PHOTO_COUNT).nullish(),
  // A phone whose clock was set back after the capture sends a negative age, which counts as 0.
  captureAgeMs: z.number().min(-MAX_CAPTURE_AGE_MS).max(MAX_CAPTURE_AGE_MS).nullish(),
  allowDuplicate: z.boolean().nullish(),
});

/** Returns when a report of `category` expires, or null for a category without expiry. */
export function getExpiresAtMs(category, createdAtMs) {
  return EXPIRING_CATEGORIES.includes(category) ? createdAtMs + EXPIRING_REPORT_LIFETIME_MS : null;
}

export function isReportExpired({ expiresAtMs }, nowMs) {
  return (expiresAtMs ?? Infinity) <= nowMs;
}

/**
 * Returns the report that `candidate` would duplicate, or null. The user's own report takes precedence over a nearer
 * one, because it decides whether filing anyway earns points.
 *
 * @param activeReports `[{ category, lat, lng, createdAtMs, expiresAtMs, isOwnReport }]`
 */
export function findDuplicateReport(candidate, activeReports, nowMs) {
  const matches = activeReports
    .filter((report) => report.category === candidate.category)
    .filter((report) => nowMs - report.createdAtMs < DUPLICATE_WINDOW_MS && !isReportExpired(report, nowMs))
    .filter((report) => getDistanceM(candidate, report) <= DUPLICATE_RADIUS_M)
    .sort((first, second) => getDistanceM(candidate, first) - getDistanceM(candidate, second));
  return matches.find((report) => report.isOwnReport) ?? matches[0] ?? null;
}
