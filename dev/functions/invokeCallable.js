import { LOOPBACK_HOST } from '../emulators/addresses.js';

/** Runs a callable in this process, with its validation and access check, as `caller` (`{ uid, role }`) or a guest. */
export function invokeCallable(callable, data, caller) {
  return callable.run({
    data,
    auth: caller && { uid: caller.uid, token: { role: caller.role } },
    rawRequest: { headers: { 'x-forwarded-for': LOOPBACK_HOST } },
  });
}
