import { signOut } from 'firebase/auth';
import { doc, onSnapshot } from 'firebase/firestore';
import { convertSnapshot } from './firestoreRecords.js';
import { unregisterFromPush } from './pushRegistration.js';
import { getUserKey, readJson, removeKey, removeKeysWithPrefix, writeJson } from './storage.js';

const SESSION_UID_KEY = 'sessionUid';

const getProfileKey = (uid) => getUserKey(uid, 'profile');

/** Returns the last `{ uid, profile }`. Auth confirms its user over the network, which must not delay the start. */
export async function readStoredSession() {
  const uid = await readJson(SESSION_UID_KEY);
  return { uid, profile: uid && (await readJson(getProfileKey(uid))) };
}

export function storeSessionUid(uid) {
  return uid ? writeJson(SESSION_UID_KEY, uid) : removeKey(SESSION_UID_KEY);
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
  return onSnapshot(doc(firestore, 'users', uid), handleSnapshot, ignoreError);
}

/** Refreshes the ID token when its `role` claim differs from the profile's `role`. */
export async function synchronizeRoleClaim(auth, role) {
  await auth.authStateReady();
  const user = auth.currentUser;
  if (!user) return;
  const { claims } = await user.getIdTokenResult();
  if ((claims.role ?? 'user') !== role) await user.getIdToken(true);
}

/** Signs out, and erases everything that this phone stores for `uid`. */
export async function endSession(services, uid) {
  const { backend, secureStorage, photos } = services;
  await unregisterFromPush(services);
  await signOut(backend.auth);
  const keyPrefix = getUserKey(uid, '');
  await Promise.all([
    removeKeysWithPrefix(keyPrefix),
    secureStorage.removeKeysWithPrefix(keyPrefix),
    photos.deleteUserPhotos(uid),
  ]);
}
