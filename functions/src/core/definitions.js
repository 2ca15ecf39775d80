import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { authorizeCaller } from './authorizeCaller.js';
import { parseInput } from './parseInput.js';

// Each define function returns a factory: `createFunctions` calls it with the entry's `getDependencies`.

/** Google's front end appends the peer address to `X-Forwarded-For`; earlier entries are client-controlled. */
function getIpAddress(rawRequest) {
  return rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? rawRequest.socket.remoteAddress;
}

/** Defines a callable whose `handler({ input, uid, user, ipAddress }, dependencies)` receives validated input. */
export function defineCallable({ access, schema, options = {}, handler }) {
  return (getDependencies) =>
    onCall(options, async (request) => {
      const dependencies = getDependencies();
      const caller = await authorizeCaller(access, request.auth, dependencies.firestore);
      const input = parseInput(schema, request.data);
      return handler({ input, ...caller, ipAddress: getIpAddress(request.rawRequest) }, dependencies);
    });
}

export function defineHttpEndpoint({ options = {}, handler }) {
  return (getDependencies) => onRequest(options, (request, response) => handler(request, response, getDependencies()));
}

export function defineScheduledJob({ schedule, options = {}, handler }) {
  return (getDependencies) => onSchedule({ schedule, ...options }, () => handler(getDependencies()));
}

/** Defines a trigger whose `handler(params, dependencies)` runs at least once for each new `document`. */
export function defineCreateTrigger({ document, options = {}, handler }) {
  return (getDependencies) =>
    onDocumentCreated({ document, ...options }, (event) => handler(event.params, getDependencies()));
}
