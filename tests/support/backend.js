import { randomUUID } from 'node:crypto';
import { getFunctionUrl, LOOPBACK_HOST, PORTS } from '../../dev/emulators/addresses.js';
import { createUserDefaults } from '../../functions/src/domain/users.js';

const SIGN_IN_URL = `http://${LOOPBACK_HOST}:${PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=test`;

/** Imports a module by its path from the project root, outside the Jest sandbox, where the test backend runs. */
export const importServerModule = testHost.importModule;

/** The current test's backend (see `host/startTestBackend.js`). Importing this module starts one for each test. */
export let backend;

beforeEach(async () => {
  const { startEmulatorBackend, startIsolatedBackend } = await importServerModule(
    'tests/support/host/startTestBackend.js',
  );
  backend = await (testHost.usesFunctionsEmulator ? startEmulatorBackend() : startIsolatedBackend());
});

afterEach(() => backend.stop());

async function postJson(url, body, headers = {}) {
  const response = await testHost.networkGlobals.fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Creates a value for a Timestamp field. The Admin SDK does not recognise a `Date` from the Jest sandbox. */
export async function createTimestamp(timeMs) {
  const { Timestamp } = await importServerModule('tests/support/host/firestoreValues.js');
  return Timestamp.fromMillis(timeMs);
}

/** Creates an Auth account and its `users` document; `fields` override the defaults, and `role` also sets the claim. */
export async function createTestUser(fields = {}) {
  const email = `${randomUUID()}@example.test`;
  const { uid } = await backend.auth.createUser({ email, emailVerified: true });
  if (fields.role) await backend.auth.setCustomUserClaims(uid, { role: fields.role });
  const createdAt = await createTimestamp(backend.clock.getNowMs());
  const profile = { ...createUserDefaults(), displayName: 'Test Driver', language: 'en', createdAt, ...fields };
  await backend.firestore.doc(`users/${uid}`).set(profile);

  const customToken = await backend.auth.createCustomToken(uid);
  const { idToken } = await postJson(SIGN_IN_URL, { token: customToken, returnSecureToken: true });
  return { uid, email, displayName: profile.displayName, customToken, idToken };
}

/** Calls a callable as `user`, or as a guest for `null`. A refusal rejects with `{ code, reason, details }`. */
export async function callFunction(user, functionName, data = {}) {
  const headers = user ? { authorization: `Bearer ${user.idToken}` } : {};
  const { result, error } = await postJson(getFunctionUrl(functionName, backend), { data }, headers);
  if (!error) return result;
  const code = error.status.toLowerCase().replaceAll('_', '-');
  const message = `${functionName} failed with ${code}: ${error.message}`;
  throw Object.assign(new Error(message), { code, reason: error.details?.reason, details: error.details });
}

/** Calls a callable again with the same `data` while it fails with transaction contention. */
export async function callFunctionWithRetry(user, functionName, data, remainingAttemptCount = 10) {
  try {
    return await callFunction(user, functionName, data);
  } catch (error) {
    if (error.code !== 'aborted' || remainingAttemptCount === 1) throw error;
    return callFunctionWithRetry(user, functionName, data, remainingAttemptCount - 1);
  }
}

/** Returns the fields of the document at `documentPath`, or `undefined`. */
export async function getDocument(documentPath) {
  return (await backend.firestore.doc(documentPath).get()).data();
}

export async function listDocuments(collectionPath) {
  const snapshot = await backend.firestore.collection(collectionPath).get();
  return Array.from(snapshot.docs, (document) => ({ id: document.id, ...document.data() }));
}

export async function getPoints(user) {
  return (await getDocument(`users/${user.uid}`)).points;
}
