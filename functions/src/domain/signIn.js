import { z } from 'zod';
import { normalizeDigits, removeDirectionMarks } from './text.js';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_INTERVAL_MS = 60_000;

const MAX_EMAIL_LENGTH = 254;

function normalizeEmail(text) {
  // A Turkish keyboard capitalises "i" as U+0130, which `toLowerCase` turns into "i" plus a combining dot.
  return normalizeDigits(removeDirectionMarks(text)).replace(/\s/g, '').replaceAll('\u0130', 'i').toLowerCase();
}

/** Returns the ASCII digits of a typed or pasted code. */
export function normalizeSignInCode(text) {
  return normalizeDigits(text).replace(/\D/g, '');
}

// Each issue's message is a translation key.
export const emailSchema = z
  .string()
  .overwrite(normalizeEmail)
  .max(MAX_EMAIL_LENGTH, 'signIn.emailInvalid')
  .pipe(z.email('signIn.emailInvalid'));

export const signInCodeSchema = z
  .string()
  .overwrite(normalizeSignInCode)
  .length(SIGN_IN_CODE_LENGTH, 'signIn.codeIncomplete');
