// The Functions client reports a network failure as `internal`, and sends the call without a token when the token
// refresh fails.
const CONNECTION_ERROR_CODES = ['internal', 'deadline-exceeded', 'unavailable', 'auth/network-request-failed'];
const TRANSIENT_ERROR_CODES = [...CONNECTION_ERROR_CODES, 'unauthenticated', 'aborted'];

function getErrorCode(error) {
  return String(error.code).replace('functions/', '');
}

/** Returns the key below `errors.` that describes a failed callable or Firestore request. */
export function getErrorReason(error) {
  if (error.details?.reason) return error.details.reason;
  return CONNECTION_ERROR_CODES.includes(getErrorCode(error)) ? 'no_connection' : 'unknown';
}

/** Returns whether the same request may succeed later. Only a refusal, which has a reason, can be permanent. */
export function isTransientError(error) {
  return !error.details?.reason || TRANSIENT_ERROR_CODES.includes(getErrorCode(error));
}
