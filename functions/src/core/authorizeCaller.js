import { createAccountMissingRefusal, createRefusal } from './refusals.js';

/**
 * Returns `{ uid, user }` for a caller that satisfies `access`, and throws a refusal otherwise.
 * ID tokens outlive deletion and demotion by up to an hour, so `user` and `moderator` also check the `users` document.
 *
 * @param {'guest' | 'token' | 'user' | 'moderator'} access `token` requires a sign-in but no `users` document.
 */
export async function authorizeCaller(access, requestAuth, firestore) {
  if (access === 'guest') return {};
  if (!requestAuth) throw createRefusal('unauthenticated', 'sign_in_required', 'The request has no ID token');
  const { uid, token } = requestAuth;
  if (access === 'token') return { uid };

  const user = (await firestore.collection('users').doc(uid).get()).data();
  if (!user) throw createAccountMissingRefusal();
  if (access === 'moderator' && (token.role !== 'moderator' || user.role !== 'moderator')) {
    const message = `The role claim and field must be "moderator", received "${token.role}" and "${user.role}"`;
    throw createRefusal('permission-denied', 'not_moderator', message);
  }
  return { uid, user };
}
