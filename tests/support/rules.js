import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';
import { createUserDefaults } from '../../functions/src/domain/users.js';

/** The `role` claim and the `role` field of each signed-in caller, by uid. */
const ROLES = {
  owner: { claim: undefined, field: 'user' },
  otherUser: { claim: undefined, field: 'user' },
  moderator: { claim: 'moderator', field: 'moderator' },
  demotedModerator: { claim: 'moderator', field: 'user' },
  moderatorWithoutClaim: { claim: undefined, field: 'moderator' },
};

let testEnvironment;

/** A Firestore client for `guest` and for each uid of `ROLES`. Importing this module loads `firestore.rules`. */
export const clients = {};

/** Writes `{ path: fields }` without the rules. */
export function seedDocuments(documents) {
  return testEnvironment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(Object.entries(documents).map(([path, fields]) => setDoc(doc(firestore, path), fields)));
  });
}

export function createProfile(fields = {}) {
  return { ...createUserDefaults(), displayName: 'Test Driver', language: 'en', ...fields };
}

beforeAll(async () => {
  // The SDK logs a warning for each denied write.
  setLogLevel('silent');
  testEnvironment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomBytes(6).toString('hex')}`,
    firestore: { rules: await readFile(require.resolve('../../firestore.rules'), 'utf8') },
  });
  clients.guest = testEnvironment.unauthenticatedContext().firestore();
  for (const [uid, { claim, field }] of Object.entries(ROLES)) {
    clients[uid] = testEnvironment.authenticatedContext(uid, { role: claim }).firestore();
    await seedDocuments({ [`users/${uid}`]: createProfile({ role: field }) });
  }
  clients.deletedUser = testEnvironment.authenticatedContext('deletedUser').firestore();
});

afterAll(() => testEnvironment.cleanup());
