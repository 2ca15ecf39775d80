import { signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { convertSnapshot } from './firestoreRecords.js';
import { unregisterFromPush } from './pushRegistration.js';
import { getUserKey, listKeysWithPrefix, readJson, removeKey, removeKeysWithPrefix, writeJson } from './storage.js';

const SESSION_UID_KEY = 'sessionUid';
/** The user's values that the server cannot restore. Only `endSession` erases them. */
const UNSENT_VALUE_NAMES = ['outbox', 'reportDraft', 'pendingRedemptionIds'];

const getProfileKey = (uid) => getUserKey(uid, 'profile');

/** Returns the last `{ uid, profile }`. Auth confirms its user over the network, which must not delay the start. */
export async function readStoredSession() {
  const uid = await readJson(SESSION_UID_KEY);
  return { uid, profile: uid && (await readJson(getProfileKey(uid))) };
}

async function removeCachedValues({ secureStorage }, uid) {
  const keyPrefix = getUserKey(uid, '');
  const unsentKeys = UNSENT_VALUE_NAMES.map((name) => getUserKey(uid, name));
  const cachedKeys = (await listKeysWithPrefix(keyPrefix)).filter((key) => !unsentKeys.includes(key));
  await Promise.all([...cachedKeys.map(removeKey), secureStorage.removeKeysWithPrefix(keyPrefix)]);
}

/**
 * Stores Auth's current `uid` or null, and removes the cached values of a previous user. Auth drops a user without
 * `endSession` when the account was deleted or disabled while the app was closed.
 */
export async function storeSessionUid(services, uid) {
  const previousUid = await readJson(SESSION_UID_KEY);
  await writeJson(SESSION_UID_KEY, uid);
  if (previousUid && previousUid !== uid) await removeCachedValues(services, previousUid);
}

/** Follows the `users` document of `uid` and stores a copy for offline starts. Returns the unsubscribe function. */
export function subscribeToProfile(firestore, uid, { onProfile, onAccountDeleted }) {
  function handleSnapshot(snapshot) {
    if (snapshot.exists()) {
      const profile = convertSnapshot(snapshot);
      writeJson(getProfileKey(uid), profile);
      onProfile(profile);
    } else if (!snapshot.metadata.fromCache) {
      onAccountDeleted();
    }
  }
  // The rules end this listener only when the user has signed out, which `onAuthStateChanged` reports.
  const ignoreError = () => {};
  // After an offline start, the server's confirmation that the document is missing changes only the metadata.
  return onSnapshot(doc(firestore, 'users', uid), { includeMetadataChanges: true }, handleSnapshot, ignoreError);
}

/** Refreshes the ID token when its `role` claim differs from the profile's `role`. */
export async function synchronizeRoleClaim(auth, role) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) return;
  const { claims } = await user.getIdTokenResult();
  if ((claims.role ?? 'user') !== role) await user.getIdToken(true);
}

/** Signs out, and erases everything that this phone stores for `uid` and for the guest who preceded the sign-in. */
export async function endSession(services, uid) {
  const { backend, secureStorage, photos } = services;
  await unregisterFromPush(services);
  await signOut(backend.auth);
  const keyPrefix = getUserKey(uid, '');
  await Promise.all([
    removeKeysWithPrefix(keyPrefix),
    removeKeysWithPrefix(getUserKey('guest', '')),
    secureStorage.removeKeysWithPrefix(keyPrefix),
    photos.deleteUserPhotos(uid),
  ]);
}
