/** Returns a rejection handler that resolves to `null` for the Auth error `code` and rethrows every other error. */
function ignoreAuthError(code) {
  return (error) => {
    if (error.code !== code) throw error;
    return null;
  };
}

/** Returns the `email` and `signInTimes` of `uid`. Both are `null` once the account is deleted. */
export async function readAuthAccount(auth, uid) {
  const account = await auth.getUser(uid).catch(ignoreAuthError('auth/user-not-found'));
  return { email: account?.email ?? null, signInTimes: account?.metadata.toJSON() ?? null };
}

/** Succeeds also when the account is already deleted. */
export async function deleteAuthAccount(auth, uid) {
  await auth.deleteUser(uid).catch(ignoreAuthError('auth/user-not-found'));
}

/** Returns the uid of the Auth account of `email`. An account whose deletion is recorded is replaced by a new one. */
export async function findOrCreateAuthAccount(email, { auth, firestore }) {
  const account = await auth.getUserByEmail(email).catch(ignoreAuthError('auth/user-not-found'));
  if (account) {
    const deletion = await firestore.collection('accountDeletions').doc(account.uid).get();
    if (!deletion.exists) return account.uid;
    await deleteAuthAccount(auth, account.uid);
  }
  // A simultaneous sign-in with the same address can create the account first.
  await auth.createUser({ email, emailVerified: true }).catch(ignoreAuthError('auth/email-already-exists'));
  return (await auth.getUserByEmail(email)).uid;
}
