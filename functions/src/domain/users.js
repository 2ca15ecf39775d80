import { z } from 'zod';
import { HAZARD_CATEGORIES } from './categories.js';
import { removeDirectionMarks } from './text.js';

export const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MIN_ALERT_RADIUS_M = 100;
export const MAX_ALERT_RADIUS_M = 2000;

/** Counts code points, as `firestore.rules` does: `length` counts an emoji or a rare Han character twice. */
export function countCharacters(text) {
  return [...text].length;
}

/** Keeps the zero-width joiners that Kurdish and Persian spelling needs. */
export function normalizeDisplayName(text) {
  return removeDirectionMarks(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

/** Each issue's message is a translation key. */
export const displayNameSchema = z
  .string()
  .overwrite(normalizeDisplayName)
  .refine((name) => countCharacters(name) >= MIN_DISPLAY_NAME_LENGTH, 'displayName.tooShort')
  .refine((name) => countCharacters(name) <= MAX_DISPLAY_NAME_LENGTH, 'displayName.tooLong')
  .regex(/[\p{L}\p{N}]/u, 'displayName.letterMissing');

/** Returns the fields of a new `users` document, without `displayName`, `language` and `createdAt`. */
export function createUserDefaults() {
  return {
    points: 0,
    earnedPoints: 0,
    level: 1,
    role: 'user',
    alertRadiusM: 500,
    audioAlerts: true,
    alertCategories: [...HAZARD_CATEGORIES],
    isLeaderboardAnonymous: false,
    pushToken: null,
  };
}
