import { HttpsError } from 'firebase-functions/https';

/** Creates the error for a refused request. The app translates `reason`; `message` is for developers. */
export function createRefusal(code, reason, message, details = {}) {
  return new HttpsError(code, message, { reason, ...details });
}

export function createAccountMissingRefusal() {
  return createRefusal('permission-denied', 'account_missing', 'The users document of the caller does not exist');
}

export function isRefusal(value) {
  return value instanceof HttpsError;
}
